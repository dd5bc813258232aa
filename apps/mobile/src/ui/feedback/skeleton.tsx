import { radius as radii } from '@inbox/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

/** Pulses its `Skeleton` shapes together, and is one "Loading" element for screen readers. */
export function SkeletonGroup({ style, ...props }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} {...props} style={[style, pulseStyle]} />
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 12, radius = radii.pill, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]} />;
}
