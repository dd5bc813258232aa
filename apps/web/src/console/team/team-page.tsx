import type { TeamMember } from '@inbox/domain';
import { MailPlus, ShieldCheck, UserMinus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Chip } from '../../ui/chip';
import { useDialog } from '../../ui/dialogs/use-dialog';
import { Notice } from '../../ui/notice';
import { PersonAvatar } from '../../ui/person-avatar';
import { QueryContent } from '../../ui/query-content';
import { DataTable } from '../../ui/table/data-table';
import { RowMenu, type RowAction } from '../../ui/table/row-menu';
import { RowTitle } from '../../ui/table/row-title';
import { showErrorToast, showSuccessToast } from '../../ui/toasts';
import { DeleteDialog } from '../data/delete-dialog';
import { useWorkspaceMutation } from '../data/mutations';
import { useList, useIsMailEnabled } from '../data/queries';
import { AddButton, Page } from '../layout/page';
import { AddMemberDialog } from './add-member-dialog';
import { ChangeRoleDialog } from './change-role-dialog';

const collectionPathsByStatus = { active: '/admin/users', invited: '/admin/invitations' };

export function TeamPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLanguage();
  const members = useList('/admin/users');
  const isMailEnabled = useIsMailEnabled();
  const { dialog, openDialog, closeDialog } = useDialog();
  const resendInvitation = useWorkspaceMutation(
    (api, { email, displayName, role }: TeamMember) =>
      api.sendRequest('/admin/users', { method: 'POST', body: { email, displayName, role, locale } }),
    { onSuccess: (_result, { email }) => showSuccessToast(t('team.invited', { email })), onError: showErrorToast },
  );

  function listActions(member: TeamMember): RowAction[] {
    const { id, status, displayName: name } = member;
    const changeRole = {
      label: t('team.changeRole'),
      icon: ShieldCheck,
      onSelect: () => openDialog(<ChangeRoleDialog member={member} onClose={closeDialog} />),
    };
    const resend = { label: t('team.resend'), icon: MailPlus, onSelect: () => resendInvitation.mutate(member) };
    const remove = {
      label: t(`team.removal.${status}.action`),
      icon: UserMinus,
      isDestructive: true,
      onSelect: () =>
        openDialog(
          <DeleteDialog
            path={`${collectionPathsByStatus[status]}/${id}`}
            title={t(`team.removal.${status}.title`, { name })}
            message={t(`team.removal.${status}.message`)}
            confirmLabel={t(`team.removal.${status}.action`)}
            onClose={closeDialog}
          />,
        ),
    };
    return [status === 'active' ? changeRole : resend, remove];
  }

  return (
    <Page
      title={t('team.title')}
      description={t('team.description')}
      action={<AddButton label={t('team.add')} onClick={() => openDialog(<AddMemberDialog onClose={closeDialog} />)} />}
    >
      {!isMailEnabled && <Notice tone="warning">{t('team.mailDisabled')}</Notice>}
      <QueryContent query={members}>
        {(rows) => (
          <DataTable
            rows={rows}
            columns={[
              {
                header: t('common.name'),
                renderCell: ({ id, displayName, email }) => (
                  <RowTitle icon={<PersonAvatar id={id} name={displayName} />} title={displayName} subtitle={email} />
                ),
              },
              { header: t('team.role'), renderCell: ({ role }) => t(`team.roles.${role}`) },
              {
                header: t('common.status'),
                renderCell: ({ status }) => (
                  <Chip tone={status === 'active' ? 'success' : 'warning'} label={t(`team.statuses.${status}`)} />
                ),
              },
            ]}
            renderActions={(member) => <RowMenu rowName={member.displayName} actions={listActions(member)} />}
          />
        )}
      </QueryContent>
      {dialog}
    </Page>
  );
}
