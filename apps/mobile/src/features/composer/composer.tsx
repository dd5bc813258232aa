import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../ui/theme/theme';
import { usePublishPresence } from '../conversation/presence/use-publish-presence';
import { useThreadContext } from '../conversation/thread/thread-context';
import { NOTE_MODE, type ComposerProps } from './composer-mode';
import { MessageEditor } from './message-editor';
import { RestrictionNotice } from './restriction-notice';

export function Composer(props: ComposerProps): ReactNode {
  const { conversation, mode, onModeChange } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sendRestriction } = useThreadContext();
  const reportActivity = usePublishPresence(conversation.id);
  const [hasRecording, setHasRecording] = useState(false);
  const isNote = mode.type === 'note';
  // A recording that a new restriction interrupts goes to the outbox, which keeps it for Resend.
  const hasEditor = sendRestriction === null || isNote || hasRecording;

  return (
    <View style={[styles.composer, isNote && styles.note, { paddingBottom: insets.bottom }]}>
      {hasEditor ? (
        <MessageEditor
          {...props}
          hasRecording={hasRecording}
          onRecordingChange={setHasRecording}
          onActivity={reportActivity}
        />
      ) : (
        <RestrictionNotice
          conversation={conversation}
          restriction={sendRestriction}
          onAddNote={() => onModeChange(NOTE_MODE)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `flexShrink` shortens the suggestion list when the keyboard leaves little height.
  composer: { flexShrink: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  note: { borderColor: colors.star, backgroundColor: colors.warningSoft },
}));
