import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../device/device';
import { selectAuthStatus } from '../../store/auth/auth-slice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store-types';
import { selectWorkspaces } from '../../store/workspaces/workspaces-slice';
import { subscribeToForeground } from './subscribe-to-foreground';

const CONVERSATION_PATH_PATTERN = /^\/conversations\/([^/]+)$/;

function selectTotalUnreadCount(state: RootState): number {
  return selectWorkspaces(state).reduce((total, workspace) => total + workspace.unreadCount, 0);
}

/** Keeps the app badge and the system's list of notifications consistent with what the user has seen. */
export function usePresentedNotifications(): void {
  const { push } = useDevice();
  const totalUnreadCount = useAppSelector(selectTotalUnreadCount);
  const isSignedOut = useAppSelector(selectAuthStatus) === 'signed_out';
  const visibleConversationId = CONVERSATION_PATH_PATTERN.exec(usePathname())?.[1] ?? null;

  // A push sets the badge while the app is in the background.
  useEffect(() => subscribeToForeground(() => void push.setBadgeCount(totalUnreadCount)), [push, totalUnreadCount]);

  useEffect(() => {
    push.setVisibleConversation(visibleConversationId);
    if (visibleConversationId === null) {
      return;
    }
    return subscribeToForeground(() => void push.dismissConversationNotifications(visibleConversationId));
  }, [push, visibleConversationId]);

  useEffect(() => {
    if (isSignedOut) {
      void push.dismissAllNotifications();
    }
  }, [push, isSignedOut]);
}
