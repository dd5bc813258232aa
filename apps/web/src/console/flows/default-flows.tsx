import type { AdminChannel } from '@inbox/domain';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { ChannelTitle } from '../channels/channel-title';
import { DefaultFlowSelect } from '../channels/default-flow-select';

export function DefaultFlows({ channels }: { channels: AdminChannel[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('flows.defaults')} description={t('flows.defaultsHint')}>
      {channels.map((channel) => (
        <SimpleGrid key={channel.id} cols={{ base: 1, xs: 2 }} spacing="xs">
          <ChannelTitle channel={channel} isLink />
          <DefaultFlowSelect channel={channel} aria-label={t('flows.defaultFlowOf', { name: channel.name })} />
        </SimpleGrid>
      ))}
    </SectionCard>
  );
}
