import { colorsByScheme, radius, size as sizes, spacing, type ColorRole } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../display/icon';
import { Spinner } from '../feedback/spinner';
import { Text, type TextProps } from '../text/text';
import { createThemedStyles } from '../theme/theme';
import { Pressable, type ControlProps } from './pressable';

type ButtonVariant = 'primary' | 'secondary' | 'soft' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  secondary: 'text',
  soft: 'accentText',
  danger: 'onAccent',
  text: 'accentText',
};

interface ButtonProps extends ControlProps, Pick<TextProps, 'maxFontSizeMultiplier'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      {...props}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading ? <Spinner color={labelColor} /> : icon && <Icon icon={icon} size={20} color={labelColor} />}
      <Text
        variant="headline"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button, borderRadius: 14 },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.field },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  soft: { backgroundColor: colors.accentSoft },
  // The dark scheme's `danger` is a text color, too light to contrast with a white label.
  danger: { backgroundColor: colorsByScheme.light.danger },
  text: { backgroundColor: 'transparent' },
}));
