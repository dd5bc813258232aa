import { isolateText, type CustomField } from '@inbox/domain';
import { Calendar, Hash, List, TextCursorInput, ToggleRight, Type } from 'lucide-react';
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
import { CustomFieldDialog } from './custom-field-dialog';
import { DeleteAttributeDialog } from './delete-attribute-dialog';

const iconsByType = { text: Type, number: Hash, date: Calendar, boolean: ToggleRight, select: List };

export function CustomFieldsPage(): ReactElement {
  const { t } = useTranslation();
  const customFields = useList('/custom-fields');
  const { dialog, openDialog, closeDialog } = useDialog();

  function openEditor(field?: CustomField): void {
    openDialog(<CustomFieldDialog field={field} onClose={closeDialog} />);
  }

  function confirmDeletion({ id, label }: CustomField): void {
    const path = `/admin/custom-fields/${id}`;
    const message = t('customFields.deleteMessage');
    openDialog(<DeleteAttributeDialog path={path} name={label} message={message} onClose={closeDialog} />);
  }

  return (
    <Page
      title={t('customFields.title')}
      description={t('customFields.description')}
      action={<AddButton label={t('customFields.add')} onClick={() => openEditor()} />}
    >
      <QueryContent
        query={customFields}
        empty={
          <EmptyState icon={TextCursorInput} title={t('customFields.empty')} message={t('customFields.emptyMessage')} />
        }
      >
        {(rows) => (
          <DataTable
            rows={rows}
            columns={[
              {
                header: t('common.name'),
                renderCell: ({ label, type, options }) => (
                  <RowTitle
                    icon={<ToneIcon icon={iconsByType[type]} tone="info" />}
                    title={label}
                    subtitle={options?.map(isolateText).join(' · ')}
                  />
                ),
              },
              { header: t('customFields.type'), renderCell: ({ type }) => t(`customFields.types.${type}`) },
              { header: t('customFields.key'), renderCell: ({ key }) => <code>{key}</code> },
            ]}
            renderActions={(field) => (
              <EditDeleteMenu
                rowName={field.label}
                onEdit={() => openEditor(field)}
                onDelete={() => confirmDeletion(field)}
              />
            )}
          />
        )}
      </QueryContent>
      {dialog}
    </Page>
  );
}
