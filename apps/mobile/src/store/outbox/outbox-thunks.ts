import { ApiError } from '../../api/api-error';
import type { MediaFiles, StoredAttachment } from '../../device/media/media-device';
import { selectCurrentUserId } from '../auth/auth-slice';
import { selectClockOffsetMs } from '../connection/connection-slice';
import { selectConversation } from '../conversations/conversation-selectors';
import type { AppThunk } from '../store-types';
import { flushOutbox } from './flush-outbox';
import type { OutboxEntry, OutgoingMessage } from './outbox-entry';
import { entryCancelled, entryQueued, entryRequeued, selectOutboxEntries } from './outbox-slice';

async function storeAttachment(
  message: OutgoingMessage,
  files: MediaFiles,
): Promise<OutgoingMessage<StoredAttachment>> {
  switch (message.kind) {
    case 'text':
    case 'note':
      return message;
    case 'template':
      return { ...message, attachment: message.attachment && (await files.storeAttachment(message.attachment)) };
    default:
      return { ...message, attachment: await files.storeAttachment(message.attachment) };
  }
}

/** Resolves once `messages` are on disk. If it rejects, none was queued and the composer must keep its content. */
export function enqueueMessages(conversationId: string, messages: OutgoingMessage[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, persistence }) => {
    const userId = selectCurrentUserId(getState());
    const conversation = selectConversation(getState(), conversationId);
    if (!userId || !conversation) {
      throw new ApiError('not_found');
    }

    const storedMessages = await Promise.all(messages.map((message) => storeAttachment(message, device.media.files)));
    const entries = storedMessages.map((message): OutboxEntry => ({
      clientId: device.createUuid(),
      userId,
      workspaceId: conversation.workspaceId,
      conversationId,
      contact: conversation.contact,
      createdAt: new Date(Date.now() + selectClockOffsetMs(getState())).toISOString(),
      message,
      mediaId: null,
      status: 'queued',
      errorCode: null,
      retryCount: 0,
    }));
    entries.forEach((entry) => dispatch(entryQueued(entry)));
    try {
      persistence.saveLocalData();
    } catch (error) {
      entries.forEach(({ clientId }) => dispatch(entryCancelled(clientId)));
      throw error;
    }
    void dispatch(flushOutbox());
  };
}

export function enqueueMessage(conversationId: string, message: OutgoingMessage): AppThunk<Promise<void>> {
  return enqueueMessages(conversationId, [message]);
}

/** Has no effect while the entry is `sending`, because the server may already have stored it. */
export function cancelOutboxEntry(clientId: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    dispatch(entryCancelled(clientId));
    persistence.saveChanges();
  };
}

export function resendOutboxEntry(clientId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectOutboxEntries(getState()).some((entry) => entry.clientId === clientId && entry.status === 'failed')) {
      dispatch(entryRequeued(clientId));
      void dispatch(flushOutbox());
    }
  };
}
