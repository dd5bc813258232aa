import { spacing, type ColorRole } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Icon } from '../../../ui/display/icon';
import { Text, type TextProps } from '../../../ui/text/text';
import { useTheme } from '../../../ui/theme/theme';
import { CONTENT_WIDTH } from '../../media/bubbles/visual-frame';
import { BubbleLongPressContext } from '../thread/thread-context';

/** The distance of text from the edge of a bubble's content box. Pictures and panels reach that edge. */
export const BUBBLE_TEXT_INSET = 9;
const PANEL_ALPHA_HEX = { light: 'CC', dark: '66' };

export function BubbleSection({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

export interface IconLabelProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  icon: LucideIcon;
  label: string;
  color?: ColorRole;
}

export function IconLabel({ icon, label, color = 'textSecondary', ...textProps }: IconLabelProps): ReactNode {
  return (
    <View style={styles.iconLabel}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" weight={600} color={color} {...textProps} style={styles.labelText}>
        {label}
      </Text>
    </View>
  );
}

interface BubblePanelProps {
  background?: ColorRole;
  onPress?: () => void;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tinted area inside a bubble. Its background is translucent, so it suits every bubble color. */
export function BubblePanel({
  background = 'backgroundGrouped',
  onPress,
  style,
  ...props
}: BubblePanelProps): ReactNode {
  const { scheme, colors } = useTheme();
  const openMenu = use(BubbleLongPressContext);
  const panelStyle = [styles.panel, { backgroundColor: colors[background] + PANEL_ALPHA_HEX[scheme] }, style];
  if (!onPress) {
    return <View {...props} style={panelStyle} />;
  }
  return <Pressable {...props} role="link" onPress={onPress} onLongPress={openMenu} style={panelStyle} />;
}

/** The main content of a bubble, as wide as a photo. */
export function BubbleCard({ style, ...props }: BubblePanelProps): ReactNode {
  return <BubblePanel {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: BUBBLE_TEXT_INSET, paddingTop: spacing.xs },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 1 },
  labelText: { flexShrink: 1 },
  panel: {
    marginBottom: spacing.xxs,
    paddingHorizontal: BUBBLE_TEXT_INSET,
    paddingVertical: spacing.sm,
    borderRadius: 15,
    overflow: 'hidden',
  },
  card: { gap: 6, minWidth: CONTENT_WIDTH, paddingBottom: 0, backgroundColor: 'transparent' },
});
