import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useToast } from '../feedback/toast';

/** Returns a function that opens `url` in another app, and tells the user when none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('errors');
  const { links } = useDevice();
  const showToast = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: t('cannotOpenLink') }));
  };
}
