import { size } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../text/text';
import { Pressable, type ControlProps } from './pressable';

interface TextButtonProps
  extends ControlProps, Pick<TextProps, 'color' | 'weight' | 'variant' | 'align' | 'maxFontSizeMultiplier'> {
  label: string;
}

/** A button without background or side padding, for headers and links. */
export function TextButton({
  label,
  color = 'accentText',
  weight = 500,
  variant,
  align = 'center',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Pressable {...props} style={[styles.button, style]}>
      <Text variant={variant} color={color} weight={weight} align={align} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: size.touchTarget, minHeight: size.touchTarget, justifyContent: 'center' },
});
