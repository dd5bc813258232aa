import type { AdminChannel } from '@inbox/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip';

const tonesByStatus = {
  inactive: 'neutral',
  unauthorized: 'danger',
  restricted: 'danger',
  waiting: 'warning',
  connected: 'success',
} as const;

export function getChannelStatus({ active, errorCode, lastInboundAt }: AdminChannel): keyof typeof tonesByStatus {
  if (!active) {
    return 'inactive';
  }
  if (errorCode !== null) {
    return errorCode === 'channel_unauthorized' ? 'unauthorized' : 'restricted';
  }
  return lastInboundAt === null ? 'waiting' : 'connected';
}

export function ChannelStatus({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const status = getChannelStatus(channel);
  return <Chip tone={tonesByStatus[status]} label={t(`channels.statuses.${status}`)} />;
}
