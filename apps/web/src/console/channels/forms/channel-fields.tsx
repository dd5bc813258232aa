import { requiredCredentialsByChannelType, type ChannelType } from '@inbox/domain';
import { Select, Switch, TagsInput, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SecretInput } from '../../../ui/forms/secret-input';
import { addDefaultScheme, initialSettingsByType } from './channel-values';

const INSTAGRAM_LOGINS = ['facebook', 'instagram'] as const;

interface ChannelFieldsProps {
  type: ChannelType;
  form: {
    getInputProps: (fieldPath: string, options?: { type: 'checkbox' }) => GetInputPropsReturnType;
    setFieldValue: (fieldPath: 'settings.allowedOrigins', origins: string[]) => void;
  };
}

export function CredentialFields({ type, form }: ChannelFieldsProps): ReactElement[] {
  const { t } = useTranslation();
  return requiredCredentialsByChannelType[type].map((key) => {
    const Input = key === 'businessAccountId' ? TextInput : SecretInput;
    return (
      <Input
        key={key}
        label={t(`channelForm.credentials.${key}`)}
        autoComplete="new-password"
        {...form.getInputProps(`credentials.${key}`)}
      />
    );
  });
}

export function SettingFields({ type, form }: ChannelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const settings = initialSettingsByType[type];
  return (
    <>
      {'instagramLogin' in settings && (
        <Select
          label={t('channelForm.instagramLogin')}
          data={INSTAGRAM_LOGINS.map((value) => ({ value, label: t(`channelForm.instagramLogins.${value}`) }))}
          {...form.getInputProps('settings.instagramLogin')}
        />
      )}
      {'humanAgent' in settings && (
        <Switch
          label={t('channelForm.humanAgent')}
          description={t('channelForm.humanAgentHint')}
          {...form.getInputProps('settings.humanAgent', { type: 'checkbox' })}
        />
      )}
      {'allowedOrigins' in settings && (
        <TagsInput
          label={t('channelForm.websites')}
          description={t('channelForm.websitesHint')}
          inputMode="url"
          autoCapitalize="none"
          splitChars={[',', '،', ' ']}
          {...form.getInputProps('settings.allowedOrigins')}
          onChange={(addresses) => form.setFieldValue('settings.allowedOrigins', addresses.map(addDefaultScheme))}
        />
      )}
      {'callbackUrl' in settings && (
        <TextInput
          label={t('channelForm.callbackUrl')}
          description={t('channelForm.callbackUrlHint')}
          type="url"
          dir="ltr"
          {...form.getInputProps('settings.callbackUrl')}
        />
      )}
    </>
  );
}
