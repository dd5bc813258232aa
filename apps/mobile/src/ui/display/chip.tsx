import { radius, spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '../text/text';
import { useTheme } from '../theme/theme';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Icon } from './icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
