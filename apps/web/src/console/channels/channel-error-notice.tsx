import type { AdminChannel } from '@inbox/domain';
import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { getChannelStatus } from './channel-status';

interface ChannelErrorNoticeProps {
  channel: AdminChannel;
  onUpdateCredentials: (channel: AdminChannel) => void;
}

export function ChannelErrorNotice({ channel, onUpdateCredentials }: ChannelErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const status = getChannelStatus(channel);
  if (status !== 'unauthorized' && status !== 'restricted') {
    return null;
  }

  const action = status === 'unauthorized' && (
    <Anchor component="button" inherit c="inherit" underline="always" onClick={() => onUpdateCredentials(channel)}>
      {t('channels.updateToken')}
    </Anchor>
  );
  return (
    <Notice tone="danger" action={action}>
      {t(`channels.notices.${status}`, { name: channel.name })}
    </Notice>
  );
}
