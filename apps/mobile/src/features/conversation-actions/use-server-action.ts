import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/api-error';
import { selectIsOffline } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { useToast } from '../../ui/feedback/toast';

/** Returns the `disabledReason` of a control that needs the server, or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation('errors');
  return useAppSelector(selectIsOffline) ? t('offline') : null;
}

/** Returns a function that runs `action`, and shows a toast when the app is offline or `action` rejects. */
export function useServerAction(): (action: () => Promise<unknown>) => void {
  const { t } = useTranslation('errors');
  const offlineReason = useOfflineReason();
  const showToast = useToast();

  return useCallback(
    (action) => {
      if (offlineReason !== null) {
        showToast({ message: offlineReason, icon: WifiOff });
        return;
      }
      action().catch((error: unknown) => {
        showToast({ message: t(`request.${toRequestError(error).code}`), icon: CircleAlert });
      });
    },
    [offlineReason, showToast, t],
  );
}
