import { colorsByScheme, radius, size, spacing } from '@inbox/design-tokens';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Circle } from '../../../ui/display/circle';
import { Icon } from '../../../ui/display/icon';
import { useDirectionSign } from '../../../ui/theme/direction';
import { createThemedStyles } from '../../../ui/theme/theme';

const CANCEL_DISTANCE = 90;
const LOCK_DISTANCE = 80;
/** The button follows this fraction of the drag, so that it never covers the timer. */
const DRAG_FOLLOW_RATIO = 0.2;
const HELD_SCALE = 1.55;
/** Moves the enlarged button away from the screen's corner. */
const HELD_INSET = 14;
const TIMING = { duration: 150 };

/** What releasing the button does at the current position of the touch. */
export type DragZone = 'send' | 'cancel' | 'lock';

interface RecordButtonProps {
  isHeld: boolean;
  isCancelling: boolean;
  isCovered: boolean;
  onPressIn: () => void;
  onZoneChange: (zone: DragZone) => void;
  onRelease: (zone: DragZone) => void;
  /** The system ended the touch, for example for an incoming call. */
  onTouchCancel: () => void;
  onAccessibilityActivate: () => void;
}

export function RecordButton({
  isHeld,
  isCancelling,
  isCovered,
  onPressIn,
  onZoneChange,
  onRelease,
  onTouchCancel,
  onAccessibilityActivate,
}: RecordButtonProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const cancelDirectionSign = -useDirectionSign();
  const dragZone = useSharedValue<DragZone>('send');
  const dragOffset = useSharedValue({ inward: 0, upward: 0 });
  const pressProgress = useSharedValue(0);

  const holdGesture = Gesture.Pan()
    .withTestId('record-gesture')
    .minDistance(0)
    .onBegin(() => {
      dragZone.set('send');
      dragOffset.set({ inward: 0, upward: 0 });
      pressProgress.set(withTiming(1, TIMING));
      scheduleOnRN(onPressIn);
    })
    .onUpdate(({ translationX, translationY }) => {
      const inward = Math.min(Math.max(translationX * cancelDirectionSign, 0), CANCEL_DISTANCE);
      const upward = Math.min(Math.max(-translationY, 0), LOCK_DISTANCE);
      dragOffset.set({ inward, upward });
      const zone = getDragZone(inward, upward);
      if (zone !== dragZone.get()) {
        dragZone.set(zone);
        scheduleOnRN(onZoneChange, zone);
      }
    })
    .onFinalize(({ state, translationX, translationY }) => {
      pressProgress.set(withTiming(0, TIMING));
      if (state === State.CANCELLED) {
        scheduleOnRN(onTouchCancel);
      } else {
        scheduleOnRN(onRelease, getDragZone(translationX * cancelDirectionSign, -translationY));
      }
    });

  const animatedStyle = useAnimatedStyle(() => {
    const progress = isCovered ? 0 : pressProgress.get();
    const { inward, upward } = dragOffset.get();
    return {
      transform: [
        { translateX: progress * (HELD_INSET + inward * DRAG_FOLLOW_RATIO) * cancelDirectionSign },
        { translateY: -progress * (HELD_INSET + upward * DRAG_FOLLOW_RATIO) },
        { scale: 1 + progress * (HELD_SCALE - 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label={t('recorder.record')}
        aria-hidden={isCovered}
        accessibilityActions={[{ name: 'activate', label: t('recorder.record') }]}
        onAccessibilityAction={onAccessibilityActivate}
        onAccessibilityTap={onAccessibilityActivate}
      >
        {isHeld && !isCancelling && (
          <View style={styles.lockHint}>
            <Icon icon={Lock} size={18} color="textSecondary" />
            <Icon icon={ChevronUp} size={18} color="textTertiary" />
          </View>
        )}
        <Animated.View style={[styles.button, animatedStyle]}>
          {isHeld && <Circle size={50} style={[styles.ring, isCancelling && styles.cancellingRing]} />}
          <Circle size={40} style={isCancelling ? styles.cancellingCircle : styles.circle}>
            <Icon icon={isCancelling ? Trash : Mic} size={20} color="onAccent" />
          </Circle>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function getDragZone(inwardDistance: number, upwardDistance: number): DragZone {
  'worklet';
  if (inwardDistance >= CANCEL_DISTANCE) {
    return 'cancel';
  }
  return upwardDistance >= LOCK_DISTANCE ? 'lock' : 'send';
}

const useStyles = createThemedStyles((colors) => ({
  // The icon is replaced during a drag, so it must not be the view that received the touch.
  button: {
    pointerEvents: 'none',
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: colors.accent },
  cancellingCircle: { backgroundColor: colorsByScheme.light.danger },
  ring: { position: 'absolute', backgroundColor: colors.accentSoft },
  cancellingRing: { backgroundColor: colors.dangerSoft },
  lockHint: {
    position: 'absolute',
    bottom: 92,
    end: HELD_INSET + spacing.xxs,
    width: 40,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
