import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDevice } from '../../../device/device';
import { IconCircle } from '../../../ui/display/icon-circle';
import { useDirectionSign } from '../../../ui/theme/direction';
import { ANIMATION_DURATION_MS } from '../../../ui/theme/theme';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
/** A swipe that starts this close to the screen's edge is the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;

interface SwipeToReplyProps {
  /** Without it, the gesture is disabled. */
  onReply: (() => void) | undefined;
  children: ReactNode;
}

export function SwipeToReply({ onReply, children }: SwipeToReplyProps): ReactNode {
  const { play: playHaptic } = useDevice().haptics;
  const directionSign = useDirectionSign();
  const distance = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .enabled(onReply !== undefined)
    .hitSlop({ horizontal: -BACK_GESTURE_WIDTH })
    .activeOffsetX(directionSign * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const nextDistance = clamp(directionSign * translationX, 0, MAX_DISTANCE);
      if (distance.value < REPLY_DISTANCE && nextDistance >= REPLY_DISTANCE) {
        scheduleOnRN(playHaptic, 'selection');
      }
      distance.value = nextDistance;
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (onReply && isCompleted && directionSign * translationX >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.value = withTiming(0, { duration: ANIMATION_DURATION_MS });
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: directionSign * distance.value }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.value / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <IconCircle icon={Reply} size={34} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute', start: 0 },
});
