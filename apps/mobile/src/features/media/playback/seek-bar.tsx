import { size } from '@inbox/design-tokens';
import { createWaveform } from '@inbox/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatDuration } from '../../../i18n/date-formats';
import type { VoiceTrack } from './use-voice-track';
import { BAR_PITCH, Waveform } from './waveform';

/** The width inside a bubble, so that the first frame needs no measurement. */
const INITIAL_WIDTH = 136;
const ACCESSIBILITY_STEP_SEC = 5;
/** Lower than that of swipe-to-reply, so that a drag on the waveform seeks. */
const DRAG_ACTIVATION_DISTANCE = 5;

export function SeekBar({ track, waveform }: { track: VoiceTrack; waveform: number[] | null }): ReactNode {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const { durationSec, seekTo } = track;
  const positionSec = track.positionSec ?? 0;

  const seekToTouch = ({ x }: { x: number }): void => seekTo((x / width) * durationSec);
  const tapGesture = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDragProgress(Math.max(0, x / width)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDragProgress(null));

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    seekTo(positionSec + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC));
  }

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        // On iOS, `role="slider"` does not set the trait that enables the swipe up and down gestures.
        accessibilityRole="adjustable"
        aria-label={t('playback.position')}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={[
          { name: 'increment', label: t('playback.forward') },
          { name: 'decrement', label: t('playback.rewind') },
        ]}
        onAccessibilityAction={seekByStep}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.seekBar}
      >
        <Waveform
          amplitudes={createWaveform(waveform ?? [], Math.floor(width / BAR_PITCH))}
          progress={dragProgress ?? (durationSec > 0 ? positionSec / durationSec : 0)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  seekBar: { flex: 1, height: size.touchTarget, justifyContent: 'center', overflow: 'hidden' },
});
