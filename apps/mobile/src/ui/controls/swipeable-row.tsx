import { colorsByScheme, spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDevice } from '../../device/device';
import { Icon } from '../display/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../text/text';
import { useDirectionSign } from '../theme/direction';
import { ANIMATION_DURATION_MS, useTheme } from '../theme/theme';

const ACTION_WIDTH = 92;
const TRIGGER_DISTANCE = 80;
const ACTIVATION_DISTANCE = 14;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  onTrigger: () => void;
}

/** Both schemes use the light colors, which contrast with a white label. */
const EDGES = {
  start: { sign: 1, alignItems: 'flex-start', backgroundColor: colorsByScheme.light.accent },
  end: { sign: -1, alignItems: 'flex-end', backgroundColor: colorsByScheme.light.textSecondary },
} as const;

interface ActionPanelProps {
  action: SwipeAction;
  edge: keyof typeof EDGES;
  offset: SharedValue<number>;
}

function ActionPanel({ action, edge, offset }: ActionPanelProps): ReactNode {
  const { sign, ...edgeStyle } = EDGES[edge];
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: offset.value * sign > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, edgeStyle, visibilityStyle]}>
      <View style={styles.action}>
        <Icon icon={action.icon} color="onAccent" />
        <Text variant="caption" color="onAccent" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {action.label}
        </Text>
      </View>
    </Animated.View>
  );
}

interface SwipeableRowProps {
  /** Appears at the start edge, when the row is dragged in the reading direction. */
  startAction: SwipeAction;
  endAction: SwipeAction;
  testID: string;
  children: ReactNode;
}

/**
 * Triggers an action when the row is released past a threshold. `ReanimatedSwipeable` is not usable here: it reads
 * `I18nManager`, which does not follow the interface language.
 */
export function SwipeableRow({ startAction, endAction, testID, children }: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const directionSign = useDirectionSign();
  // Positive in the reading direction.
  const offset = useSharedValue(0);
  // The panels are mounted only during a swipe, which keeps scrolling cheap.
  const [isSwiping, setIsSwiping] = useState(false);

  function playThresholdFeedback(): void {
    haptics.play('selection');
  }

  function triggerAction(releaseOffset: number): void {
    const action = releaseOffset > 0 ? startAction : endAction;
    action.onTrigger();
  }

  const panGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.value) >= TRIGGER_DISTANCE;
      const isPastThreshold = Math.abs(translationX) >= TRIGGER_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(playThresholdFeedback);
      }
      offset.value = translationX * directionSign;
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= TRIGGER_DISTANCE) {
        scheduleOnRN(triggerAction, translationX * directionSign);
      }
      offset.value = withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      });
    });

  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value * directionSign }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.container}>
        {isSwiping && <ActionPanel action={startAction} edge="start" offset={offset} />}
        {isSwiping && <ActionPanel action={endAction} edge="end" offset={offset} />}
        <Animated.View style={[{ backgroundColor: colors.background }, translationStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, width: ACTION_WIDTH },
});
