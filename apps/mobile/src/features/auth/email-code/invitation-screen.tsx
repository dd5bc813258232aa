import { verifyEmailCodeSchema, type SignInRequest, type VerifyEmailCodeRequest } from '@inbox/domain';
import { useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../ui/display/icon-circle';
import { AuthScreen } from '../auth-screen';
import { CodeField, EmailField } from '../credential-fields';
import { selectCurrentUser } from '../../../store/auth/auth-slice';
import { useAppSelector } from '../../../store/hooks';
import { useIsSignedIn } from '../use-is-signed-in';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';
import { DoneStep } from './done-step';
import { useAcceptInvitationMutation, useVerifyInvitationMutation } from './email-code-api';
import { NewPasswordStep } from './new-password-step';

type Step =
  | { name: 'code' }
  | { name: 'password'; workspaceName: string; verification: VerifyEmailCodeRequest }
  | { name: 'done'; workspaceName: string; credentials: SignInRequest | null };

export function InvitationScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const [step, setStep] = useState<Step>({ name: 'code' });
  const [verifyInvitation] = useVerifyInvitationMutation();
  const [acceptInvitation] = useAcceptInvitationMutation();

  async function joinWorkspace(
    workspaceName: string,
    { email, code }: VerifyEmailCodeRequest,
    password?: string,
  ): Promise<void> {
    await acceptInvitation({ email, code, password }).unwrap();
    setStep({ name: 'done', workspaceName, credentials: password === undefined ? null : { email, password } });
  }

  async function submitCode(verification: VerifyEmailCodeRequest): Promise<void> {
    const { workspaceName, requiresPassword } = await verifyInvitation(verification).unwrap();
    if (requiresPassword) {
      setStep({ name: 'password', workspaceName, verification });
    } else {
      await joinWorkspace(workspaceName, verification);
    }
  }

  if (step.name === 'code') {
    return <InvitationCodeStep onSubmit={submitCode} />;
  }

  const { workspaceName } = step;
  if (step.name === 'password') {
    return (
      <NewPasswordStep
        title={t('invitation.passwordTitle', { workspaceName })}
        description={t('invitation.passwordDescription')}
        submitLabel={t('invitation.join')}
        onSubmit={(password) => joinWorkspace(workspaceName, step.verification, password)}
        onRestart={() => setStep({ name: 'code' })}
      />
    );
  }
  return (
    <DoneStep
      title={t('invitation.doneTitle')}
      description={t('invitation.doneDescription', { workspaceName })}
      credentials={step.credentials}
    />
  );
}

function InvitationCodeStep({
  onSubmit,
}: {
  onSubmit: (verification: VerifyEmailCodeRequest) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const params = useLocalSearchParams<{ email?: string }>();
  const isSignedIn = useIsSignedIn();
  const user = useAppSelector(selectCurrentUser);
  const defaultEmail = isSignedIn ? user?.email : params.email;
  const form = useRequestForm({
    schema: verifyEmailCodeSchema,
    defaultValues: { email: defaultEmail ?? '', code: '' },
    onSubmit,
  });

  return (
    <AuthScreen
      illustration={<IconCircle icon={MailOpen} />}
      title={t('invitation.title')}
      description={t('invitation.description')}
    >
      <EmailField
        control={form.control}
        name="email"
        readOnly={isSignedIn}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <CodeField control={form.control} name="code" onSubmitEditing={form.submit} />
      <FormSubmit form={form} label={t('common:continue')} />
    </AuthScreen>
  );
}
