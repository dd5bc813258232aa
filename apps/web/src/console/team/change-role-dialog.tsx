import type { TeamMember, UpdateTeamMemberRequest } from '@inbox/domain';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/dialogs/form-dialog';
import { Notice } from '../../ui/notice';
import { useWorkspaceMutation } from '../data/mutations';
import { useConsoleSession } from '../session/console-context';
import { RoleChoice } from './role-choice';

export function ChangeRoleDialog({ member, onClose }: { member: TeamMember; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useConsoleSession();
  const form = useForm<UpdateTeamMemberRequest>({ initialValues: { role: member.role } });
  const update = useWorkspaceMutation((api, body: UpdateTeamMemberRequest) =>
    api.sendRequest(`/admin/users/${member.id}`, { method: 'PATCH', body }),
  );

  return (
    <FormDialog title={member.displayName} form={form} mutation={update} onClose={onClose}>
      <RoleChoice {...form.getInputProps('role')} />
      {member.id === user.id && form.values.role === 'agent' && (
        <Notice tone="warning">{t('team.selfDemotion')}</Notice>
      )}
    </FormDialog>
  );
}
