import { spacing } from '@inbox/design-tokens';
import { channelCapabilities, type PresenceActivity } from '@inbox/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { UnsavedChangesGuard } from '../../ui/sheets/unsaved-changes-guard';
import { useThreadContext } from '../conversation/thread/thread-context';
import { AttachButton } from '../media/composer/attach-button';
import { CameraButton } from '../media/composer/camera-button';
import { VoiceRecorder } from '../media/recorder/voice-recorder';
import { ComposerField, FieldButton } from './composer-field';
import { NOTE_MODE, REPLY_MODE, type ComposerProps } from './composer-mode';
import { LengthCounter, measureComposerText } from './length-counter';
import { ModeBar } from './mode-bar';
import { Suggestions } from './suggestions/suggestions';
import { useComposerText } from './use-composer-text';
import { useSubmitText } from './use-submit-text';

interface MessageEditorProps extends ComposerProps {
  hasRecording: boolean;
  onRecordingChange: (hasRecording: boolean) => void;
  onActivity: (activity: PresenceActivity) => void;
}

/** One input serves every mode, so that a change of mode keeps the keyboard open. */
export function MessageEditor({
  hasRecording,
  onRecordingChange,
  onActivity,
  ...props
}: MessageEditorProps): ReactNode {
  const { conversation, mode, onModeChange } = props;
  const { t } = useTranslation('composer');
  const { openTemplates } = useThreadContext();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useComposerText(conversation.id, mode);
  const submitText = useSubmitText(props, () => changeText(''));

  const handleModeChange = useEffectEvent(() => {
    if (mode !== REPLY_MODE && !hasRecording) {
      inputRef.current?.focus();
    }
  });
  useEffect(() => handleModeChange(), [mode]);

  function changeText(nextText: string): void {
    const typingActivity = mode.type === 'note' ? 'typing_note' : 'typing';
    setText(nextText);
    onActivity(nextText === '' ? 'viewing' : typingActivity);
  }

  function insertText(nextText: string): void {
    changeText(nextText);
    inputRef.current?.focus();
  }

  const body = text.trim();
  const textLength = measureComposerText(body, mode, conversation.channelType);
  const isReply = mode.type === 'reply';
  const isEmptyReply = isReply && text === '';
  const mediaProps = { conversation, replyTo: isReply ? mode.quote : null, onSent: () => onModeChange(REPLY_MODE) };
  const { supportsTemplates } = channelCapabilities[conversation.channelType];

  return (
    <>
      <Suggestions conversation={conversation} mode={mode} text={text} onChangeText={insertText} />
      <ModeBar {...props} />
      <LengthCounter {...textLength} />
      <View style={styles.row}>
        {isReply && <AttachButton {...mediaProps} onSelectTemplate={supportsTemplates ? openTemplates : undefined} />}
        <ComposerField ref={inputRef} modeType={mode.type} value={text} onChangeText={changeText}>
          {isReply && <FieldButton icon={StickyNote} label={t('note')} onPress={() => onModeChange(NOTE_MODE)} />}
          {isEmptyReply && <FieldButton icon={Zap} label={t('savedReplies.title')} onPress={() => insertText('/')} />}
          {isEmptyReply && <CameraButton {...mediaProps} />}
        </ComposerField>
        {isEmptyReply || hasRecording ? (
          <VoiceRecorder {...mediaProps} onRecordingChange={onRecordingChange} />
        ) : (
          <IconButton
            variant="accent"
            icon={mode.type === 'edit' ? Check : ArrowUp}
            label={t(`submitLabels.${mode.type}`)}
            disabled={body === ''}
            disabledReason={textLength.length > textLength.maxLength ? t('tooLong') : null}
            onPress={() => submitText(body)}
          />
        )}
      </View>
      {mode.type === 'edit' && <UnsavedChangesGuard hasUnsavedChanges={body !== mode.message.body} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, padding: spacing.sm },
});
