import { spacing } from '@inbox/design-tokens';
import { MAX_CUSTOM_TEXT_LENGTH } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../ui/feedback/use-announcement';
import { TextInput, type TextInputProps } from '../../../../ui/forms/text-input';
import { Text } from '../../../../ui/text/text';
import { useHasLargeText } from '../../../../ui/text/use-has-large-text';
import { useDirection } from '../../../../ui/theme/direction';
import type { InputRowProps } from './input-row-props';

// The numeric keypad of iOS has no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TextInputRowProps extends InputRowProps, Pick<TextInputProps, 'ref' | 'onBlur'> {
  isNumeric: boolean;
  isInvalid: boolean;
}

export function TextInputRow({ label, onChange, isNumeric, isInvalid, ...inputProps }: TextInputRowProps): ReactNode {
  const { t } = useTranslation('contacts');
  const textAlign = useDirection() === 'rtl' ? 'left' : 'right';
  const isStacked = useHasLargeText();
  const invalidMessage = isNumeric
    ? t('editor.invalidNumber')
    : t('editor.tooLong', { maxLength: MAX_CUSTOM_TEXT_LENGTH });
  const error = isInvalid ? invalidMessage : undefined;
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      <View style={!isStacked && styles.row}>
        <Text color={isInvalid ? 'danger' : 'textSecondary'} style={isStacked ? styles.stackedLabel : styles.label}>
          {label}
        </Text>
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error}
          placeholder={t('editor.optional')}
          keyboardType={isNumeric ? NUMBER_KEYBOARD_TYPE : 'default'}
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={onChange}
          style={isStacked ? styles.stackedInput : [styles.input, { textAlign }]}
        />
      </View>
      {isInvalid && (
        <Text role="alert" variant="subhead" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { maxWidth: '50%', paddingVertical: spacing.sm },
  input: { flex: 1, minHeight: 48 },
  stackedLabel: { paddingTop: spacing.sm },
  stackedInput: { minHeight: 48, marginBottom: spacing.xs },
  error: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
