import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { NotificationData } from '@inbox/domain';
import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useAppDispatch } from '../../store/hooks';
import { useToast } from '../../ui/feedback/toast';
import { useIsSignedIn } from '../auth/use-is-signed-in';
import { navigateToInbox } from '../navigation/navigate-to-inbox';
import { useErrorToast } from '../requests/use-error-toast';
import { switchToWorkspace } from './notification-thunks';

/** The routes that the guards replace once a workspace is selected. */
const ROUTES_BEFORE_WORKSPACE = new Set<string | undefined>(['(auth)', 'choose-workspace']);

/** Opens the conversation of a tapped notification. A tap while signed out waits for the sign-in. */
export function useNotificationTaps(): void {
  const { t } = useTranslation('notifications');
  const { push } = useDevice();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isSignedIn = useIsSignedIn();
  const isWorkspaceOpen = !ROUTES_BEFORE_WORKSPACE.has(useSegments()[0]);
  const [pendingTap, setPendingTap] = useState<NotificationData | null>(null);
  const [pendingConversationId, setPendingConversationId] = useState<string | null>(null);

  useEffect(() => push.subscribeToTaps(setPendingTap), [push]);

  useEffect(() => {
    if (!pendingTap || !isSignedIn) {
      return;
    }
    setPendingTap(null);
    dispatch(switchToWorkspace(pendingTap.workspaceId)).then((isMember) => {
      if (isMember) {
        setPendingConversationId(pendingTap.conversationId);
      } else {
        showToast({ message: t('noAccess') });
      }
    }, showErrorToast);
  }, [pendingTap, isSignedIn, dispatch, showToast, showErrorToast, t]);

  useEffect(() => {
    if (!pendingConversationId || !isWorkspaceOpen) {
      return;
    }
    setPendingConversationId(null);
    dismissAllSheets();
    navigateToInbox();
    router.push(`/conversations/${pendingConversationId}`);
  }, [pendingConversationId, isWorkspaceOpen, dismissAllSheets]);
}
