import type { SignInRequest, VerifyEmailCodeRequest } from '@inbox/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoneStep } from './done-step';
import { useConfirmPasswordResetMutation } from './email-code-api';
import { NewPasswordStep } from './new-password-step';
import { ResetCodeStep, ResetEmailStep } from './password-reset-steps';

type Step =
  | { name: 'email' | 'code'; email: string }
  | { name: 'password'; verification: VerifyEmailCodeRequest }
  | { name: 'done'; credentials: SignInRequest };

export function PasswordResetScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const params = useLocalSearchParams<{ email?: string }>();
  const [step, setStep] = useState<Step>({ name: 'email', email: params.email ?? '' });
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();

  async function resetPassword({ email, code }: VerifyEmailCodeRequest, password: string): Promise<void> {
    await confirmPasswordReset({ email, code, password }).unwrap();
    setStep({ name: 'done', credentials: { email, password } });
  }

  switch (step.name) {
    case 'email':
      return <ResetEmailStep defaultEmail={step.email} onSent={(email) => setStep({ name: 'code', email })} />;
    case 'code':
      return (
        <ResetCodeStep
          email={step.email}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
          onVerified={(verification) => setStep({ name: 'password', verification })}
        />
      );
    case 'password':
      return (
        <NewPasswordStep
          title={t('reset.passwordTitle')}
          description={t('reset.passwordDescription')}
          submitLabel={t('reset.savePassword')}
          onSubmit={(password) => resetPassword(step.verification, password)}
          onRestart={() => setStep({ name: 'email', email: step.verification.email })}
        />
      );
    case 'done':
      return (
        <DoneStep
          title={t('reset.doneTitle')}
          description={t('reset.doneDescription')}
          credentials={step.credentials}
        />
      );
  }
}
