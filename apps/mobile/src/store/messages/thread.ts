import type { Message } from '@inbox/domain';

export const FIRST_SEQUENCE = 1;
export const MESSAGE_PAGE_SIZE = 50;

/** The cached messages of one conversation. The cache can have gaps; `getThreadView` never shows one. */
export interface Thread {
  conversationId: string;
  messagesBySequence: Record<number, Message>;
  /** Where the visible history starts. Null until a page has been fetched. */
  firstSequence: number | null;
  /** True while the thread is cached only because of its position in the inbox, and has not been opened. */
  isPrefetched: boolean;
}

export interface ThreadView {
  /** Consecutive messages, oldest first. */
  messages: Message[];
  isLoaded: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
}

export function createThread(conversationId: string): Thread {
  return { conversationId, messagesBySequence: {}, firstSequence: null, isPrefetched: false };
}

export function upsertMessage({ messagesBySequence }: Thread, message: Message): void {
  const cachedMessage = messagesBySequence[message.sequence];
  if (!cachedMessage || message.version > cachedMessage.version) {
    messagesBySequence[message.sequence] = message;
  }
}

export function getHighestSequence({ messagesBySequence }: Thread): number {
  // Integer keys are enumerated in ascending order.
  return Number(Object.keys(messagesBySequence).at(-1) ?? 0);
}

export function getThreadView(thread: Thread | undefined): ThreadView {
  if (!thread?.firstSequence) {
    return { messages: [], isLoaded: false, hasOlder: false, hasNewer: false };
  }
  const { messagesBySequence, firstSequence } = thread;
  const messages: Message[] = [];
  for (let message = messagesBySequence[firstSequence]; message; message = messagesBySequence[message.sequence + 1]) {
    messages.push(message);
  }
  return {
    messages,
    isLoaded: true,
    hasOlder: firstSequence > FIRST_SEQUENCE,
    hasNewer: getHighestSequence(thread) >= firstSequence + messages.length,
  };
}

/** Reduces a thread to at most one page of its newest consecutive messages. */
export function trimThread(thread: Thread): Thread {
  const highestSequence = getHighestSequence(thread);
  if (thread.firstSequence === null || highestSequence === 0) {
    return thread;
  }
  const trimmedThread: Thread = { ...thread, messagesBySequence: {} };
  let message = thread.messagesBySequence[highestSequence];
  while (message && message.sequence > highestSequence - MESSAGE_PAGE_SIZE) {
    trimmedThread.messagesBySequence[message.sequence] = message;
    trimmedThread.firstSequence = message.sequence;
    message = thread.messagesBySequence[message.sequence - 1];
  }
  return trimmedThread;
}
