import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from '../../../ui/controls/pressable';
import { useMediaFile } from '../downloads/use-media-file';
import { useExportMedia } from '../downloads/use-export-media';
import { FileIcon } from '../file-icon';
import { formatTransferProgress, formatTypeAndSize } from '../file-sizes';
import type { AttachmentProps } from './attachment-props';
import { CancelRing } from './cancel-ring';
import { FileRow } from './file-row';

export function DocumentAttachment({ media, isOutbound, onLongPress, footer }: AttachmentProps): ReactNode {
  const { t } = useTranslation('media');
  const { progress, requestUri, cancelDownload } = useMediaFile(media);
  const exportMedia = useExportMedia(media, requestUri);
  const isDownloading = progress !== null;

  return (
    <Pressable onPress={isDownloading ? cancelDownload : () => void exportMedia('openFile')} onLongPress={onLongPress}>
      <FileRow
        icon={isDownloading ? <CancelRing progress={progress} /> : <FileIcon mime={media.mime} />}
        title={media.fileName}
        description={isDownloading ? formatTransferProgress(t, progress, media.sizeBytes) : formatTypeAndSize(t, media)}
        isOutbound={isOutbound}
        footer={footer}
      />
    </Pressable>
  );
}
