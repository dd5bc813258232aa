import { isolateText, type SavedReply } from '@inbox/domain';
import { Text } from '@mantine/core';
import { Zap } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../ui/dialogs/use-dialog';
import { EmptyState } from '../../ui/empty-state';
import { QueryContent } from '../../ui/query-content';
import { DataTable } from '../../ui/table/data-table';
import { EditDeleteMenu } from '../../ui/table/row-menu';
import { VariableText } from '../../ui/variable-text';
import { DeleteDialog } from '../data/delete-dialog';
import { useList } from '../data/queries';
import { AddButton, Page } from '../layout/page';
import { SavedReplyDialog } from './saved-reply-dialog';

export function SavedRepliesPage(): ReactElement {
  const { t } = useTranslation();
  const savedReplies = useList('/saved-replies');
  const { dialog, openDialog, closeDialog } = useDialog();

  function openEditor(savedReply?: SavedReply): void {
    openDialog(<SavedReplyDialog savedReply={savedReply} onClose={closeDialog} />);
  }

  function confirmDeletion({ id, shortcut }: SavedReply): void {
    openDialog(
      <DeleteDialog
        path={`/admin/saved-replies/${id}`}
        title={t('common.deleteTitle', { name: `/${shortcut}` })}
        message={t('savedReplies.deleteMessage')}
        onClose={closeDialog}
      />,
    );
  }

  return (
    <Page
      title={t('savedReplies.title')}
      description={t('savedReplies.description')}
      action={<AddButton label={t('savedReplies.add')} onClick={() => openEditor()} />}
    >
      <QueryContent
        query={savedReplies}
        empty={<EmptyState icon={Zap} title={t('savedReplies.empty')} message={t('savedReplies.emptyMessage')} />}
      >
        {(rows) => (
          <DataTable
            rows={rows}
            columns={[
              {
                header: t('savedReplies.shortcut'),
                renderCell: ({ shortcut }) => (
                  <Text c="var(--accentText)" fw={500} miw={110}>
                    {isolateText(`/${shortcut}`)}
                  </Text>
                ),
              },
              {
                header: t('savedReplies.body'),
                renderCell: ({ body }) => <ReplyBody body={body} />,
              },
            ]}
            renderActions={(savedReply) => (
              <EditDeleteMenu
                rowName={savedReply.shortcut}
                onEdit={() => openEditor(savedReply)}
                onDelete={() => confirmDeletion(savedReply)}
              />
            )}
          />
        )}
      </QueryContent>
      {dialog}
    </Page>
  );
}

function ReplyBody({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const labelsByName = new Map([
    ['contact.firstName', t('savedReplies.variables.contact')],
    ['agent.firstName', t('savedReplies.variables.agent')],
  ]);
  return (
    <Text component="div" size="sm" w="fit-content" py={3} lineClamp={3}>
      <VariableText text={body} labelsByName={labelsByName} />
    </Text>
  );
}
