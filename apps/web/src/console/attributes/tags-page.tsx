import type { Tag } from '@inbox/domain';
import { TagIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../ui/dialogs/use-dialog';
import { EmptyState } from '../../ui/empty-state';
import { QueryContent } from '../../ui/query-content';
import { DataTable } from '../../ui/table/data-table';
import { EditDeleteMenu } from '../../ui/table/row-menu';
import { RowTitle } from '../../ui/table/row-title';
import { ToneIcon } from '../../ui/tone-icon';
import { useList } from '../data/queries';
import { AddButton, Page } from '../layout/page';
import { DeleteAttributeDialog } from './delete-attribute-dialog';
import { TagDialog } from './tag-dialog';

export function TagsPage(): ReactElement {
  const { t } = useTranslation();
  const tags = useList('/tags');
  const { dialog, openDialog, closeDialog } = useDialog();

  function confirmDeletion({ id, label }: Tag): void {
    const message = t('tags.deleteMessage');
    openDialog(
      <DeleteAttributeDialog path={`/admin/tags/${id}`} name={label} message={message} onClose={closeDialog} />,
    );
  }

  return (
    <Page
      title={t('tags.title')}
      description={t('tags.description')}
      action={<AddButton label={t('tags.add')} onClick={() => openDialog(<TagDialog onClose={closeDialog} />)} />}
    >
      <QueryContent
        query={tags}
        empty={<EmptyState icon={TagIcon} title={t('tags.empty')} message={t('tags.emptyMessage')} />}
      >
        {(rows) => (
          <DataTable
            rows={rows}
            columns={[
              {
                header: t('common.name'),
                renderCell: ({ label, color }) => (
                  <RowTitle icon={<ToneIcon icon={TagIcon} tone={color} />} title={label} />
                ),
              },
            ]}
            renderActions={(tag) => (
              <EditDeleteMenu
                rowName={tag.label}
                onEdit={() => openDialog(<TagDialog tag={tag} onClose={closeDialog} />)}
                onDelete={() => confirmDeletion(tag)}
              />
            )}
          />
        )}
      </QueryContent>
      {dialog}
    </Page>
  );
}
