import { createChannelSchema, type AdminChannel, type ChannelType, type CreateChannelRequest } from '@inbox/domain';
import { Group, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { FormDialog } from '../../../ui/dialogs/form-dialog';
import { useWorkspaceMutation } from '../../data/mutations';
import { ChannelIcon } from '../channel-icon';
import { CredentialFields, SettingFields } from './channel-fields';
import { createEmptyCredentials, initialSettingsByType, validateChannelForm } from './channel-values';

export function NewChannelDialog({ type, onClose }: { type: ChannelType; onClose: () => void }): ReactElement {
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
