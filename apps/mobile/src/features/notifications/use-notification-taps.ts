import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { NotificationData } from '@inbox/domain';
import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useAppDispatch } from '../../store/hooks';
import { workspaceSelected } from '../../store/workspaces/workspaces-slice';
import { useToast } from '../../ui/feedback/toast';
import { useIsSignedIn } from '../auth/use-is-signed-in';
import { navigateToInbox } from '../navigation/navigate-to-inbox';
import { useErrorToast } from '../requests/use-error-toast';
import { checkMembership } from './notification-thunks';

/** The routes that the guards replace once a workspace is selected. */
const ROUTES_BEFORE_WORKSPACE = new Set<string | undefined>(['(auth)', 'choose-workspace']);

/** Opens the conversation of a tapped notification, after sign-in and after the screens above the tabs close. */
export function useNotificationTaps(): void {
  const { t } = useTranslation('notifications');
  const { push } = useDevice();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isSignedIn = useIsSignedIn();
  const segments: string[] = useSegments();
  const isWorkspaceOpen = !ROUTES_BEFORE_WORKSPACE.has(segments[0]);
  const hasScreenAboveTabs = segments[0] === '(workspace)' && !segments.includes('(tabs)');
  const [pendingTap, setPendingTap] = useState<NotificationData | null>(null);
  const [authorizedTap, setAuthorizedTap] = useState<NotificationData | null>(null);

  useEffect(() => push.subscribeToTaps(setPendingTap), [push]);

  useEffect(() => {
    if (!pendingTap || !isSignedIn) {
      return;
    }
    setPendingTap(null);
    dispatch(checkMembership(pendingTap.workspaceId)).then((isMember) => {
      if (isMember) {
        setAuthorizedTap(pendingTap);
      } else {
        showToast({ message: t('noAccess') });
      }
    }, showErrorToast);
  }, [pendingTap, isSignedIn, dispatch, showToast, showErrorToast, t]);

  useEffect(() => {
    if (!authorizedTap) {
      return;
    }
    dismissAllSheets();
    // A screen with unsaved content can refuse to close, and must not stay open in another workspace.
    if (hasScreenAboveTabs && router.canDismiss()) {
      router.dismissAll();
      return;
    }
    dispatch(workspaceSelected(authorizedTap.workspaceId));
    if (isWorkspaceOpen) {
      setAuthorizedTap(null);
      navigateToInbox();
      router.push(`/conversations/${authorizedTap.conversationId}`);
    }
  }, [authorizedTap, hasScreenAboveTabs, isWorkspaceOpen, dismissAllSheets, dispatch]);
}
