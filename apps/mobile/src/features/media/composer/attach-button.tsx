import { size } from '@inbox/design-tokens';
import { channelCapabilities } from '@inbox/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/controls/icon-button';
import { Circle } from '../../../ui/display/circle';
import { IconCircle } from '../../../ui/display/icon-circle';
import { Spinner } from '../../../ui/feedback/spinner';
import { ActionRow } from '../../../ui/sheets/action-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { formatFileSize } from '../file-sizes';
import { useMediaContext, type MessageTarget } from '../media-context';
import { useAttachmentPicker, type OpenPicker } from './use-attachment-picker';

const MAX_SELECTION_COUNT = 10;

interface AttachButtonProps extends MessageTarget {
  /** Adds a row for templates to the sheet. */
  onSelectTemplate?: () => void;
}

export function AttachButton({ onSelectTemplate, ...target }: AttachButtonProps): ReactNode {
  const { t } = useTranslation('media');
  const { openMediaScreen } = useMediaContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { channelType } = target.conversation;
  const limits = channelCapabilities[channelType].media;
  const { isPicking, pickAttachments, refusedFileSheet } = useAttachmentPicker(channelType, (attachments) =>
    openMediaScreen({ type: 'preview', target, attachments }),
  );

  function selectPicker(openPicker: OpenPicker): void {
    setIsSheetOpen(false);
    void pickAttachments(openPicker);
  }

  function selectTemplate(): void {
    setIsSheetOpen(false);
    onSelectTemplate?.();
  }

  return (
    <>
      {isPicking ? (
        <Circle size={size.touchTarget}>
          <Spinner />
        </Circle>
      ) : (
        <IconButton
          icon={Plus}
          iconSize={26}
          color="textSecondary"
          label={t('attach.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} title={t('attach.title')} onClose={() => setIsSheetOpen(false)}>
        <ActionRow
          leading={<IconCircle icon={Images} size={size.touchTarget} />}
          label={t('attach.photosOrVideos')}
          description={t('attach.videoLimit', { limit: formatFileSize(t, limits.video.maxBytes) })}
          onPress={() => selectPicker((picker) => picker.pickPhotosOrVideos(['image', 'video'], MAX_SELECTION_COUNT))}
        />
        <ActionRow
          leading={<IconCircle icon={FileText} size={size.touchTarget} />}
          label={t('kinds.document', { ns: 'conversation' })}
          description={t('attach.sizeLimit', { limit: formatFileSize(t, limits.document.maxBytes) })}
          onPress={() => selectPicker((picker) => picker.pickDocuments({ allowsMultiple: true }))}
        />
        {onSelectTemplate && (
          <ActionRow
            leading={<IconCircle icon={LayoutTemplate} size={size.touchTarget} />}
            label={t('attach.template')}
            description={t('attach.templateDescription')}
            onPress={selectTemplate}
          />
        )}
      </Sheet>
      {refusedFileSheet}
    </>
  );
}
