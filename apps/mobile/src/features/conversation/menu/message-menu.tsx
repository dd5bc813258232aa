import { radius, spacing } from '@inbox/design-tokens';
import { Fragment, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pressable } from '../../../ui/controls/pressable';
import { Divider } from '../../../ui/display/divider';
import { Icon } from '../../../ui/display/icon';
import { Text } from '../../../ui/text/text';
import { ANIMATION_DURATION_MS, createThemedStyles } from '../../../ui/theme/theme';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { getBubbleAlignment, MessageBubble } from '../bubble/message-bubble';
import type { MessageMenuTarget } from '../thread/thread-context';
import type { ThreadRow } from '../thread/thread-rows';
import { useMessageActions, type MessageAction } from './use-message-actions';

interface MessageMenuProps extends Pick<MessageMenuTarget, 'bubbleRef'> {
  row: ThreadRow;
  onClose: () => void;
}

/** Shows a bubble above a dimmed screen, with its actions. It is not a `Modal`, which would close the keyboard. */
export function MessageMenu({ row: { message, isFirstOfGroup }, bubbleRef, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const actions = useMessageActions(message);
  const [bubbleTop, setBubbleTop] = useState(0);
  useHardwareBack(onClose);

  useLayoutEffect(() => {
    bubbleRef.current?.measureInWindow((_left, top) => setBubbleTop(top));
  }, [bubbleRef]);

  const alignment = getBubbleAlignment(message);
  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <NativePressable role="button" aria-label={t('common:close')} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.spacer, { maxHeight: Math.max(bubbleTop - insets.top, 0) }]} />
      <View pointerEvents="none" style={[styles.bubble, alignment]}>
        <MessageBubble message={message} hasSenderName={isFirstOfGroup} />
      </View>
      <View role="menu" aria-label={t('message.options')} style={[styles.menu, alignment]}>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider insetStart={spacing.lg} />}
            <MenuItem action={action} onClose={onClose} />
          </Fragment>
        ))}
      </View>
    </Animated.View>
  );
}

function MenuItem({ action, onClose }: { action: MessageAction; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const color = action.isDestructive ? 'danger' : 'text';

  function handlePress(): void {
    onClose();
    action.onPress();
  }

  return (
    <Pressable role="menuitem" feedback="highlight" onPress={handlePress} style={styles.item}>
      <Text color={color} style={styles.itemLabel}>
        {action.label}
      </Text>
      <Icon icon={action.icon} size={20} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { paddingHorizontal: spacing.md, backgroundColor: colors.scrim },
  // Grows until the copy covers the original bubble, or until the menu reaches the bottom of the screen.
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  bubble: { flexShrink: 1, overflow: 'hidden' },
  menu: {
    minWidth: 220,
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.bubbleInbound,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.2)',
    overflow: 'hidden',
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 48, paddingHorizontal: spacing.lg },
  itemLabel: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
