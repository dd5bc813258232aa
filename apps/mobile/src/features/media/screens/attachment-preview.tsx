import { spacing } from '@inbox/design-tokens';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { Button } from '../../../ui/controls/button';
import { DiscardGuard } from '../../../ui/sheets/discard-guard';
import type { MessageTarget } from '../media-context';
import { CaptionField } from './caption-field';
import { DraftContent, DraftSelector } from './draft-views';
import { HeaderButton, RecipientHeader } from './media-header';
import { useAttachmentDrafts } from './use-attachment-drafts';

interface AttachmentPreviewProps {
  target: MessageTarget;
  attachments: TemporaryAttachment[];
  initialCaption?: string;
  onRetake?: (caption: string) => void;
}

export function AttachmentPreview({
  target,
  attachments,
  initialCaption = '',
  onRetake,
}: AttachmentPreviewProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const initialDrafts = attachments.map((attachment) => ({ attachment, caption: initialCaption }));
  const { drafts, selectedIndex, isSending, selectDraft, setCaption, removeSelectedDraft, sendDrafts } =
    useAttachmentDrafts(target, initialDrafts);
  const selectedDraft = drafts[selectedIndex];
  if (selectedDraft === undefined) {
    return null;
  }

  const hasSeveralDrafts = drafts.length > 1;
  const removeButton = <HeaderButton icon={Trash} label={t('preview.removeFile')} onPress={removeSelectedDraft} />;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <RecipientHeader conversation={target.conversation} trailing={hasSeveralDrafts && removeButton} />
      <DraftContent key={selectedDraft.attachment.uri} attachment={selectedDraft.attachment} />
      {hasSeveralDrafts && <DraftSelector drafts={drafts} selectedIndex={selectedIndex} onSelect={selectDraft} />}
      <View style={styles.form}>
        <CaptionField target={target} value={selectedDraft.caption} onChangeText={setCaption} />
        <View style={styles.buttons}>
          {onRetake && (
            <Button
              label={t('preview.retake')}
              icon={RotateCw}
              variant="secondary"
              disabled={isSending}
              onPress={() => onRetake(selectedDraft.caption)}
              style={styles.button}
            />
          )}
          <Button
            label={hasSeveralDrafts ? t('preview.sendMany', { fileCount: drafts.length }) : t('common:send')}
            icon={ArrowUp}
            isLoading={isSending}
            onPress={() => void sendDrafts()}
            style={styles.button}
          />
        </View>
      </View>
      <DiscardGuard
        hasUnsavedContent={!isSending && drafts.some(({ caption }) => caption.trim() !== '')}
        title={t('preview.discardTitle')}
        message={t('preview.discardMessage')}
        confirmLabel={t('discard')}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: 14, padding: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
