import type { Message } from '@inbox/domain';
import { compareAsc } from 'date-fns/compareAsc';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { getMessageKey, getSentAt, isQueuedMessage, type QueuedMessage, type ThreadMessage } from './thread-message';

const MAX_GROUP_GAP_MINUTES = 5;

export interface ThreadRow {
  key: string;
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isFirstUnread: boolean;
}

/** The customer messages in this range of sequences were unread when the conversation was opened. */
export interface UnreadRange {
  lastReadSequence: number;
  lastSequence: number;
}

/** Takes `storedMessages` in sequence order and returns the rows newest first, as the inverted list expects. */
export function buildThreadRows(
  storedMessages: Message[],
  queuedMessages: QueuedMessage[],
  unreadRange: UnreadRange,
): ThreadRow[] {
  const sortedMessages = sortCustomerRuns(storedMessages);
  const firstUnreadMessage = sortedMessages.find((message) => isUnread(message, unreadRange));
  const messages = [...sortedMessages, ...queuedMessages];

  const rows = messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const isFirstOfDay = !previousMessage || !isSameDay(getSentAt(previousMessage), getSentAt(message));
    const isFirstUnread = message === firstUnreadMessage;
    const isFirstOfGroup = isFirstOfDay || isFirstUnread || !continuesGroup(previousMessage, message);
    return { key: getMessageKey(message), message, isFirstOfDay, isFirstOfGroup, isFirstUnread };
  });
  return rows.reverse();
}

export function findRowIndex(rows: ThreadRow[], sequence: number): number {
  return rows.findIndex(({ message }) => !isQueuedMessage(message) && message.sequence === sequence);
}

/** Providers deliver webhooks out of order, so consecutive customer messages are ordered by when they were sent. */
function sortCustomerRuns(messages: Message[]): Message[] {
  const runs: Message[][] = [];
  for (const message of messages) {
    const currentRun = runs.at(-1);
    if (message.direction === 'in' && currentRun?.[0]?.direction === 'in') {
      currentRun.push(message);
    } else {
      runs.push([message]);
    }
  }
  return runs.flatMap((run) =>
    run.sort((first, second) => compareAsc(getSentAt(first), getSentAt(second)) || first.sequence - second.sequence),
  );
}

function isUnread({ direction, sequence }: Message, { lastReadSequence, lastSequence }: UnreadRange): boolean {
  return direction === 'in' && sequence > lastReadSequence && sequence <= lastSequence;
}

function continuesGroup(previousMessage: ThreadMessage, message: ThreadMessage): boolean {
  return (
    message.kind !== 'system' &&
    previousMessage.senderType === message.senderType &&
    previousMessage.senderUserId === message.senderUserId &&
    (previousMessage.kind === 'note') === (message.kind === 'note') &&
    differenceInMinutes(getSentAt(message), getSentAt(previousMessage)) < MAX_GROUP_GAP_MINUTES
  );
}
