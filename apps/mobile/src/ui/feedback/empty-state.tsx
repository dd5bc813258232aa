import { spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { Circle } from '../display/circle';
import { IconCircle } from '../display/icon-circle';
import { Text } from '../text/text';
import { useHasLargeText } from '../text/use-has-large-text';
import { useTheme } from '../theme/theme';
import { TONE_COLORS, type Tone } from '../theme/tones';
import type { LabeledAction } from './toast';

const INNER_CIRCLE_SIZE = 80;
const OUTER_CIRCLE_SIZE = 116;
const OUTER_CIRCLE_ALPHA_HEX = '73';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const outerCircleColor = colors[TONE_COLORS[tone].background] + OUTER_CIRCLE_ALPHA_HEX;
  return (
    <View style={[styles.container, hasLargeText && styles.wideContainer]}>
      {!hasLargeText && (
        <Circle size={OUTER_CIRCLE_SIZE} backgroundColor={outerCircleColor}>
          <IconCircle icon={icon} tone={tone} size={INNER_CIRCLE_SIZE} />
        </Circle>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="soft" size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.section,
  },
  wideContainer: { paddingHorizontal: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
