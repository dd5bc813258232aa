import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useToast } from '../../ui/feedback/toast';
import { useErrorToast } from './use-error-toast';
import { useOfflineReason } from './use-offline-reason';

/** Returns a function that runs `action`, and shows a toast when the app is offline or `action` rejects. */
export function useServerAction(): (action: () => Promise<unknown>) => void {
  const offlineReason = useOfflineReason();
  const showToast = useToast();
  const showError = useErrorToast();

  return (action) => {
    if (offlineReason === null) {
      action().catch(showError);
    } else {
      showToast({ message: offlineReason, icon: WifiOff });
    }
  };
}
