import type { AdminChannel } from '@inbox/domain';
import { Grid, Group, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card } from '../../ui/card';
import { QueryContent } from '../../ui/query-content';
import { RowMenu } from '../../ui/table/row-menu';
import { useList } from '../data/queries';
import { NotFoundPage } from '../layout/error-pages';
import { Page } from '../layout/page';
import { ChannelErrorNotice } from './channel-error-notice';
import { ChannelStatus } from './channel-status';
import { ChannelTitle } from './channel-title';
import { DefaultFlowSelect } from './default-flow-select';
import { ChannelSettingsForm } from './forms/channel-settings-form';
import { LastEventTime } from './last-event-time';
import { SetupGuide } from './setup-guide';
import { useChannelActions } from './use-channel-actions';

export function ChannelPage(): ReactElement {
  const { channelId } = useParams();
  const channels = useList('/admin/channels');
  const channel = channels.data?.find(({ id }) => id === channelId);
  return (
    <QueryContent query={channels}>
      {() => (channel === undefined ? <NotFoundPage /> : <ChannelDetails key={channel.id} channel={channel} />)}
    </QueryContent>
  );
}

function ChannelDetails({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const { dialog, listActions, openCredentialsDialog } = useChannelActions();
  return (
    <Page title={channel.name} parent={{ title: t('channels.title'), path: '/channels' }}>
      <ChannelErrorNotice channel={channel} onUpdateCredentials={openCredentialsDialog} />
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <SetupGuide channel={channel} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <Card mb="lg">
            <Stack gap="sm">
              <Group wrap="nowrap">
                <ChannelTitle channel={channel} />
                <RowMenu rowName={channel.name} actions={listActions(channel)} />
              </Group>
              <HealthRow label={t('common.status')}>
                <ChannelStatus channel={channel} />
              </HealthRow>
              <HealthRow label={t('channels.lastMessage')}>
                <LastEventTime timestamp={channel.lastInboundAt} />
              </HealthRow>
              <HealthRow label={t('channels.lastError')}>
                <LastEventTime timestamp={channel.lastErrorAt} />
              </HealthRow>
              <DefaultFlowSelect
                channel={channel}
                label={t('channels.botFlow')}
                description={t('flows.defaultsHint')}
              />
            </Stack>
          </Card>
          <ChannelSettingsForm channel={channel} />
        </Grid.Col>
      </Grid>
      {dialog}
    </Page>
  );
}

function HealthRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Group justify="space-between" fz="sm">
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      {children}
    </Group>
  );
}
