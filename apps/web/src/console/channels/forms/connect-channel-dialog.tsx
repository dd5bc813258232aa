import {
  channelTypeSchema,
  createChannelSchema,
  type AdminChannel,
  type ChannelType,
  type CreateChannelRequest,
} from '@inbox/domain';
import { Group, Stack, Text, TextInput, UnstyledButton } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ChevronRight } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Dialog } from '../../../ui/dialogs/dialog';
import { FormDialog } from '../../../ui/dialogs/form-dialog';
import { RowTitle } from '../../../ui/table/row-title';
import { useWorkspaceMutation } from '../../data/mutations';
import layoutStyles from '../../layout/layout.module.css';
import { ChannelIcon } from '../channel-icon';
import { CredentialFields, SettingFields } from './channel-fields';
import { createEmptyCredentials, initialSettingsByType, validateChannelForm } from './channel-values';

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

function NewChannelDialog({ type, onClose }: { type: ChannelType; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const typeName = t(`channels.types.${type}.name`);
  const isMetaChannel = type === 'whatsapp' || type === 'messenger' || type === 'instagram';
  const form = useForm<CreateChannelRequest>({
    initialValues: {
      type,
      name: typeName,
      externalId: isMetaChannel ? '' : undefined,
      credentials: createEmptyCredentials(type),
      settings: initialSettingsByType[type],
    },
    validate: (values) => validateChannelForm(createChannelSchema, values),
  });
  const creation = useWorkspaceMutation(
    (api, body: CreateChannelRequest) => api.sendRequest<AdminChannel>('/admin/channels', { method: 'POST', body }),
    { onSuccess: ({ id }) => navigate(`/channels/${id}`) },
  );

  return (
    <FormDialog title={typeName} submitLabel={t('common.continue')} form={form} mutation={creation} onClose={onClose}>
      <Group wrap="nowrap" align="start" gap="sm">
        <ChannelIcon type={type} />
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {t(`channels.types.${type}.requirements`)}
        </Text>
      </Group>
      <TextInput label={t('channelForm.name')} data-autofocus {...form.getInputProps('name')} />
      {isMetaChannel && (
        <TextInput
          label={t(`channelForm.externalIds.${type}`)}
          inputMode="numeric"
          autoComplete="off"
          {...form.getInputProps('externalId')}
        />
      )}
      <CredentialFields type={type} form={form} />
      <SettingFields type={type} form={form} />
    </FormDialog>
  );
}
