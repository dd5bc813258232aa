import type { Conversation, Page, ReadState } from '@inbox/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestError } from '../../api/api-error';
import { isSessionEnd } from '../auth/auth-slice';
import { workspaceRemoved } from '../workspaces/workspaces-slice';
import {
  applyNewerReadState,
  deleteConversations,
  initialConversationsState,
  listsAdapter,
  upsertConversation,
  type ConversationList,
  type OptimisticChange,
} from './conversations-state';

interface ListPage {
  listId: string;
  page: Page<Conversation>;
  generation: number;
}

function getNextPage({ items, nextCursor }: Page<Conversation>): ConversationList['nextPage'] {
  const lastItem = items.at(-1);
  if (nextCursor === null || !lastItem) {
    return null;
  }
  const { id, lastMessageAt, needsReplySince } = lastItem;
  return { cursor: nextCursor, after: { id, lastMessageAt, needsReplySince } };
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: initialConversationsState,
  reducers: {
    conversationsReceived(state, { payload }: PayloadAction<{ conversations: Conversation[]; generation: number }>) {
      for (const conversation of payload.conversations) {
        upsertConversation(state, conversation, payload.generation);
      }
    },
    conversationEventReceived(state, { payload: conversation }: PayloadAction<Conversation>) {
      upsertConversation(state, conversation, state.generation);
    },
    conversationRemoved(state, { payload: { id, version } }: PayloadAction<{ id: string; version: number }>) {
      if ((state.conversations.entities[id]?.version ?? 0) > version) {
        return;
      }
      state.generation += 1;
      state.removedGenerationById[id] = state.generation;
      deleteConversations(state, [id]);
    },
    conversationsEvicted(state, { payload: conversationIds }: PayloadAction<string[]>) {
      deleteConversations(state, conversationIds);
    },
    readStateReceived(state, { payload: readState }: PayloadAction<ReadState>) {
      const { conversationId } = readState;
      if (readState.version > (state.readStatesById[conversationId]?.version ?? 0)) {
        state.readStatesById[conversationId] = readState;
      }
      const conversation = state.conversations.entities[conversationId];
      if (conversation) {
        state.conversations.entities[conversationId] = applyNewerReadState(conversation, readState);
      }
    },
    optimisticChangeStarted(state, { payload }: PayloadAction<OptimisticChange>) {
      state.optimisticChanges.push(payload);
    },
    optimisticChangeSettled(state, { payload }: PayloadAction<OptimisticChange>) {
      state.optimisticChanges = state.optimisticChanges.filter(({ changeId }) => changeId !== payload.changeId);
    },
    listRefreshStarted(state) {
      state.generation += 1;
      state.listFailure = null;
    },
    listRefreshFailed(state, { payload }: PayloadAction<{ listId: string; error: RequestError }>) {
      state.listFailure = payload;
    },
    listRefreshed(state, { payload: { listId, page, generation } }: PayloadAction<ListPage>) {
      if (generation > (state.lists.entities[listId]?.generation ?? 0)) {
        listsAdapter.setOne(state.lists, { id: listId, generation, nextPage: getNextPage(page) });
      }
    },
    /** `generation` is that of the list whose cursor was used. A refresh since then makes the page obsolete. */
    listExtended(state, { payload: { listId, page, generation } }: PayloadAction<ListPage>) {
      const list = state.lists.entities[listId];
      if (list?.generation === generation) {
        list.nextPage = getNextPage(page);
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(workspaceRemoved, (state, { payload: workspaceId }) => {
        const { ids, entities } = state.conversations;
        const conversationIds = ids.filter((id) => entities[id]?.workspaceId === workspaceId);
        const listIds = state.lists.ids.filter((id) => id.startsWith(workspaceId));
        deleteConversations(state, conversationIds);
        listsAdapter.removeMany(state.lists, listIds);
      })
      .addMatcher(isSessionEnd, () => initialConversationsState);
  },
});

export const {
  conversationsReceived,
  conversationEventReceived,
  conversationRemoved,
  conversationsEvicted,
  readStateReceived,
  optimisticChangeStarted,
  optimisticChangeSettled,
  listRefreshStarted,
  listRefreshFailed,
  listRefreshed,
  listExtended,
} = conversationsSlice.actions;
