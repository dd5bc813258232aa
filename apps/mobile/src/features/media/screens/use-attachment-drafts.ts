import { channelCapabilities, measureTextLength } from '@inbox/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../../ui/feedback/toast';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { sendAttachment } from '../composer/send-attachment';
import type { MessageTarget } from '../media-context';

export interface AttachmentDraft {
  attachment: TemporaryAttachment;
  caption: string;
}

interface AttachmentDrafts {
  drafts: AttachmentDraft[];
  selectedIndex: number;
  isSending: boolean;
  selectDraft: (index: number) => void;
  setCaption: (caption: string) => void;
  removeSelectedDraft: () => void;
  sendDrafts: () => Promise<void>;
}

export function isCaptionTooLong({ conversation: { channelType } }: MessageTarget, caption: string): boolean {
  return measureTextLength(channelType, caption.trim()) > channelCapabilities[channelType].maxTextLength;
}

export function useAttachmentDrafts(target: MessageTarget, initialDrafts: AttachmentDraft[]): AttachmentDrafts {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [drafts, setDrafts] = useState(initialDrafts);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSending, setIsSending] = useState(false);

  function setCaption(caption: string): void {
    setDrafts(drafts.map((draft, index) => (index === selectedIndex ? { ...draft, caption } : draft)));
  }

  function removeSelectedDraft(): void {
    setDrafts(drafts.filter((_, index) => index !== selectedIndex));
    setSelectedIndex(Math.max(0, selectedIndex - 1));
  }

  async function sendDrafts(): Promise<void> {
    const invalidIndex = drafts.findIndex(({ caption }) => isCaptionTooLong(target, caption));
    if (invalidIndex !== -1) {
      setSelectedIndex(invalidIndex);
      return;
    }

    setIsSending(true);
    for (const [index, { attachment, caption }] of drafts.entries()) {
      try {
        const replyTo = index === 0 ? target.replyTo : null;
        await dispatch(sendAttachment({ ...target, replyTo }, attachment, caption));
      } catch {
        // The earlier drafts are in the outbox, so another attempt must not repeat them.
        setDrafts(drafts.slice(index));
        setSelectedIndex(0);
        setIsSending(false);
        showToast({ message: t('saveFailed') });
        return;
      }
    }
    target.onSent();
    navigateBack();
  }

  return {
    drafts,
    selectedIndex,
    isSending,
    selectDraft: setSelectedIndex,
    setCaption,
    removeSelectedDraft,
    sendDrafts,
  };
}
