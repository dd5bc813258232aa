import { isolateText, type Flow } from '@inbox/domain';
import { Group } from '@mantine/core';
import { Workflow } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { formatRelativeTime } from '../../i18n/formats';
import { useLanguage } from '../../i18n/i18n';
import { Chip } from '../../ui/chip';
import { useDialog } from '../../ui/dialogs/use-dialog';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { DataTable } from '../../ui/table/data-table';
import { EditDeleteMenu } from '../../ui/table/row-menu';
import { RowTitle } from '../../ui/table/row-title';
import { ToneIcon } from '../../ui/tone-icon';
import { DeleteDialog } from '../data/delete-dialog';
import { useList } from '../data/queries';
import { AddButton, Page } from '../layout/page';
import { DefaultFlows } from './default-flows';

export function FlowsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const flows = useList('/flows');
  const { data: channels = [] } = useList('/admin/channels');
  const { dialog, openDialog, closeDialog } = useDialog();

  function confirmDeletion({ id, name }: Flow): void {
    const affectedChannels = channels.filter(({ defaultFlowId }) => defaultFlowId === id);
    const channelNames = affectedChannels.map((channel) => isolateText(channel.name));
    openDialog(
      <DeleteDialog
        path={`/admin/flows/${id}`}
        title={t('common.deleteTitle', { name })}
        message={t('flows.deleteMessage')}
        onClose={closeDialog}
      >
        {channelNames.length > 0 && <Notice tone="warning">{t('usage.channels', { channelNames })}</Notice>}
      </DeleteDialog>,
    );
  }

  return (
    <Page
      title={t('flows.title')}
      description={t('flows.description')}
      action={<AddButton label={t('flows.add')} onClick={() => void navigate('new')} />}
    >
      <QueryContent
        query={flows}
        empty={<EmptyState icon={Workflow} tone="bot" title={t('flows.empty')} message={t('flows.emptyMessage')} />}
      >
        {(rows) => (
          <>
            <DataTable
              rows={rows}
              columns={[
                {
                  header: t('common.name'),
                  renderCell: ({ id, name }) => (
                    <RowTitle icon={<ToneIcon icon={Workflow} tone="bot" />} title={name} path={id} />
                  ),
                },
                { header: t('flows.keywords'), renderCell: ({ keywords }) => <Keywords keywords={keywords} /> },
                { header: t('flows.steps'), renderCell: ({ steps }) => steps.length },
                { header: t('flows.updated'), renderCell: ({ updatedAt }) => formatRelativeTime(updatedAt, language) },
              ]}
              renderActions={(flow) => (
                <EditDeleteMenu
                  rowName={flow.name}
                  onEdit={() => void navigate(flow.id)}
                  onDelete={() => confirmDeletion(flow)}
                />
              )}
            />
            {channels.length > 0 && <DefaultFlows channels={channels} />}
          </>
        )}
      </QueryContent>
      {dialog}
    </Page>
  );
}

function Keywords({ keywords }: { keywords: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap={4}>
      {keywords.length === 0 && t('common.none')}
      {keywords.map((keyword) => (
        <Chip key={keyword} tone="neutral" label={keyword} />
      ))}
    </Group>
  );
}
