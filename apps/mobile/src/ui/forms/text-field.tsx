import { radius, spacing } from '@inbox/design-tokens';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement';
import { IsInsideSheetContext } from '../sheets/sheet-context';
import { Text } from '../text/text';
import { createThemedStyles } from '../theme/theme';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const isInsideSheet = use(IsInsideSheetContext);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const footnote = hasError ? error : hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="subhead" weight={500} color="textSecondary">
        {label}
      </Text>
      <View style={[styles.box, isInsideSheet && styles.sheetBox]}>
        <View
          style={[StyleSheet.absoluteFill, styles.border, isFocused && styles.focused, hasError && styles.invalid]}
        />
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={footnote ?? undefined}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {footnote ? (
        <Text variant="subhead" color={hasError ? 'danger' : 'textTertiary'} role={hasError ? 'alert' : undefined}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field, backgroundColor: colors.surface },
  sheetBox: { backgroundColor: colors.background },
  // The border is an overlay so that a change of its width does not move the text.
  border: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field, pointerEvents: 'none' },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  input: { flex: 1, minHeight: 48, paddingHorizontal: 14, paddingVertical: spacing.sm },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
