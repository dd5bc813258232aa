import { channelTypeSchema, type ChannelType } from '@inbox/domain';
import { Stack, UnstyledButton } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../ui/dialogs/dialog';
import { RowTitle } from '../../../ui/table/row-title';
import layoutStyles from '../../layout/layout.module.css';
import { ChannelIcon } from '../channel-icon';
import { NewChannelDialog } from './new-channel-dialog';

export function ConnectChannelDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<ChannelType | null>(null);
  if (selectedType !== null) {
    return <NewChannelDialog type={selectedType} onClose={onClose} />;
  }
  return (
    <Dialog title={t('channels.connect')} onClose={onClose}>
      <Stack gap={4} mx={-10}>
        {channelTypeSchema.options.map((type) => (
          <UnstyledButton key={type} className={layoutStyles.item} onClick={() => setSelectedType(type)}>
            <RowTitle
              icon={<ChannelIcon type={type} />}
              title={t(`channels.types.${type}.name`)}
              subtitle={t(`channels.types.${type}.summary`)}
            />
            <ChevronRight size={18} className="mirrored-icon" />
          </UnstyledButton>
        ))}
      </Stack>
    </Dialog>
  );
}
