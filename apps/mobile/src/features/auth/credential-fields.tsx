import { EMAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@inbox/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { FormTextField, type FormTextFieldProps } from '../../ui/forms/form-text-field';
import { MAX_COMPACT_FONT_SCALE, MAX_PINNED_FONT_SCALE } from '../../ui/text/text';

type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values, Values>, 'label'> & { label?: string };

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      invalidMessage={t('fields.emailInvalid')}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('fields.password')}
      invalidMessage={t('fields.passwordMissing')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          iconSize={20}
          color="textTertiary"
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  const password: string = useWatch({ control: props.control, name: props.name });
  const lengthRule = t('fields.passwordLengthRule', { minLength: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={lengthRule}
      invalidMessage={password.length < MIN_PASSWORD_LENGTH ? lengthRule : t('fields.passwordTooLong')}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.code')}
      invalidMessage={t('fields.codeInvalid', { length: EMAIL_CODE_LENGTH })}
      placeholder={'–'.repeat(EMAIL_CODE_LENGTH)}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontSize: 24, letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
