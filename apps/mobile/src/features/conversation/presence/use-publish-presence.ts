import { PRESENCE_REFRESH_INTERVAL_MS, type PresenceActivity } from '@inbox/domain';
import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { sendPresence } from '../../../store/presence/presence-thunks';
import { useIsScreenVisible } from '../use-is-screen-visible';

const TYPING_TIMEOUT_MS = 6000;

/** Tells colleagues that the user is viewing the conversation. The returned function reports a short-lived activity. */
export function usePublishPresence(conversationId: string): (activity: PresenceActivity) => void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const [activity, setActivity] = useState<PresenceActivity>('viewing');
  const typingTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    dispatch(sendPresence(conversationId, activity));
    const timer = setInterval(() => dispatch(sendPresence(conversationId, activity)), PRESENCE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, conversationId, activity, isVisible]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    return () => {
      clearTimeout(typingTimer.current);
      setActivity('viewing');
      dispatch(sendPresence(conversationId, 'left'));
    };
  }, [dispatch, conversationId, isVisible]);

  return (nextActivity) => {
    setActivity(nextActivity);
    clearTimeout(typingTimer.current);
    typingTimer.current = setTimeout(() => setActivity('viewing'), TYPING_TIMEOUT_MS);
  };
}
