import type { Conversation } from '@inbox/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectInboxConversationIds, selectInboxList } from '../conversations/conversation-selectors';
import { conversationsAdapter, listsAdapter, type ConversationsState } from '../conversations/conversations-state';
import { compareConversations } from '../conversations/inbox-filters';
import { threadsAdapter } from '../messages/messages-slice';
import { trimThread, type Thread } from '../messages/thread';
import type { CachedResponse } from '../response-cache/response-cache-slice';
import type { RootState } from '../store-types';
import type { Records } from './record-store';

const MAX_PERSISTED_CONVERSATION_COUNT = 300;

/** Memoized, so that an unchanged thread is not serialized again. */
const getPersistedThread = weakMapMemoize(trimThread);

interface RecordsByKind {
  conversation: Conversation;
  thread: Thread;
  response: CachedResponse;
  index: Pick<ConversationsState, 'generation' | 'confirmedGenerationById' | 'lists'>;
}

/** In order of priority: opened conversations, the rows of the inbox, and then the most recently confirmed. */
function selectPersistedConversations(state: RootState): Conversation[] {
  const { conversations, confirmedGenerationById } = state.conversations;
  const getGeneration = ({ id }: Conversation): number => confirmedGenerationById[id] ?? 0;
  const recentIds = Object.values(conversations.entities)
    .sort((first, second) => getGeneration(second) - getGeneration(first) || compareConversations(first, second))
    .map(({ id }) => id);

  const ids = new Set([...state.messages.threads.ids, ...selectInboxConversationIds(state), ...recentIds]);
  return [...ids].flatMap((id) => conversations.entities[id] ?? []).slice(0, MAX_PERSISTED_CONVERSATION_COUNT);
}

/** A list that lost rows to the size limit is left out, because paging from its cursor would skip those rows. */
function selectPersistedLists(state: RootState, persistedIds: string[]): ConversationsState['lists'] {
  const { conversations, lists } = state.conversations;
  if (persistedIds.length === conversations.ids.length) {
    return lists;
  }
  const inboxList = selectInboxList(state);
  const isInboxComplete = selectInboxConversationIds(state).every((id) => persistedIds.includes(id));
  return listsAdapter.setAll(lists, inboxList && isInboxComplete ? [inboxList] : []);
}

/** One record per conversation, thread and response, so that an event rewrites only what it changed. */
export function getCacheRecords(state: RootState): Records {
  const records: Records = new Map();
  function addRecord<Kind extends keyof RecordsByKind>(kind: Kind, id: string, value: RecordsByKind[Kind]): void {
    records.set(`${kind}/${id}`, value);
  }

  const conversations = selectPersistedConversations(state);
  const conversationIds = conversations.map(({ id }) => id);
  const { generation, confirmedGenerationById } = state.conversations;

  conversations.forEach((conversation) => addRecord('conversation', conversation.id, conversation));
  Object.values(state.messages.threads.entities).forEach((thread) =>
    addRecord('thread', thread.conversationId, getPersistedThread(thread)),
  );
  state.responseCache.forEach((response) => addRecord('response', response.key, response));
  addRecord('index', 'conversations', {
    generation,
    confirmedGenerationById: Object.fromEntries(
      [...conversationIds].sort().map((id) => [id, confirmedGenerationById[id] ?? 0]),
    ),
    lists: selectPersistedLists(state, conversationIds),
  });
  return records;
}

export function restoreCacheRecords(state: RootState, records: Records): RootState {
  function getValues<Kind extends keyof RecordsByKind>(kind: Kind): RecordsByKind[Kind][] {
    return [...records]
      .filter(([name]) => name.startsWith(`${kind}/`))
      .map(([, value]) => value as RecordsByKind[Kind]);
  }

  return {
    ...state,
    conversations: {
      ...state.conversations,
      ...getValues('index')[0],
      conversations: conversationsAdapter.setAll(state.conversations.conversations, getValues('conversation')),
    },
    messages: { ...state.messages, threads: threadsAdapter.setAll(state.messages.threads, getValues('thread')) },
    responseCache: getValues('response'),
  };
}
