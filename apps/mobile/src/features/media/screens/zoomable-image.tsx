import type { Media } from '@inbox/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../../ui/theme/theme';
import { getAspectRatio } from '../aspect-ratio';
import { clampToViewport, IDENTITY_TRANSFORM, zoomAroundPoint, type Size, type ZoomTransform } from './zoom-transform';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ZoomableImageProps {
  media: Media;
  uri: string;
  /** Called when the image is dragged up or down while it is not zoomed. */
  onDismiss: () => void;
  onError: () => void;
}

export function ZoomableImage({ media, uri, onDismiss, onError }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation('media');
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const canDismiss = useSharedValue(false);
  const aspectRatio = getAspectRatio(media);

  const animateTo = (target: ZoomTransform): void => {
    'worklet';
    const { scale, x, y } = clampToViewport(target, aspectRatio, viewport);
    transform.set(withTiming({ scale, x, y }, { duration: ANIMATION_DURATION_MS }));
  };

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      canDismiss.set(false);
      transform.set(zoomAroundPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => animateTo(transform.get()));

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => canDismiss.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationY }) => {
      if (canDismiss.get() && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        animateTo(transform.get());
      }
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomedTransform = zoomAroundPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      animateTo(transform.get().scale > 1 ? IDENTITY_TRANSFORM : zoomedTransform);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}>
      <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={t(`kinds.${media.kind}`, { ns: 'conversation' })}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
