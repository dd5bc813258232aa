import { formatPhone, type AdminChannel } from '@inbox/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowTitle } from '../../ui/table/row-title';
import { ChannelIcon } from './channel-icon';

export function ChannelTitle({ channel, isLink }: { channel: AdminChannel; isLink?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowTitle
      icon={<ChannelIcon type={channel.type} />}
      title={channel.name}
      subtitle={getDisplayAddress(channel) ?? t(`channels.types.${channel.type}.name`)}
      path={isLink ? `/channels/${channel.id}` : undefined}
    />
  );
}

function getDisplayAddress({ type, address, settings }: AdminChannel): string | null {
  const firstOrigin = settings.allowedOrigins?.[0];
  if (firstOrigin !== undefined) {
    return new URL(firstOrigin).host;
  }
  return type === 'whatsapp' && address !== null ? formatPhone(address) : address;
}
