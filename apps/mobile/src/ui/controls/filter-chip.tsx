import { radius, size, spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../display/icon';
import { MAX_PINNED_FONT_SCALE, Text } from '../text/text';
import { useDirection } from '../theme/direction';
import { useTheme } from '../theme/theme';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Pressable, type ControlProps } from './pressable';

interface FilterChipProps extends ControlProps {
  label: string;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** The colors while `isSelected`. */
  tone?: Tone;
}

export function FilterChip({
  label,
  isSelected = false,
  hasMenu = false,
  icon,
  leading,
  tone = 'accent',
  style,
  ...props
}: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const contentColor = isSelected ? foreground : 'text';
  const colorStyle = isSelected
    ? { borderColor: colors[background], backgroundColor: colors[background] }
    : { borderColor: colors.border };

  return (
    <Pressable aria-label={label} aria-selected={isSelected} {...props} style={[styles.touchTarget, style]}>
      <View style={[styles.chip, colorStyle]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text
          variant="subhead"
          weight={500}
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={contentColor} />}
      </View>
    </Pressable>
  );
}

export function FilterChipRow({ children }: PropsWithChildren): ReactNode {
  const direction = useDirection();

  return (
    <ScrollView
      // Android keeps the scroll offset when the direction changes, which would show the last chips.
      key={direction}
      horizontal
      // On iOS, a tap on the status bar scrolls a list to the top only if no other scroll view accepts it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: size.touchTarget, maxWidth: 240, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  leading: { marginStart: -spacing.xs, marginEnd: spacing.xxs },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
});
