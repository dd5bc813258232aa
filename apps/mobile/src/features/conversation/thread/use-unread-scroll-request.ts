import type { Conversation } from '@inbox/domain';
import { useMemo, useState } from 'react';
import { MESSAGE_PAGE_SIZE } from '../../../store/messages/thread';
import { isQueuedMessage } from './thread-message';
import type { ThreadRow } from './thread-rows';
import type { ScrollRequest } from './use-scroll-to-message';

/** Fewer unread messages usually fit on the screen. */
const MIN_UNREAD_COUNT = 3;

/**
 * Requests a scroll to the unread divider when the conversation opens. An unread history longer than the newest page
 * is usually one that colleagues have handled, so that thread opens at its latest message.
 */
export function useUnreadScrollRequest(conversation: Conversation, rows: ThreadRow[]): ScrollRequest | null {
  const { id: conversationId, unreadCount, lastSequence, readState } = conversation;
  const [shouldScroll] = useState(
    unreadCount >= MIN_UNREAD_COUNT && lastSequence - readState.lastReadSequence <= MESSAGE_PAGE_SIZE,
  );
  const message = rows.find((row) => row.isFirstUnread)?.message;
  const sequence = shouldScroll && message && !isQueuedMessage(message) ? message.sequence : null;

  return useMemo(
    () => (sequence === null ? null : { conversationId, sequence, target: 'unreadDivider' }),
    [conversationId, sequence],
  );
}
