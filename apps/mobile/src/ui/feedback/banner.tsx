import { radius, spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls/text-button';
import { Icon } from '../display/icon';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE, Text } from '../text/text';
import { useTheme } from '../theme/theme';
import { TONE_COLORS, type Tone } from '../theme/tones';
import type { LabeledAction } from './toast';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: LabeledAction;
  /** For a banner inside padded content. The default spans the screen. */
  isRounded?: boolean;
}

export function Banner({ message, tone = 'warning', icon, action, isRounded = false }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const maxFontScale = isRounded ? MAX_FONT_SCALE : MAX_PINNED_FONT_SCALE;
  const textProps = { variant: 'subhead', color: foreground, maxFontSizeMultiplier: maxFontScale } as const;
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, isRounded && styles.rounded, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <View style={styles.content}>
        <Text {...textProps} weight={500} style={styles.message}>
          {message}
        </Text>
        {action && <TextButton {...action} {...textProps} weight={700} align="end" />}
      </View>
    </View>
  );
}

/** The failure of a form's request. Renders nothing without a `message`. */
export function ErrorBanner({ message, action }: { message?: string | null; action?: LabeledAction }): ReactNode {
  return message ? <Banner isRounded tone="danger" icon={CircleAlert} message={message} action={action} /> : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  rounded: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radius.field },
  // At a large font size, the action moves below the message.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  message: { flexGrow: 1, flexBasis: '62%', paddingVertical: spacing.sm },
});
