import { textStyles, type ColorRole, type TextVariant } from '@inbox/design-tokens';
import { isolateNumberGroups } from '@inbox/domain';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useDevice } from '../../device/device';
import { useDirection } from '../theme/direction';
import { useTheme } from '../theme/theme';
import { detectScript, getFontFamily, type FontWeight } from './fonts';
import { detectContentDirection, extractText, getDirectionMark } from './text-content';

export const MAX_FONT_SCALE = 2;
/** For text that does not scroll with the content, such as a filter chip, and for an address, which wraps badly. */
export const MAX_PINNED_FONT_SCALE = 1.5;
/** For a screen's title, and for text in a container that cannot grow much, such as a badge or the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
/** How far the dots of a final yeh extend below the line box, as a ratio of the font size. */
const ARABIC_DESCENDER_OVERFLOW_RATIO = 0.2;

interface TextSpanProps extends NativeTextProps {
  color?: ColorRole;
  weight?: FontWeight;
}

export interface TextProps extends TextSpanProps {
  variant?: TextVariant;
  /** `start` and `end` are edges of the interface. `content` is the edge at which the text's own script starts. */
  align?: 'start' | 'end' | 'center' | 'content';
  /** The text that selects the font and direction, when `children` render it indirectly. */
  content?: string;
}

/** Takes its font and reading direction from its content, not from the interface language. */
export function Text({
  variant = 'body',
  color = 'text',
  weight = textStyles[variant].weight,
  align = 'start',
  children,
  content = extractText(children),
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { getTextAlign } = useDevice().layoutDirection;
  const interfaceDirection = useDirection();

  const script = detectScript(content);
  const contentDirection = detectContentDirection(content);
  const isEndAligned = align === 'end' || (align === 'content' && contentDirection !== interfaceDirection);
  const edge = isEndAligned ? 'end' : 'start';
  const { size, lineHeight, lineHeightArabic } = textStyles[variant];
  const maxFontScale = variant === 'display' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;

  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: getFontFamily(script, weight),
    fontSize: size,
    lineHeight: script === 'arabic' ? lineHeightArabic : lineHeight,
    textAlign: align === 'center' ? 'center' : getTextAlign(edge, interfaceDirection),
    writingDirection: contentDirection,
    ...(script === 'arabic' && getDescenderStyle(size, style)),
  };

  return (
    <NativeText maxFontSizeMultiplier={maxFontScale} {...props} style={[textStyle, style]}>
      {getDirectionMark(content, contentDirection)}
      {script === 'arabic' ? Children.map(children, isolateNumbersInChild) : children}
    </NativeText>
  );
}

/** Text is clipped to its bounds. This extends the bounds without changing the layout, unless `style` has padding. */
function getDescenderStyle(fontSize: number, style: TextProps['style']): TextStyle {
  const { padding, paddingVertical, paddingBottom } = StyleSheet.flatten([style]);
  if (padding || paddingVertical || paddingBottom) {
    return {};
  }
  const overflowHeight = Math.ceil(fontSize * ARABIC_DESCENDER_OVERFLOW_RATIO);
  return { paddingBottom: overflowHeight, marginBottom: -overflowHeight };
}

function isolateNumbersInChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? isolateNumberGroups(child) : child;
}

/** A run inside a `Text`. It inherits every style that it does not set. */
export function TextSpan({ color, weight, style, ...props }: TextSpanProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = color && { color: colors[color] };
  const fontStyle = weight && { fontFamily: getFontFamily(detectScript(extractText(props.children)), weight) };
  return <NativeText {...props} style={[colorStyle, fontStyle, style]} />;
}
