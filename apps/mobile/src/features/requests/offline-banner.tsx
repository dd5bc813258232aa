import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../../ui/feedback/banner';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation('inbox');
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline && <Banner icon={WifiOff} message={message ?? t('offline')} />;
}
