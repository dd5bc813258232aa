import { channelCapabilities } from '@inbox/domain';
import { Button } from '@mantine/core';
import { LayoutTemplate } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../ui/empty-state';
import { QueryContent } from '../../ui/query-content';
import { useWorkspaceQuery } from '../data/queries';
import { Page } from '../layout/page';
import { ChannelTemplates } from './channel-templates';

export function TemplatesPage(): ReactElement {
  const { t } = useTranslation();
  const templateChannels = useWorkspaceQuery('template-channels', async (api) => {
    const channels = await api.fetchList('/admin/channels');
    return channels.filter(({ type }) => channelCapabilities[type].supportsTemplates);
  });
  const emptyState = (
    <EmptyState
      icon={LayoutTemplate}
      title={t('templates.noChannel')}
      message={t('templates.noChannelMessage')}
      action={
        <Button component={Link} to="/channels">
          {t('templates.openChannels')}
        </Button>
      }
    />
  );

  return (
    <Page title={t('templates.title')} description={t('templates.description')}>
      <QueryContent query={templateChannels} empty={emptyState}>
        {(channels) => channels.map((channel) => <ChannelTemplates key={channel.id} channel={channel} />)}
      </QueryContent>
    </Page>
  );
}
