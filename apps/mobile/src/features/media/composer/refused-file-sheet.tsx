import { channelCapabilities, type ChannelType } from '@inbox/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentDetails } from '../../../device/media/media-device';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { formatFileSize } from '../file-sizes';
import { isTooLarge } from './attachment-limits';

interface RefusedFileSheetProps {
  channelType: ChannelType;
  attachments: AttachmentDetails[];
  /** The selection also had files that can be sent. */
  hasOtherFiles: boolean;
  onContinue: () => void;
  onClose: () => void;
}

export function RefusedFileSheet({
  channelType,
  attachments,
  hasOtherFiles,
  onContinue,
  onClose,
}: RefusedFileSheetProps): ReactNode {
  const { t } = useTranslation('media');
  const hasLargeFile = attachments.some((attachment) => isTooLarge(channelType, attachment));

  function describeRefusal(attachment: AttachmentDetails): string {
    const { kind, fileName, sizeBytes } = attachment;
    if (!isTooLarge(channelType, attachment)) {
      return t('attach.unsupported', { fileName, channel: t(`channelTypes.${channelType}`, { ns: 'common' }) });
    }
    const { maxBytes } = channelCapabilities[channelType].media[kind];
    return t('attach.tooLarge', { fileName, size: formatFileSize(t, sizeBytes), limit: formatFileSize(t, maxBytes) });
  }

  return (
    <ConfirmSheet
      isOpen
      icon={FileX}
      title={hasLargeFile ? t('request.file_too_large', { ns: 'errors' }) : t('attach.unsupportedTitle')}
      message={attachments.map(describeRefusal).join('\n')}
      confirmLabel={t(hasOtherFiles ? 'attach.continueWithOthers' : 'attach.chooseAnother')}
      onConfirm={onContinue}
      onClose={onClose}
    />
  );
}
