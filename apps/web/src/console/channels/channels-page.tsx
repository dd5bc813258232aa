import type { AdminChannel } from '@inbox/domain';
import { Plug, Settings } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useDialog } from '../../ui/dialogs/use-dialog';
import { EmptyState } from '../../ui/empty-state';
import { QueryContent } from '../../ui/query-content';
import { DataTable } from '../../ui/table/data-table';
import { RowMenu } from '../../ui/table/row-menu';
import { useList } from '../data/queries';
import { AddButton, Page } from '../layout/page';
import { ChannelErrorNotice } from './channel-error-notice';
import { ChannelStatus } from './channel-status';
import { ChannelTitle } from './channel-title';
import { ConnectChannelDialog } from './forms/connect-channel-dialog';
import { LastEventTime } from './last-event-time';
import { useChannelActions } from './use-channel-actions';

export function ChannelsPage(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const channels = useList('/admin/channels');
  const { data: flows } = useList('/flows');
  const { dialog, openDialog, closeDialog } = useDialog();
  const channelActions = useChannelActions();

  function getFlowName({ defaultFlowId }: AdminChannel): string | undefined {
    return defaultFlowId === null ? t('common.none') : flows?.find(({ id }) => id === defaultFlowId)?.name;
  }

  function renderMenu(channel: AdminChannel): ReactElement {
    const openSettings = {
      label: t('channels.openSettings'),
      icon: Settings,
      onSelect: () => void navigate(channel.id),
    };
    return <RowMenu rowName={channel.name} actions={[openSettings, ...channelActions.listActions(channel)]} />;
  }

  return (
    <Page
      title={t('channels.title')}
      description={t('channels.description')}
      action={
        <AddButton
          label={t('channels.connect')}
          onClick={() => openDialog(<ConnectChannelDialog onClose={closeDialog} />)}
        />
      }
    >
      {channels.data?.map((channel) => (
        <ChannelErrorNotice
          key={channel.id}
          channel={channel}
          onUpdateCredentials={channelActions.openCredentialsDialog}
        />
      ))}
      <QueryContent
        query={channels}
        empty={<EmptyState icon={Plug} title={t('channels.empty')} message={t('channels.emptyMessage')} />}
      >
        {(rows) => (
          <DataTable
            rows={rows}
            columns={[
              { header: t('channels.channel'), renderCell: (channel) => <ChannelTitle channel={channel} isLink /> },
              { header: t('common.status'), renderCell: (channel) => <ChannelStatus channel={channel} /> },
              {
                header: t('channels.lastMessage'),
                renderCell: ({ lastInboundAt }) => <LastEventTime timestamp={lastInboundAt} />,
              },
              { header: t('channels.botFlow'), renderCell: getFlowName },
            ]}
            renderActions={renderMenu}
          />
        )}
      </QueryContent>
      {dialog}
      {channelActions.dialog}
    </Page>
  );
}
