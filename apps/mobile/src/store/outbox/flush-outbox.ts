import type { Message } from '@inbox/domain';
import { isRetryableError, toRequestError, type RequestErrorCode } from '../../api/api-error';
import { selectAuthStatus } from '../auth/auth-slice';
import { receiveMessage } from '../messages/thread-thunks';
import type { AppThunk, RootState } from '../store-types';
import { createSendRequest, getAttachment, type OutboxEntry } from './outbox-entry';
import {
  entryDeferred,
  entryFailed,
  entryRequeued,
  entrySendStarted,
  selectConversationOutbox,
  selectOutboxEntries,
  selectUploadProgress,
} from './outbox-slice';
import { uploadAttachment } from './upload-attachment';

/** A conversation has at most one entry in flight, which keeps its messages in order. */
function selectNextEntry(state: RootState, conversationId: string): OutboxEntry | undefined {
  const entries = selectConversationOutbox(state, conversationId);
  const canSend = selectAuthStatus(state) === 'signed_in' && state.connection.isNetworkAvailable;
  const hasEntryInFlight = entries.some(
    ({ status, clientId }) => status === 'sending' || selectUploadProgress(state, clientId) !== undefined,
  );
  return canSend && !hasEntryInFlight ? entries.find(({ status }) => status === 'queued') : undefined;
}

function postMessage(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(entrySendStarted(entry.clientId));
    const message = await api.request<Message>({
      path: '/messages',
      method: 'POST',
      body: createSendRequest(entry),
      workspaceId: entry.workspaceId,
    });
    await dispatch(receiveMessage(message));
  };
}

function handleRefusal({ clientId, mediaId, retryCount }: OutboxEntry, errorCode: RequestErrorCode): AppThunk {
  return (dispatch) => {
    // The server deletes an upload that stays unattached, so an entry that had to wait uploads its file again.
    const hasUploadExpired = errorCode === 'media_unavailable' && mediaId !== null && retryCount > 0;
    dispatch(hasUploadExpired ? entryRequeued(clientId) : entryFailed({ clientId, errorCode }));
  };
}

function flushConversation(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectNextEntry(getState(), conversationId);
    if (!entry) {
      return;
    }
    const attachment = getAttachment(entry.message);
    try {
      await dispatch(attachment && entry.mediaId === null ? uploadAttachment(entry, attachment) : postMessage(entry));
    } catch (error) {
      if (isRetryableError(error)) {
        dispatch(entryDeferred(entry));
        return;
      }
      dispatch(handleRefusal(entry, toRequestError(error).code));
    }
    await dispatch(flushConversation(conversationId));
  };
}

/** The only code that sends messages. Repeating a request is safe, because the server deduplicates by `clientId`. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversationIds = new Set(selectOutboxEntries(getState()).map(({ conversationId }) => conversationId));
    await Promise.all([...conversationIds].map((conversationId) => dispatch(flushConversation(conversationId))));
  };
}
