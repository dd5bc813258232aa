import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { useToast } from './feedback/toast';

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showToast = useToast();
  return (text) => {
    void clipboard.copyText(text).then(() => showToast({ message: t('copied'), icon: Copy }));
  };
}
