import { signInSchema, type SignInRequest } from '@inbox/domain';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthClient } from '../../api/auth-client';
import { Card } from '../card';
import { ErrorNotice, Notice } from '../notice';
import { focusFirstInvalidField, validateWithSchema } from './form-validation';
import { SecretInput } from './secret-input';

interface SignInFormProps {
  authClient: AuthClient;
  submitLabel: string;
}

export function SignInForm({ authClient, submitLabel }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const auth = authClient.getState();
  const signIn = useMutation({
    mutationFn: (request: SignInRequest) => authClient.signIn(request),
    // Repeats the queries that failed because the previous session had ended.
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const form = useForm({
    initialValues: { email: auth.status === 'expired' ? auth.user.email : '', password: '' },
    validate: (values) => validateWithSchema(signInSchema, values),
  });

  return (
    <Card>
      <form noValidate onSubmit={form.onSubmit((values) => signIn.mutate(values), focusFirstInvalidField)}>
        <Stack>
          {auth.status === 'expired' && signIn.isIdle && <Notice tone="info">{t('signIn.sessionExpired')}</Notice>}
          <TextInput
            label={t('common.email')}
            type="email"
            dir="ltr"
            autoComplete="username"
            {...form.getInputProps('email')}
          />
          <SecretInput
            label={t('common.password')}
            autoComplete="current-password"
            data-autofocus
            {...form.getInputProps('password')}
          />
          <ErrorNotice error={signIn.error} />
          <Button type="submit" loading={signIn.isPending}>
            {submitLabel}
          </Button>
          <Text size="sm" c="dimmed" ta="center">
            {t('signIn.forgotPassword')}
          </Text>
        </Stack>
      </form>
    </Card>
  );
}
