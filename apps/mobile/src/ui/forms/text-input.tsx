import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { textStyles } from '@inbox/design-tokens';
import { detectTextDirection } from '@inbox/domain';
import { use, useDeferredValue, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextStyle,
} from 'react-native';
import { IsInsideSheetContext } from '../sheets/sheet-context';
import { detectScript, getFontFamily } from '../text/fonts';
import { MAX_FONT_SCALE } from '../text/text';
import { useDirection } from '../theme/direction';
import { useTheme } from '../theme/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// The library declares its ref with the gesture handler's wrapper type, but forwards the React Native instance.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** An input without decoration that takes its font and direction from its value. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { scheme, colors } = useTheme();
  const interfaceDirection = useDirection();
  // A sheet moves above the keyboard only for the library's own input.
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;

  const { value = '', placeholder = '', multiline } = props;
  const isMeasurementStale = useDeferredValue(value) !== value;
  const wordDirection = detectTextDirection(value);
  // A value without words, such as a phone number or an email address, reads from left to right.
  const contentDirection = value === '' ? interfaceDirection : (wordDirection ?? 'ltr');
  const alignmentDirection = multiline && wordDirection ? wordDirection : interfaceDirection;
  const textStyle: TextStyle = {
    color: colors.text,
    fontFamily: getFontFamily(detectScript(value || placeholder), textStyles.body.weight),
    fontSize: textStyles.body.size,
    // Unlike in a Text, `left` and `right` are physical sides in an input.
    textAlign: alignmentDirection === 'rtl' ? 'right' : 'left',
    writingDirection: contentDirection,
  };

  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, textStyle, style, multiline && isMeasurementStale && styles.staleMeasurement]}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives an input a default padding.
  input: { padding: 0 },
  // When code sets `value`, iOS measures the previous text. Removing this style on the next render measures the new one.
  staleMeasurement: { minWidth: 1 },
});
