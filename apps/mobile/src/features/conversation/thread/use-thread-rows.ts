import type { Conversation } from '@inbox/domain';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectThread } from '../../../store/messages/messages-slice';
import { selectConversationOutbox } from '../../../store/outbox/outbox-slice';
import { createQueuedMessage } from './thread-message';
import { buildThreadRows, type ThreadRow, type UnreadRange } from './thread-rows';

export function useThreadRows(conversation: Conversation): ThreadRow[] {
  const { messages, hasNewer } = useAppSelector((state) => selectThread(state, conversation.id));
  const outboxEntries = useAppSelector((state) => selectConversationOutbox(state, conversation.id));
  // Captured once, so the divider stays after the messages are marked read.
  const [unreadRange] = useState(() => getUnreadRange(conversation));

  return useMemo(() => {
    const queuedMessages = hasNewer ? [] : outboxEntries.map((entry) => createQueuedMessage(entry));
    return buildThreadRows(messages, queuedMessages, unreadRange);
  }, [messages, hasNewer, outboxEntries, unreadRange]);
}

function getUnreadRange({ readState, inboundCount, lastSequence }: Conversation): UnreadRange {
  const hasUnreadMessages = inboundCount > readState.readInboundCount;
  return { lastReadSequence: hasUnreadMessages ? readState.lastReadSequence : lastSequence, lastSequence };
}
