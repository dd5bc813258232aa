import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { loadLatestMessages } from '../../../store/messages/thread-thunks';
import { selectThread } from '../../../store/messages/messages-slice';
import { selectConversationOutbox } from '../../../store/outbox/outbox-slice';
import type { ThreadRow } from './thread-rows';

/** Within this distance of the latest message, the list scrolls to each new one. */
export const AUTO_SCROLL_DISTANCE = 120;

interface LatestMessageScroll {
  isAtLatest: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  jumpToLatest: () => void;
}

export function useLatestMessageScroll(
  listRef: RefObject<FlatList<ThreadRow> | null>,
  conversationId: string,
  latestRowKey: string | undefined,
): LatestMessageScroll {
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();
  const hasNewer = useAppSelector((state) => selectThread(state, conversationId).hasNewer);
  const queuedCount = useAppSelector((state) => selectConversationOutbox(state, conversationId).length);
  const previousQueuedCount = useRef(queuedCount);
  const [hasScrolledAway, setHasScrolledAway] = useState(false);
  const isAtLatest = !hasScrolledAway && !hasNewer;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setHasScrolledAway(hasNewer || event.nativeEvent.contentOffset.y > AUTO_SCROLL_DISTANCE);
  }

  function jumpToLatest(): void {
    void dispatch(loadLatestMessages(conversationId));
    setHasScrolledAway(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: !hasNewer && !isMotionReduced });
  }

  const handleNewMessage = useEffectEvent(() => {
    const isOwnMessage = queuedCount > previousQueuedCount.current;
    previousQueuedCount.current = queuedCount;
    if (isAtLatest || isOwnMessage) {
      jumpToLatest();
    }
  });
  useEffect(() => handleNewMessage(), [latestRowKey, queuedCount]);

  return { isAtLatest, handleScroll, jumpToLatest };
}
