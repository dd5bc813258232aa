import { spacing } from '@inbox/design-tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles } from '../../../ui/theme/theme';
import { getSentAt } from '../thread/thread-message';
import type { ThreadRow } from '../thread/thread-rows';
import { DayDivider, UnreadDivider } from './dividers';
import { InteractiveBubble } from './interactive-bubble';
import { MessageFailure } from './message-failure';
import { SystemMessage } from './system-message';

const HIGHLIGHT_ALPHA_HEX = '52';

interface MessageRowProps extends Omit<ThreadRow, 'key'> {
  /** Drawn behind the message that the list scrolls to. */
  marker: ReactNode;
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  isFirstUnread,
  marker,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  // An inverted list reverses the children of a cell, so the row needs a single root view.
  return (
    <View>
      {isFirstOfDay && <DayDivider date={getSentAt(message)} />}
      {isFirstUnread && <UnreadDivider />}
      <View style={[styles.message, isFirstOfGroup && styles.firstOfGroup]}>
        {marker}
        {message.content?.type === 'system' ? (
          <SystemMessage event={message.content.event} actorUserId={message.senderUserId} />
        ) : (
          <InteractiveBubble message={message} hasSenderName={isFirstOfGroup} />
        )}
        {message.status === 'failed' && <MessageFailure message={message} />}
      </View>
    </View>
  );
});

export function RowHighlight({ onLayout }: { onLayout: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      testID="row-highlight"
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.highlight]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { paddingHorizontal: spacing.md, paddingVertical: 1.5 },
  firstOfGroup: { marginTop: 5 },
  highlight: { backgroundColor: colors.accent + HIGHLIGHT_ALPHA_HEX },
}));
