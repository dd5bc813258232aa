import { updateChannelSchema, type AdminChannel, type UpdateChannelRequest } from '@inbox/domain';
import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../ui/card';
import { focusFirstInvalidField } from '../../../ui/forms/form-validation';
import { ErrorNotice } from '../../../ui/notice';
import { showSuccessToast } from '../../../ui/toasts';
import { useWorkspaceMutation } from '../../data/mutations';
import { LeaveGuard } from '../../layout/leave-guard';
import { updateChannel } from '../channel-requests';
import { SettingFields } from './channel-fields';
import { initialSettingsByType, validateChannelForm } from './channel-values';

export function ChannelSettingsForm({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const form = useForm<UpdateChannelRequest>({
    initialValues: { name: channel.name, settings: { ...initialSettingsByType[channel.type], ...channel.settings } },
    validate: (values) => validateChannelForm(updateChannelSchema, values),
  });
  const update = useWorkspaceMutation(
    // The server clears the channel's error when it receives settings, so a rename sends none.
    (api, { name, settings }: UpdateChannelRequest) =>
      updateChannel(api, channel.id, form.isDirty('settings') ? { name, settings } : { name }),
    {
      onSuccess: (_result, savedValues) => {
        form.resetDirty(savedValues);
        showSuccessToast(t('common.saved'));
      },
    },
  );

  return (
    <form noValidate onSubmit={form.onSubmit((values) => update.mutate(values), focusFirstInvalidField)}>
      <SectionCard title={t('common.settings')}>
        <TextInput label={t('channelForm.name')} {...form.getInputProps('name')} />
        <SettingFields type={channel.type} form={form} />
        <ErrorNotice error={update.error} />
        <Group justify="end">
          <Button type="submit" variant="light" loading={update.isPending}>
            {t('common.save')}
          </Button>
        </Group>
      </SectionCard>
      {form.isDirty() && <LeaveGuard message={t('navigation.unsavedChanges')} />}
    </form>
  );
}
