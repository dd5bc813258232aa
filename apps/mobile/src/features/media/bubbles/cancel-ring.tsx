import type { ColorRole } from '@inbox/design-tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle as SvgCircle } from 'react-native-svg';
import { Circle } from '../../../ui/display/circle';
import { Icon } from '../../../ui/display/icon';
import { useTheme } from '../../../ui/theme/theme';

const STROKE_WIDTH = 3;
const TRACK_OPACITY = 0.25;

interface CancelRingProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  color?: ColorRole;
}

/** A cancel icon inside a ring that shows the progress of a transfer. */
export function CancelRing({ progress, size = 34, color = 'accentText' }: CancelRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Circle size={size}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <SvgCircle {...ring} opacity={TRACK_OPACITY} />
          <SvgCircle {...ring} strokeLinecap="round" strokeDasharray={[progress * circumference, circumference]} />
        </Svg>
      </View>
      <Icon icon={X} size={16} color={color} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at its rightmost point.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
