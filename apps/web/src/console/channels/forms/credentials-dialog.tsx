import { updateChannelSchema, type AdminChannel, type UpdateChannelRequest } from '@inbox/domain';
import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../ui/dialogs/form-dialog';
import { showFailureToast, showSuccessToast } from '../../../ui/toasts';
import { useWorkspaceMutation } from '../../data/mutations';
import { describeProviderError, testConnection, updateChannel } from '../channel-requests';
import { CredentialFields } from './channel-fields';
import { createEmptyCredentials, validateChannelForm } from './channel-values';

export function CredentialsDialog({ channel, onClose }: { channel: AdminChannel; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<UpdateChannelRequest>({
    initialValues: { credentials: createEmptyCredentials(channel.type) },
    validate: (values) => validateChannelForm(updateChannelSchema, omitEmptyCredentials(values)),
  });
  const replacement = useWorkspaceMutation(
    async (api, values: UpdateChannelRequest) => {
      await updateChannel(api, channel.id, omitEmptyCredentials(values));
      return testConnection(api, channel.id);
    },
    {
      onSuccess: ({ errorCode }) =>
        errorCode === null
          ? showSuccessToast(t('channelSetup.testPassed'))
          : showFailureToast(describeProviderError(errorCode)),
    },
  );

  return (
    <FormDialog
      title={t('channels.replaceCredentials')}
      submitLabel={t('channelForm.saveAndTest')}
      form={form}
      mutation={replacement}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('channelForm.credentialsHint', { name: channel.name })}
      </Text>
      <CredentialFields type={channel.type} form={form} />
    </FormDialog>
  );
}

function omitEmptyCredentials({ credentials = {} }: UpdateChannelRequest): UpdateChannelRequest {
  return { credentials: Object.fromEntries(Object.entries(credentials).filter(([, value]) => value.trim() !== '')) };
}
