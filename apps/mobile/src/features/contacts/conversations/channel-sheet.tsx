import { formatPhone, isolateText } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelIcon } from '../../../ui/display/channel-icon';
import { Chip } from '../../../ui/display/chip';
import { ActionRow } from '../../../ui/sheets/action-row';
import { Sheet, type SheetVisibilityProps } from '../../../ui/sheets/sheet';
import type { ChannelOption } from './use-channel-options';

export function ChannelSheet({
  isOpen,
  options,
  onClose,
}: SheetVisibilityProps & { options: ChannelOption[] }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);

  function renderOption({ channel, isNew, openConversation }: ChannelOption): ReactNode {
    return (
      <ActionRow
        key={channel.id}
        label={channel.name}
        description={
          channel.type === 'whatsapp' && channel.address !== null
            ? isolateText(formatPhone(channel.address))
            : t(`common:channelTypes.${channel.type}`)
        }
        leading={<ChannelIcon type={channel.type} shape="square" />}
        trailing={isNew && <Chip tone="accent" label={t('conversations.new')} />}
        onPress={() => {
          onClose();
          openConversation();
        }}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('conversations.chooseChannel')}>
      {options.map(renderOption)}
    </Sheet>
  );
}
