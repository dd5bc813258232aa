import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useToast } from '../feedback/toast';
import { createThemedStyles } from '../theme/theme';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  /** How a press shows: `opacity` suits buttons, and `highlight` suits rows. */
  feedback?: 'opacity' | 'highlight';
  /** Dims the control, and shows this text instead of calling `onPress` or `onLongPress`. */
  disabledReason?: string | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The props that a control passes through to its `Pressable`. */
export type ControlProps = Omit<PressableProps, 'children' | 'feedback'>;

export function Pressable({ feedback = 'opacity', disabledReason, style, ...props }: PressableProps): ReactNode {
  const styles = useStyles();
  const showToast = useToast();
  const isDimmed = Boolean(disabledReason) || (props.disabled === true && !props['aria-busy']);
  const explanationProps = disabledReason
    ? { accessibilityHint: disabledReason, onPress: () => showToast({ message: disabledReason }), onLongPress: null }
    : null;

  return (
    <NativePressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      {...explanationProps}
      style={({ pressed }) => [style, pressed && styles[feedback], isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceMuted },
  dimmed: { opacity: 0.4 },
}));
