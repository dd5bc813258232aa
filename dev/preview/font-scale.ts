import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** What `forwardRef` returns. react-native-web defines `Text` and `TextInput` with it. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Applies a phone's font size setting. react-native-web always reports `fontScale` 1 and never scales text. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  scaleComponentText(Text, fontScale);
  scaleComponentText(TextInput, fontScale);
}

function scaleComponentText(component: object, fontScale: number): void {
  if (!isForwardRefComponent(component)) {
    throw new Error(`Cannot emulate fontScale=${fontScale}: the component has no render function`);
  }
  const { render } = component;
  component.render = (props, ref) => render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
}

function isForwardRefComponent(component: object): component is ForwardRefComponent {
  return 'render' in component;
}

function getScaledStyle(
  { style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
  fontScale: number,
): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}
