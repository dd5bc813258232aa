import { spacing } from '@inbox/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration } from '../../../i18n/date-formats';
import { Circle } from '../../../ui/display/circle';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { BAR_PITCH, Waveform } from '../playback/waveform';
import type { RecordingProgress } from './recording-session';

/** The live timer, and a waveform of the most recent samples. */
export function RecordingMeter({ progress }: { progress: RecordingProgress | null }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [barCount, setBarCount] = useState(0);
  const recentAmplitudes = Array.from(
    { length: barCount },
    (_, index) => progress?.amplitudes.at(index - barCount) ?? 0,
  );

  return (
    <View accessible role="timer" aria-label={t('recorder.recording')} style={styles.meter}>
      <Circle size={10} style={styles.indicator} />
      <Text variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.timer}>
        {formatDuration(progress?.durationSec ?? 0)}
      </Text>
      <View
        onLayout={({ nativeEvent }) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}
        style={styles.waveform}
      >
        <Waveform amplitudes={recentAmplitudes} progress={1} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: { backgroundColor: colors.danger },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1, overflow: 'hidden' },
}));
