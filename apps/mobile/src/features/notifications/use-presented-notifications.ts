import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../device/device';
import { selectAuthStatus } from '../../store/auth/auth-slice';
import { selectIsForeground } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store-types';
import { selectWorkspaces } from '../../store/workspaces/workspaces-slice';

const CONVERSATION_PATH_PATTERN = /^\/conversations\/([^/]+)$/;

function selectTotalUnreadCount(state: RootState): number {
  return selectWorkspaces(state).reduce((total, workspace) => total + workspace.unreadCount, 0);
}

/** Keeps the app badge and the system's list of notifications consistent with what the user has seen. */
export function usePresentedNotifications(): void {
  const { push } = useDevice();
  const totalUnreadCount = useAppSelector(selectTotalUnreadCount);
  const isSignedOut = useAppSelector(selectAuthStatus) === 'signed_out';
  const isForeground = useAppSelector(selectIsForeground);
  const openConversationId = CONVERSATION_PATH_PATTERN.exec(usePathname())?.[1] ?? null;
  const visibleConversationId = isForeground ? openConversationId : null;

  // A push sets the badge while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      void push.setBadgeCount(totalUnreadCount);
    }
  }, [push, isForeground, totalUnreadCount]);

  useEffect(() => {
    push.setVisibleConversation(visibleConversationId);
    if (visibleConversationId !== null) {
      void push.dismissConversationNotifications(visibleConversationId);
    }
  }, [push, visibleConversationId]);

  useEffect(() => {
    if (isSignedOut) {
      void push.dismissAllNotifications();
    }
  }, [push, isSignedOut]);
}
