import { useEffect } from 'react';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { markConversationRead } from '../../../store/conversations/conversation-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectThread } from '../../../store/messages/messages-slice';
import { runInBackground } from '../../../store/sync/run-in-background';
import { useIsScreenVisible } from '../use-is-screen-visible';

/** Marks read up to the last message that this client has received, which can precede `lastSequence`. */
export function useMarkRead(conversationId: string): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const isOffline = useAppSelector(selectIsOffline);
  const receivedSequence = useAppSelector((state) => selectThread(state, conversationId).messages.at(-1)?.sequence);

  useEffect(() => {
    if (isVisible && !isOffline && receivedSequence !== undefined) {
      void dispatch(runInBackground(markConversationRead(conversationId, receivedSequence)));
    }
  }, [dispatch, conversationId, receivedSequence, isVisible, isOffline]);
}
