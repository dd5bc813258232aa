import { radius, spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { IconCircle } from '../../../ui/display/icon-circle';
import { ActionRow } from '../../../ui/sheets/action-row';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { formatTypeAndSize } from '../file-sizes';
import { AttachmentThumbnail, THUMBNAIL_SIZE } from './attachment-thumbnail';
import { useAttachmentPicker, type OpenPicker } from './use-attachment-picker';

interface TemplateHeaderPickerProps {
  conversation: Pick<Conversation, 'channelType'>;
  format: 'image' | 'video' | 'document';
  value: TemporaryAttachment | null;
  onChange: (attachment: TemporaryAttachment | null) => void;
}

export function TemplateHeaderPicker({ conversation, format, value, onChange }: TemplateHeaderPickerProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { isPicking, pickAttachments, refusedFileSheet } = useAttachmentPicker(
    conversation.channelType,
    ([attachment]) => onChange(attachment ?? null),
  );

  const openPicker: OpenPicker = (picker) =>
    format === 'document' ? picker.pickDocuments({ allowsMultiple: false }) : picker.pickPhotosOrVideos([format], 1);

  return (
    <>
      <ActionRow
        leading={
          value ? <AttachmentThumbnail attachment={value} /> : <IconCircle icon={Paperclip} size={THUMBNAIL_SIZE} />
        }
        label={value ? value.fileName : t(`templateHeader.${format}`)}
        description={value ? formatTypeAndSize(t, value) : t('templateHeader.description')}
        trailing={
          value && (
            <Text variant="subhead" weight={600} color="accentText">
              {t('templateHeader.change')}
            </Text>
          )
        }
        disabled={isPicking}
        onPress={() => void pickAttachments(openPicker)}
        style={styles.field}
      />
      {refusedFileSheet}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    marginHorizontal: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
}));
