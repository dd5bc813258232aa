import { createTeamMemberSchema, type CreateTeamMemberRequest, type TeamMember } from '@inbox/domain';
import { Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { FormDialog } from '../../ui/dialogs/form-dialog';
import { validateWithSchema } from '../../ui/forms/form-validation';
import { SecretInput } from '../../ui/forms/secret-input';
import { showSuccessToast } from '../../ui/toasts';
import { useWorkspaceMutation } from '../data/mutations';
import { useIsMailEnabled } from '../data/queries';
import { RoleChoice } from './role-choice';

export function AddMemberDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const isMailEnabled = useIsMailEnabled();
  const [prefersInvitation, setPrefersInvitation] = useState(true);
  const isInvitation = isMailEnabled && prefersInvitation;

  function createRequest(values: CreateTeamMemberRequest): CreateTeamMemberRequest {
    return { ...values, locale, password: isInvitation ? undefined : values.password };
  }

  const form = useForm<CreateTeamMemberRequest>({
    initialValues: { displayName: '', email: '', role: 'agent', password: '' },
    validate: (values) =>
      validateWithSchema(createTeamMemberSchema, createRequest(values), { password: t('team.passwordTooLong') }),
  });
  const creation = useWorkspaceMutation(
    (api, values: CreateTeamMemberRequest) =>
      api.sendRequest<TeamMember>('/admin/users', { method: 'POST', body: createRequest(values) }),
    { onSuccess: ({ email }) => showSuccessToast(t(isInvitation ? 'team.invited' : 'team.created', { email })) },
  );

  return (
    <FormDialog
      title={t('team.add')}
      submitLabel={t(isInvitation ? 'team.sendInvitation' : 'team.createAccount')}
      form={form}
      mutation={creation}
      onClose={onClose}
    >
      <TextInput label={t('common.name')} data-autofocus autoComplete="off" {...form.getInputProps('displayName')} />
      <TextInput label={t('common.email')} type="email" dir="ltr" autoComplete="off" {...form.getInputProps('email')} />
      <RoleChoice {...form.getInputProps('role')} />
      {isMailEnabled && (
        <Switch
          label={t('team.inviteByEmail')}
          description={t('team.inviteByEmailHint')}
          checked={prefersInvitation}
          onChange={({ target }) => setPrefersInvitation(target.checked)}
        />
      )}
      {!isInvitation && (
        <SecretInput
          label={t('team.initialPassword')}
          description={t('team.initialPasswordHint')}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
      )}
    </FormDialog>
  );
}
