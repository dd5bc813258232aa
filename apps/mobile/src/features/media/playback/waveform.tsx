import { MAX_WAVEFORM_AMPLITUDE } from '@inbox/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/theme';

const HEIGHT = 26;
const BAR_WIDTH = 3;
/** The distance between the centers of two bars. */
export const BAR_PITCH = 5;
const UNPLAYED_OPACITY = 0.45;

interface WaveformProps {
  amplitudes: number[];
  /** The highlighted part, from 0 to 1. */
  progress: number;
}

export function Waveform({ amplitudes, progress }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const barPaths = amplitudes.map(createBarPath);
  const playedBarCount = Math.round(progress * amplitudes.length);

  return (
    <Svg width={amplitudes.length * BAR_PITCH} height={HEIGHT} strokeWidth={BAR_WIDTH} strokeLinecap="round">
      <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors.accentText} />
      <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors.textTertiary} opacity={UNPLAYED_OPACITY} />
    </Svg>
  );
}

/** The round caps add `BAR_WIDTH` to the length, so silence is drawn as a dot. */
function createBarPath(amplitude: number, index: number): string {
  const length = Math.max(1, (amplitude / MAX_WAVEFORM_AMPLITUDE) * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
}
