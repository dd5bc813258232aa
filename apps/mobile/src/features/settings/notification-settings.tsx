import type { UpdateMembershipRequest } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { startTransition, useOptimistic, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useLanguage } from '../../i18n/i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspace } from '../../store/workspaces/workspaces-slice';
import { Banner } from '../../ui/feedback/banner';
import { Spinner } from '../../ui/feedback/spinner';
import { useToast } from '../../ui/feedback/toast';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow, SwitchRow } from '../../ui/layout/list-row';
import { sendTestNotification } from '../notifications/notification-thunks';
import { usePushPermission } from '../notifications/push-permission';
import { useErrorToast } from '../requests/use-error-toast';
import { useOfflineReason } from '../requests/use-offline-reason';
import { updateMembership } from './settings-thunks';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { links } = useDevice();
  const { permission, requestPermission } = usePushPermission();
  const workspaceName = useAppSelector((state) => selectCurrentWorkspace(state)?.name ?? '');

  return (
    <ListGroup title={t('settings.title', { workspaceName })}>
      {permission === 'denied' && (
        <Banner
          icon={BellOff}
          message={t('settings.denied')}
          action={{ label: t('common:openSettings'), onPress: () => void links.openSystemSettings() }}
        />
      )}
      {permission === 'undetermined' && (
        <Banner
          tone="accent"
          icon={BellOff}
          message={t('settings.notRequested')}
          action={{ label: t('settings.turnOn'), onPress: requestPermission }}
        />
      )}
      <MembershipSwitchRow icon={Bell} label={t('settings.newMessages')} setting="notifyNewMessage" />
      <MembershipSwitchRow icon={UserPlus} label={t('settings.assigned')} setting="notifyAssigned" />
      {permission === 'granted' && <TestNotificationRow />}
    </ListGroup>
  );
}

interface MembershipSwitchRowProps {
  icon: LucideIcon;
  label: string;
  setting: keyof UpdateMembershipRequest;
}

function MembershipSwitchRow({ icon, label, setting }: MembershipSwitchRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const offlineReason = useOfflineReason();
  const savedValue = useAppSelector((state) => selectCurrentWorkspace(state)?.[setting] ?? false);
  const [value, setOptimisticValue] = useOptimistic(savedValue);

  function saveValue(nextValue: boolean): void {
    startTransition(async () => {
      setOptimisticValue(nextValue);
      await dispatch(updateMembership({ [setting]: nextValue })).catch(showErrorToast);
    });
  }

  return <SwitchRow icon={icon} label={label} value={value} disabledReason={offlineReason} onValueChange={saveValue} />;
}

function TestNotificationRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const offlineReason = useOfflineReason();
  const [isSending, startSending] = useTransition();

  async function sendNotification(): Promise<void> {
    const isSent = await dispatch(sendTestNotification(language));
    showToast({ icon: isSent ? BellRing : BellOff, message: t(isSent ? 'test.sent' : 'test.noToken') });
  }

  return (
    <ListRow
      icon={BellRing}
      label={t('test.send')}
      trailing={isSending && <Spinner />}
      disabled={isSending}
      disabledReason={offlineReason}
      onPress={() => startSending(() => sendNotification().catch(showErrorToast))}
    />
  );
}
