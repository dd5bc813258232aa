import { spacing } from '@inbox/design-tokens';
import { requestPasswordResetSchema, verifyEmailCodeSchema, type VerifyEmailCodeRequest } from '@inbox/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n/i18n';
import { TextButton } from '../../../ui/controls/text-button';
import { IconCircle } from '../../../ui/display/icon-circle';
import { useToast } from '../../../ui/feedback/toast';
import { useErrorToast } from '../../requests/use-error-toast';
import { AuthScreen } from '../auth-screen';
import { CodeField, EmailField } from '../credential-fields';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';
import { useRequestPasswordResetMutation, useVerifyResetCodeMutation } from './email-code-api';

interface ResetEmailStepProps {
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function ResetEmailStep({ defaultEmail, onSent }: ResetEmailStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const locale = useLanguage();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useRequestForm({
    schema: requestPasswordResetSchema,
    defaultValues: { email: defaultEmail, locale },
    async onSubmit(request) {
      await requestPasswordReset(request).unwrap();
      onSent(request.email);
    },
  });

  return (
    <AuthScreen
      illustration={<IconCircle icon={KeyRound} />}
      title={t('reset.emailTitle')}
      description={t('reset.emailDescription')}
    >
      <EmailField control={form.control} name="email" autoFocus enterKeyHint="send" onSubmitEditing={form.submit} />
      <FormSubmit form={form} label={t('reset.sendCode')} />
    </AuthScreen>
  );
}

interface ResetCodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onVerified: (verification: VerifyEmailCodeRequest) => void;
}

export function ResetCodeStep({ email, onChangeEmail, onVerified }: ResetCodeStepProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const locale = useLanguage();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [requestPasswordReset, { isLoading: isResending }] = useRequestPasswordResetMutation();
  const [verifyResetCode] = useVerifyResetCodeMutation();
  const form = useRequestForm({
    schema: verifyEmailCodeSchema,
    defaultValues: { email, code: '' },
    async onSubmit(verification) {
      await verifyResetCode(verification).unwrap();
      onVerified(verification);
    },
  });

  function resendCode(): void {
    requestPasswordReset({ email, locale })
      .unwrap()
      .then(() => showToast({ message: t('reset.codeResent') }), showErrorToast);
  }

  return (
    <AuthScreen
      illustration={<IconCircle icon={MailOpen} />}
      title={t('reset.codeTitle')}
      description={t('reset.codeDescription', { email })}
    >
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
      <FormSubmit form={form} label={t('common:continue')} />
      <View style={styles.links}>
        <TextButton variant="subhead" label={t('reset.resendCode')} disabled={isResending} onPress={resendCode} />
        <TextButton variant="subhead" label={t('reset.changeEmail')} onPress={onChangeEmail} />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
