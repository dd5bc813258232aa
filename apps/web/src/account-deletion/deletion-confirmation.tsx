import type { AccountDeletionPlan, DeleteAccountRequest } from '@inbox/domain';
import { Button, Select, Stack, Text, TextInput } from '@mantine/core';
import { useForm, type FormErrors } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthClient } from '../api/auth-client';
import { Card } from '../ui/card';
import { focusFirstInvalidField } from '../ui/forms/form-validation';
import { ErrorNotice, Notice } from '../ui/notice';
import { QueryContent } from '../ui/query-content';

interface DeletionConfirmationProps {
  authClient: AuthClient;
  onDeleted: () => void;
}

interface DeletionValues {
  confirmation: string;
  /** User IDs, keyed by workspace ID. */
  successors: Record<string, string>;
}

export function DeletionConfirmation({ authClient, onDeleted }: DeletionConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const plan = useQuery({
    queryKey: ['deletion-plan'],
    queryFn: () => authClient.sendRequest<AccountDeletionPlan>('/me/deletion-plan'),
  });
  const workspaces = plan.data?.workspaces ?? [];
  const closingWorkspaces = workspaces.filter(({ outcome }) => outcome === 'close');
  const successorWorkspaces = workspaces.filter(({ outcome }) => outcome === 'successor_required');

  const deletion = useMutation({
    mutationFn: (body: DeleteAccountRequest) => authClient.sendRequest('/me', { method: 'DELETE', body }),
    onSuccess: onDeleted,
    // The team may have changed since the plan was loaded.
    onError: () => plan.refetch(),
  });
  const form = useForm<DeletionValues>({
    initialValues: { confirmation: '', successors: {} },
    validate: validateValues,
  });

  function validateValues({ confirmation, successors }: DeletionValues): FormErrors {
    const errors: FormErrors = {};
    for (const { id } of successorWorkspaces.filter((workspace) => !successors[workspace.id])) {
      errors[`successors.${id}`] = t('validation.required');
    }
    if (!['DELETE', t('deletion.confirmationWord')].includes(confirmation.trim().toUpperCase())) {
      errors.confirmation = t('deletion.confirmationMismatch');
    }
    return errors;
  }

  function deleteAccount(values: DeletionValues): void {
    const successors = Object.entries(values.successors).map(([workspaceId, userId]) => ({ workspaceId, userId }));
    deletion.mutate({ successors });
  }

  return (
    <QueryContent query={plan}>
      {() => (
        <Card>
          <form noValidate onSubmit={form.onSubmit(deleteAccount, focusFirstInvalidField)}>
            <Stack>
              <Text>{t('deletion.consequences')}</Text>
              {closingWorkspaces.map(({ id, name }) => (
                <Notice key={id} tone="warning">
                  {t('deletion.closesWorkspace', { name })}
                </Notice>
              ))}
              {successorWorkspaces.map(({ id, name, successorCandidates }) => (
                <Select
                  key={id}
                  label={t('deletion.successor', { name })}
                  description={t('deletion.successorHint')}
                  placeholder={t('common.choose')}
                  data={successorCandidates.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
                  {...form.getInputProps(`successors.${id}`)}
                />
              ))}
              <TextInput
                label={t('deletion.confirmationLabel')}
                autoComplete="off"
                {...form.getInputProps('confirmation')}
              />
              <ErrorNotice error={deletion.error} />
              <Stack gap="xs">
                <Button type="submit" color="red" loading={deletion.isPending}>
                  {t('deletion.action')}
                </Button>
                <Button variant="default" onClick={() => void authClient.signOut()}>
                  {t('deletion.keepAccount')}
                </Button>
              </Stack>
            </Stack>
          </form>
        </Card>
      )}
    </QueryContent>
  );
}
