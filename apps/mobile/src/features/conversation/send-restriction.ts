import { isReplyWindowOpen, type Conversation } from '@inbox/domain';
import { useSyncExternalStore } from 'react';
import { selectClockOffsetMs } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { useChannel } from '../../store/server-api';

const WINDOW_CHECK_INTERVAL_MS = 1000;

/** Why free text cannot be sent. Private notes are always allowed. */
export type SendRestriction = 'contact_blocked' | 'channel_inactive' | 'window_closed';

export function useSendRestriction(conversation: Conversation): SendRestriction | null {
  const channel = useChannel(conversation.channelId);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  // The snapshot is a boolean, so the interval causes a render only when the window closes.
  const isWindowOpen = useSyncExternalStore(subscribeToInterval, () =>
    isReplyWindowOpen(conversation, new Date(Date.now() + clockOffsetMs)),
  );

  if (conversation.contact.blocked) {
    return 'contact_blocked';
  }
  if (channel?.active === false) {
    return 'channel_inactive';
  }
  return isWindowOpen ? null : 'window_closed';
}

function subscribeToInterval(onTick: () => void): () => void {
  const timer = setInterval(onTick, WINDOW_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
