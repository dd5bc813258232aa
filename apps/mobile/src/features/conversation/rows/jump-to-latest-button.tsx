import { radius, spacing } from '@inbox/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { IconButton } from '../../../ui/controls/icon-button';
import { CountBadge } from '../../../ui/display/count-badge';
import { ANIMATION_DURATION_MS, createThemedStyles } from '../../../ui/theme/theme';

// The delay hides the button during the automatic scroll to a tall new message.
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS).delay(ANIMATION_DURATION_MS);

interface JumpToLatestButtonProps {
  inboundCount: number;
  onPress: () => void;
}

/** Counts the customer messages that have arrived since it was mounted. */
export function JumpToLatestButton({ inboundCount, onPress }: JumpToLatestButtonProps): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const [initialInboundCount] = useState(inboundCount);
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.container}>
      <IconButton icon={ChevronDown} label={t('thread.jumpToLatest')} onPress={onPress} style={styles.button} />
      <View style={styles.badge}>
        <CountBadge count={inboundCount - initialInboundCount} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', end: spacing.md, bottom: spacing.md, alignItems: 'center' },
  button: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.14)',
  },
  badge: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
}));
