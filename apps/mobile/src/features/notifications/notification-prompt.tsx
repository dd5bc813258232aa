import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferences-slice';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { usePushPermission } from './push-permission';

/** Explains notifications before the system dialog, which iOS shows only once. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = usePushPermission();
  const { hasSeenNotificationPrompt } = useAppSelector(selectPreferences);

  function closePrompt(): void {
    dispatch(preferencesChanged({ hasSeenNotificationPrompt: true }));
  }

  return (
    <ConfirmSheet
      isOpen={permission === 'undetermined' && !hasSeenNotificationPrompt}
      onClose={closePrompt}
      icon={BellRing}
      title={t('prompt.title')}
      message={t('prompt.message')}
      confirmLabel={t('prompt.allow')}
      cancelLabel={t('common:notNow')}
      onConfirm={() => {
        closePrompt();
        requestPermission();
      }}
    />
  );
}
