import { size as sizes, type ColorRole } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Circle } from '../display/circle';
import { Icon } from '../display/icon';
import { createThemedStyles } from '../theme/theme';
import { Pressable, type ControlProps } from './pressable';

const CIRCLE_SIZE = 40;

interface IconButtonProps extends ControlProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'muted' | 'accent';
  color?: ColorRole;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  iconSize,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} {...props} style={[styles.button, style]}>
      <Circle size={CIRCLE_SIZE} style={styles[variant]}>
        <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
      </Circle>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  plain: { backgroundColor: 'transparent' },
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent },
}));
