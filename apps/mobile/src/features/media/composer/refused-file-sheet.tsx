import { channelCapabilities, type ChannelType } from '@inbox/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { formatFileSize } from '../file-sizes';
import type { Refusal } from './attachment-limits';

interface RefusedFileSheetProps {
  channelType: ChannelType;
  refusals: Refusal[];
  /** The selection also had files that can be sent. */
  hasOtherFiles: boolean;
  onContinue: () => void;
  onClose: () => void;
}

export function RefusedFileSheet({
  channelType,
  refusals,
  hasOtherFiles,
  onContinue,
  onClose,
}: RefusedFileSheetProps): ReactNode {
  const { t } = useTranslation('media');
  const firstReason = refusals[0]?.reason;
  const sharedReason = refusals.every(({ reason }) => reason === firstReason) ? firstReason : undefined;

  function describeRefusal({ attachment: { kind, fileName, sizeBytes }, reason }: Refusal): string {
    return t(`attach.refusalMessages.${reason}`, {
      fileName,
      size: formatFileSize(t, sizeBytes),
      limit: formatFileSize(t, channelCapabilities[channelType].media[kind].maxBytes),
      channel: t(`channelTypes.${channelType}`, { ns: 'common' }),
    });
  }

  return (
    <ConfirmSheet
      isOpen
      icon={FileX}
      title={t(`attach.refusalTitles.${sharedReason ?? 'mixed'}`)}
      message={refusals.map(describeRefusal).join('\n')}
      confirmLabel={t(hasOtherFiles ? 'attach.continueWithOthers' : 'attach.chooseAnother')}
      onConfirm={onContinue}
      onClose={onClose}
    />
  );
}
