import { radius } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDirectionSign } from '../theme/direction';
import { ANIMATION_DURATION_MS, createThemedStyles } from '../theme/theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: ANIMATION_DURATION_MS };

/** An indicator: the row around it handles the press and carries the role. */
export function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const onOffset = useDirectionSign() * THUMB_TRAVEL;
  const fillStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOn ? 1 : 0, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(isOn ? onOffset : 0, TIMING) }] }));

  return (
    <View style={styles.track}>
      <View style={[StyleSheet.absoluteFill, styles.offFill]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.onFill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill, overflow: 'hidden' },
  offFill: { backgroundColor: colors.textTertiary, opacity: 0.45 },
  onFill: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
