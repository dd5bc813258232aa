import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';

/** The `disabledReason` of a control that needs the server, or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation('errors');
  return useAppSelector(selectIsOffline) ? t('offline') : null;
}
