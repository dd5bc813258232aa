import { canViewConversation, getUnreadCount, type Conversation } from '@inbox/domain';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RequestError } from '../../api/api-error';
import { selectCurrentUserId } from '../auth/auth-slice';
import type { RootState } from '../store-types';
import { selectCurrentWorkspaceId, selectViewer } from '../workspaces/workspaces-slice';
import type { ConversationList } from './conversations-state';
import { compareConversations, getListId, matchesFilters } from './inbox-filters';
import { selectInboxFilters } from './inbox-filters-slice';

const MAX_CACHED_CONVERSATION_COUNT = 1000;

/** Every cached conversation, with optimistic changes applied. */
const selectConversationsById = createSelector(
  [
    (state: RootState) => state.conversations.conversations.entities,
    (state: RootState) => state.conversations.optimisticChanges,
  ],
  (entities, optimisticChanges): Record<string, Conversation> => {
    const conversationsById = { ...entities };
    for (const { conversationId, fields } of optimisticChanges) {
      const conversation = conversationsById[conversationId];
      if (conversation) {
        const unreadCount = getUnreadCount(conversation.inboundCount, fields.readState ?? conversation.readState);
        conversationsById[conversationId] = { ...conversation, ...fields, unreadCount };
      }
    }
    return conversationsById;
  },
);

export function selectConversation(state: RootState, conversationId: string): Conversation | undefined {
  return selectConversationsById(state)[conversationId];
}

/** True when the conversation was deleted, or the user lost access to it. */
export function selectIsConversationRemoved(state: RootState, conversationId: string): boolean {
  return conversationId in state.conversations.removedGenerationById && !selectConversation(state, conversationId);
}

export function selectGeneration(state: RootState): number {
  return state.conversations.generation;
}

export const selectWorkspaceConversations = createSelector(
  [selectConversationsById, selectCurrentWorkspaceId, selectViewer],
  (conversationsById, workspaceId, viewer) =>
    Object.values(conversationsById).filter(
      (conversation) => conversation.workspaceId === workspaceId && viewer && canViewConversation(viewer, conversation),
    ),
);

export const selectInboxListId = createSelector(
  [selectCurrentWorkspaceId, selectInboxFilters],
  (workspaceId, filters) => getListId(workspaceId ?? '', filters),
);

/** Undefined until the list for the current filters has been fetched once. */
export function selectInboxList(state: RootState): ConversationList | undefined {
  return state.conversations.lists.entities[selectInboxListId(state)];
}

export function selectInboxError(state: RootState): RequestError | undefined {
  const { listFailure } = state.conversations;
  return listFailure?.listId === selectInboxListId(state) ? listFailure.error : undefined;
}

/** Cached conversations that match the current filters and sort within the loaded pages. */
const selectInboxCandidates = createSelector(
  [selectWorkspaceConversations, selectInboxList, selectInboxFilters, selectCurrentUserId],
  (conversations, list, filters, userId) =>
    conversations
      .filter((conversation) => matchesFilters(conversation, filters, userId ?? ''))
      .filter(
        (conversation) => !list?.nextPage || compareConversations(conversation, list.nextPage.after, filters) <= 0,
      )
      .sort((first, second) => compareConversations(first, second, filters)),
);

/** Cached conversations that the server has not confirmed since the last refresh of the current list started. */
export const selectUnconfirmedIds = createSelector(
  [
    (state: RootState) => state.conversations.conversations.ids,
    (state: RootState) => state.conversations.confirmedGenerationById,
    selectInboxList,
  ],
  (ids, confirmedGenerationById, list) =>
    new Set(ids.filter((id) => (confirmedGenerationById[id] ?? 0) < (list?.generation ?? 0))),
);

/** Until a list is fetched it shows every cached match, so a new filter applies at once, also offline. */
export const selectInboxConversationIds = createSelector(
  [selectInboxCandidates, selectUnconfirmedIds],
  (candidates, unconfirmedIds) => candidates.map(({ id }) => id).filter((id) => !unconfirmedIds.has(id)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Conversations that the last refresh would have returned if their cached copies were current. */
export function selectOutdatedIds(state: RootState): string[] {
  const unconfirmedIds = selectUnconfirmedIds(state);
  return selectInboxCandidates(state)
    .map(({ id }) => id)
    .filter((id) => unconfirmedIds.has(id));
}

export function selectIsCacheFull(state: RootState): boolean {
  return state.conversations.conversations.ids.length > MAX_CACHED_CONVERSATION_COUNT;
}
