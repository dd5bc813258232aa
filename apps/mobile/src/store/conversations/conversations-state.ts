import { getUnreadCount, type Conversation, type ReadState } from '@inbox/domain';
import { createEntityAdapter, type EntityState } from '@reduxjs/toolkit';
import type { RequestError } from '../../api/api-error';
import type { SortKey } from './inbox-filters';

/** How much of one filtered list is loaded. Its rows are derived from the cached conversations. */
export interface ConversationList {
  id: string;
  /** The generation in which the last successful refresh started. */
  generation: number;
  /** Null when the whole list is loaded. */
  nextPage: { cursor: string; after: SortKey } | null;
}

export interface OptimisticChange {
  changeId: string;
  conversationId: string;
  fields: Partial<Conversation>;
}

export interface ConversationsState {
  conversations: EntityState<Conversation, string>;
  lists: EntityState<ConversationList, string>;
  listFailure: { listId: string; error: RequestError } | null;
  /**
   * A logical clock that advances when a list refresh starts and when a conversation is removed. A response belongs
   * to the generation in which its request started, and an event to the generation in which it arrives.
   */
  generation: number;
  /** A list hides a conversation that the server has not confirmed since the list's refresh started. */
  confirmedGenerationById: Record<string, number>;
  /** A response from before this generation cannot restore the conversation. */
  removedGenerationById: Record<string, number>;
  /** Kept apart from the conversations, because a read state can arrive before its conversation does. */
  readStatesById: Record<string, ReadState>;
  /** Selectors apply these over the server's copy, so removing one rolls it back. */
  optimisticChanges: OptimisticChange[];
}

export const conversationsAdapter = createEntityAdapter<Conversation>();
export const listsAdapter = createEntityAdapter<ConversationList>();

export const initialConversationsState: ConversationsState = {
  conversations: conversationsAdapter.getInitialState(),
  lists: listsAdapter.getInitialState(),
  listFailure: null,
  generation: 0,
  confirmedGenerationById: {},
  removedGenerationById: {},
  readStatesById: {},
  optimisticChanges: [],
};

export function applyNewerReadState(conversation: Conversation, readState: ReadState | undefined): Conversation {
  if (!readState || readState.version <= conversation.readState.version) {
    return conversation;
  }
  return { ...conversation, readState, unreadCount: getUnreadCount(conversation.inboundCount, readState) };
}

export function deleteConversations(state: ConversationsState, conversationIds: string[]): void {
  conversationsAdapter.removeMany(state.conversations, conversationIds);
  state.confirmedGenerationById = Object.fromEntries(
    Object.entries(state.confirmedGenerationById).filter(([id]) => id in state.conversations.entities),
  );
}

/** Keeps the higher version of the conversation and, independently, of its read state. */
export function upsertConversation(state: ConversationsState, received: Conversation, generation: number): void {
  const { id } = received;
  if (generation < (state.removedGenerationById[id] ?? 0)) {
    return;
  }
  state.confirmedGenerationById[id] = Math.max(generation, state.confirmedGenerationById[id] ?? 0);

  const cached = state.conversations.entities[id];
  if (!cached) {
    conversationsAdapter.addOne(state.conversations, applyNewerReadState(received, state.readStatesById[id]));
    return;
  }
  state.conversations.entities[id] =
    received.version > cached.version
      ? applyNewerReadState(received, cached.readState)
      : applyNewerReadState(cached, received.readState);
}
