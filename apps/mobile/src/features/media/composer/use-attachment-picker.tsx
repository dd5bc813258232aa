import type { ChannelType } from '@inbox/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { Picker, TemporaryAttachment } from '../../../device/media/media-device';
import { useToast } from '../../../ui/feedback/toast';
import { findRefusal, type Refusal } from './attachment-limits';
import { RefusedFileSheet } from './refused-file-sheet';

export type OpenPicker = (picker: Picker) => Promise<TemporaryAttachment[]>;

interface RefusedSelection {
  openPicker: OpenPicker;
  refusals: Refusal[];
  sendableAttachments: TemporaryAttachment[];
}

interface AttachmentPicker {
  /** True while the picker is open and while its photos are converted. */
  isPicking: boolean;
  pickAttachments: (openPicker: OpenPicker) => Promise<void>;
  /** The caller renders it. */
  refusedFileSheet: ReactNode;
}

/** Calls `onPick` with one or more files that are within the channel's limits, and explains the others. */
export function useAttachmentPicker(
  channelType: ChannelType,
  onPick: (attachments: TemporaryAttachment[]) => void,
): AttachmentPicker {
  const { t } = useTranslation('media');
  const showToast = useToast();
  const { picker } = useDevice().media;
  const [isPicking, setIsPicking] = useState(false);
  const [refusedSelection, setRefusedSelection] = useState<RefusedSelection | null>(null);

  async function pickAttachments(openPicker: OpenPicker): Promise<void> {
    setIsPicking(true);
    try {
      const attachments = await openPicker(picker);
      const sendableAttachments = attachments.filter((attachment) => findRefusal(channelType, attachment) === null);
      const refusals = attachments.flatMap((attachment) => findRefusal(channelType, attachment) ?? []);
      if (refusals.length > 0) {
        setRefusedSelection({ openPicker, refusals, sendableAttachments });
      } else if (attachments.length > 0) {
        onPick(attachments);
      }
    } catch {
      showToast({ message: t('attach.pickFailed') });
    } finally {
      setIsPicking(false);
    }
  }

  function continueAfterRefusal({ openPicker, sendableAttachments }: RefusedSelection): void {
    setRefusedSelection(null);
    if (sendableAttachments.length > 0) {
      onPick(sendableAttachments);
    } else {
      void pickAttachments(openPicker);
    }
  }

  const refusedFileSheet = refusedSelection && (
    <RefusedFileSheet
      channelType={channelType}
      refusals={refusedSelection.refusals}
      hasOtherFiles={refusedSelection.sendableAttachments.length > 0}
      onContinue={() => continueAfterRefusal(refusedSelection)}
      onClose={() => setRefusedSelection(null)}
    />
  );
  return { isPicking, pickAttachments, refusedFileSheet };
}
