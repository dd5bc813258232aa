import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message: string;
  /** Replaces `message` with the explanation for a missing connection. */
  isOffline?: boolean;
  onRetry: () => void;
}

export function ErrorState({ message, isOffline = false, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation(['errors', 'common']);
  const action = { label: t('common:retry'), onPress: onRetry };
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
        action={action}
      />
    );
  }
  return <EmptyState icon={CloudAlert} tone="danger" title={t('loadFailedTitle')} message={message} action={action} />;
}
