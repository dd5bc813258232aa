import type { Message } from '@inbox/domain';
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { isSessionEnd } from '../auth/auth-slice';
import type { RootState } from '../store-types';
import { createThread, getThreadView, trimThread, upsertMessage, type Thread } from './thread';

const MAX_CACHED_THREAD_COUNT = 30;

interface MessagesState {
  /** Ordered from least to most recently opened. */
  threads: EntityState<Thread, string>;
  /** One item per mounted screen, so an ID can occur twice. */
  openConversationIds: string[];
}

export const threadsAdapter = createEntityAdapter({ selectId: (thread: Thread) => thread.conversationId });

const initialState: MessagesState = { threads: threadsAdapter.getInitialState(), openConversationIds: [] };

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    threadOpened({ threads, openConversationIds }, { payload: conversationId }: PayloadAction<string>) {
      openConversationIds.push(conversationId);
      threadsAdapter.addOne(threads, createThread(conversationId));
      threadsAdapter.updateOne(threads, { id: conversationId, changes: { isPrefetched: false } });
      threads.ids = [...threads.ids.filter((id) => id !== conversationId), conversationId];

      const evictedIds = threads.ids
        .slice(0, -MAX_CACHED_THREAD_COUNT)
        .filter((id) => !openConversationIds.includes(id));
      threadsAdapter.removeMany(threads, evictedIds);
    },
    threadClosed({ threads, openConversationIds }, { payload: conversationId }: PayloadAction<string>) {
      if (openConversationIds.includes(conversationId)) {
        openConversationIds.splice(openConversationIds.lastIndexOf(conversationId), 1);
      }
      const thread = threads.entities[conversationId];
      if (thread && !openConversationIds.includes(conversationId)) {
        threads.entities[conversationId] = trimThread(thread);
      }
    },
    /** Replaces the previously prefetched threads, so that a busy inbox does not evict those that the user opened. */
    prefetchStarted({ threads }, { payload: conversationIds }: PayloadAction<string[]>) {
      const evictedIds = threads.ids.filter(
        (id) => threads.entities[id]?.isPrefetched && !conversationIds.includes(id),
      );
      threadsAdapter.removeMany(threads, evictedIds);
      threadsAdapter.addMany(
        threads,
        conversationIds.map((id) => ({ ...createThread(id), isPrefetched: true })),
      );
    },
    /** An open thread stays registered, because the user can regain access while its screen is mounted. */
    threadsCleared({ threads, openConversationIds }, { payload: conversationIds }: PayloadAction<string[]>) {
      threadsAdapter.removeMany(threads, conversationIds);
      for (const conversationId of openConversationIds) {
        threadsAdapter.addOne(threads, createThread(conversationId));
      }
    },
    messagesReceived({ threads }, { payload: messages }: PayloadAction<Message[]>) {
      for (const message of messages) {
        const thread = threads.entities[message.conversationId];
        if (thread) {
          upsertMessage(thread, message);
        }
      }
    },
    /** Removes the messages strictly between two sequences, which a refresh has not revalidated. */
    messagesExpired(
      { threads },
      { payload }: PayloadAction<{ conversationId: string; after: number; before: number }>,
    ) {
      const thread = threads.entities[payload.conversationId];
      if (thread) {
        const entries = Object.entries(thread.messagesBySequence);
        thread.messagesBySequence = Object.fromEntries(
          entries.filter(([, { sequence }]) => sequence <= payload.after || sequence >= payload.before),
        );
      }
    },
    threadStartMoved({ threads }, { payload }: PayloadAction<{ conversationId: string; firstSequence: number }>) {
      const thread = threads.entities[payload.conversationId];
      if (thread) {
        thread.firstSequence = payload.firstSequence;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isSessionEnd, () => initialState);
  },
});

export const {
  threadOpened,
  threadClosed,
  prefetchStarted,
  threadsCleared,
  messagesReceived,
  messagesExpired,
  threadStartMoved,
} = messagesSlice.actions;

export function selectCachedThread(state: RootState, conversationId: string): Thread | undefined {
  return state.messages.threads.entities[conversationId];
}

export const selectThread = createSelector([selectCachedThread], getThreadView);

export function selectOpenConversationIds(state: RootState): string[] {
  return state.messages.openConversationIds;
}
