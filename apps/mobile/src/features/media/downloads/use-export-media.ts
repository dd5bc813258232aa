import type { Media } from '@inbox/domain';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useToast } from '../../../ui/feedback/toast';

/** Returns the function that downloads `media` if needed and passes it to another app. */
export function useExportMedia(
  media: Media,
  requestUri: () => Promise<string | null>,
): (method: 'shareFile' | 'openFile') => Promise<void> {
  const { t } = useTranslation('media');
  const showToast = useToast();
  const { files } = useDevice().media;

  return async function exportMedia(method) {
    const uri = await requestUri();
    if (uri === null) {
      return;
    }
    try {
      await files[method]({ uri, fileName: media.fileName, mime: media.mime });
    } catch {
      showToast({ message: t('viewer.cannotOpenTitle') });
    }
  };
}
