import type { VisitorHistory, VisitorMessage, VisitorProfile } from '@inbox/domain';

export type SendFailure = 'file_empty' | 'file_too_large' | 'file_not_supported' | 'rate_limited' | 'rejected';

export type OutboxContent = { kind: 'text'; body: string } | { kind: 'file'; file: File };

export interface OutboxEntry {
  clientId: string;
  content: OutboxContent;
  profile?: VisitorProfile;
  /** Null while the entry is queued or being sent. */
  failure: SendFailure | null;
}

export interface ChatState {
  /** Oldest first. */
  messages: VisitorMessage[];
  outbox: OutboxEntry[];
  nextCursor: string | null;
  staffReadSequence: number;
  lastReadSequence: number;
  connection: 'loading' | 'online' | 'offline' | 'unavailable';
  isStaffTyping: boolean;
}

/** Keeps the higher `version` of each message, and removes the outbox entries that the server has stored. */
export function mergeMessages(
  state: Pick<ChatState, 'messages' | 'outbox'>,
  receivedMessages: VisitorMessage[],
): Pick<ChatState, 'messages' | 'outbox'> {
  const messagesByVersion = [...state.messages, ...receivedMessages].sort(
    (first, second) => first.version - second.version,
  );
  const messagesById = new Map(messagesByVersion.map((message) => [message.id, message]));
  const storedClientIds = new Set(receivedMessages.map(({ clientId }) => clientId));
  return {
    messages: [...messagesById.values()].sort((first, second) => first.sequence - second.sequence),
    outbox: state.outbox.filter(({ clientId }) => !storedClientIds.has(clientId)),
  };
}

/**
 * Replaces `staleMessages`, which were known before `history` was requested, so that neither a gap nor a deleted
 * message remains. Messages that arrived during the request are kept.
 */
export function replaceHistory(
  state: ChatState,
  history: VisitorHistory,
  staleMessages: VisitorMessage[],
): Partial<ChatState> {
  const freshMessages = state.messages.filter((message) => !staleMessages.includes(message));
  const { messages, outbox } = mergeMessages({ ...state, messages: freshMessages }, history.items);
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  return {
    messages,
    outbox,
    nextCursor: history.nextCursor,
    // Sequences restart when the conversation is deleted.
    staffReadSequence: Math.min(Math.max(state.staffReadSequence, history.staffReadSequence), lastSequence),
    lastReadSequence: Math.min(state.lastReadSequence, lastSequence),
  };
}

export function selectLastReplySequence({ messages }: ChatState): number {
  return messages.findLast(({ sender }) => sender !== 'visitor')?.sequence ?? 0;
}

export function selectUnreadCount({ messages, lastReadSequence }: ChatState): number {
  return messages.filter(({ sender, sequence }) => sender !== 'visitor' && sequence > lastReadSequence).length;
}
