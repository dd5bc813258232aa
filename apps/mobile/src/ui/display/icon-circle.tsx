import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Circle } from './circle';
import { Icon } from './icon';

const ICON_SIZE_RATIO = 0.46;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 52 }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Circle size={size} backgroundColor={colors[background]}>
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </Circle>
  );
}
