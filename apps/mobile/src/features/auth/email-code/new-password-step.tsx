import { confirmPasswordResetSchema } from '@inbox/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../ui/display/icon-circle';
import { AuthScreen } from '../auth-screen';
import { NewPasswordField } from '../credential-fields';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';

const passwordFormSchema = confirmPasswordResetSchema.pick({ password: true });

interface NewPasswordStepProps {
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
  /** Offered when the code has expired since it was verified. */
  onRestart: () => void;
}

export function NewPasswordStep({
  title,
  description,
  submitLabel,
  onSubmit,
  onRestart,
}: NewPasswordStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useRequestForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });
  const restartAction = form.errorCode === 'invalid_code' ? { label: t('startAgain'), onPress: onRestart } : undefined;

  return (
    <AuthScreen illustration={<IconCircle icon={LockKeyhole} />} title={title} description={description}>
      <NewPasswordField control={form.control} name="password" autoFocus onSubmitEditing={form.submit} />
      <FormSubmit form={form} label={submitLabel} errorAction={restartAction} />
    </AuthScreen>
  );
}
