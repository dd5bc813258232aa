import type { Conversation, ReadState, UpdateConversationRequest, UpdateReadStateRequest } from '@inbox/domain';
import { nanoid } from '@reduxjs/toolkit';
import { hasErrorCode } from '../../api/api-error';
import type { HttpRequest } from '../../api/http';
import { draftChanged } from '../drafts/drafts-slice';
import type { AppThunk } from '../store-types';
import { requestInWorkspace } from '../workspaces/workspace-thunks';
import { selectCurrentWorkspaceId } from '../workspaces/workspaces-slice';
import { selectConversation, selectGeneration } from './conversation-selectors';
import {
  conversationRemoved,
  conversationsReceived,
  optimisticChangeSettled,
  optimisticChangeStarted,
  readStateReceived,
} from './conversations-slice';

/** Calls a route that responds with a conversation, and stores the response. */
export function requestConversation(request: HttpRequest): AppThunk<Promise<Conversation>> {
  return async (dispatch, getState) => {
    const generation = selectGeneration(getState());
    const conversation = await dispatch(requestInWorkspace<Conversation>(request));
    dispatch(conversationsReceived({ conversations: [conversation], generation }));
    return conversation;
  };
}

export function fetchConversation(conversationId: string): AppThunk<Promise<Conversation>> {
  return async (dispatch, getState) => {
    const cached = selectConversation(getState(), conversationId);
    // A screen can outlive a workspace switch, and its conversation is not found in the new workspace.
    const isInOtherWorkspace = cached !== undefined && cached.workspaceId !== selectCurrentWorkspaceId(getState());
    try {
      return await dispatch(requestConversation({ path: `/conversations/${encodeURIComponent(conversationId)}` }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found') && !isInOtherWorkspace) {
        dispatch(conversationRemoved({ id: conversationId, version: cached?.version ?? 0 }));
      }
      throw error;
    }
  };
}

/** Shows `fields` until `saveChange` settles. Changes to a conversation are saved in order, so Undo is applied last. */
function applyOptimistically(
  conversationId: string,
  fields: Partial<Conversation>,
  saveChange: () => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { conversationChangeQueue }) => {
    const change = { changeId: nanoid(), conversationId, fields };
    dispatch(optimisticChangeStarted(change));
    try {
      await conversationChangeQueue.runTask(conversationId, saveChange);
    } finally {
      dispatch(optimisticChangeSettled(change));
    }
  };
}

export function updateConversation(conversationId: string, body: UpdateConversationRequest): AppThunk<Promise<void>> {
  const { handoverNote, ...fields } = body;
  return async (dispatch) => {
    await dispatch(
      applyOptimistically(conversationId, fields, () =>
        dispatch(requestConversation({ path: `/conversations/${conversationId}`, method: 'PATCH', body })),
      ),
    );
    if (handoverNote) {
      dispatch(draftChanged({ conversationId, mode: 'handover', text: '' }));
    }
  };
}

function updateReadState(expected: ReadState, body: UpdateReadStateRequest): AppThunk<Promise<void>> {
  const path = `/conversations/${expected.conversationId}/read-state`;
  return (dispatch) =>
    dispatch(
      applyOptimistically(expected.conversationId, { readState: expected }, async () => {
        const readState = await dispatch(requestInWorkspace<ReadState>({ path, method: 'PUT', body }));
        dispatch(readStateReceived(readState));
      }),
    );
}

export function markConversationRead(conversationId: string, lastReadSequence: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversation = selectConversation(getState(), conversationId);
    if (!conversation) {
      return;
    }
    const { readState, lastSequence, inboundCount } = conversation;
    if (lastReadSequence <= readState.lastReadSequence && !readState.forcedUnread) {
      return;
    }
    // Only the server can count the inbound messages up to a sequence in the middle of the history.
    const readInboundCount = lastReadSequence >= lastSequence ? inboundCount : readState.readInboundCount;
    const expected = { ...readState, lastReadSequence, readInboundCount, forcedUnread: false };
    await dispatch(updateReadState(expected, { lastReadSequence }));
  };
}

export function markConversationUnread(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversation = selectConversation(getState(), conversationId);
    if (conversation) {
      await dispatch(updateReadState({ ...conversation.readState, forcedUnread: true }, { forcedUnread: true }));
    }
  };
}
