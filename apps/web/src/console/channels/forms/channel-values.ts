import {
  requiredCredentialsByChannelType,
  type ChannelCredentials,
  type ChannelSettings,
  type ChannelType,
} from '@inbox/domain';
import type { FormErrors } from '@mantine/form';
import type { z } from 'zod';
import { i18n } from '../../../i18n/i18n';
import { validateWithSchema } from '../../../ui/forms/form-validation';

/** Each type's form shows the settings that have an initial value here. */
export const initialSettingsByType: Record<ChannelType, ChannelSettings> = {
  whatsapp: {},
  messenger: { humanAgent: false },
  instagram: { instagramLogin: 'facebook', humanAgent: false },
  webchat: { allowedOrigins: [] },
  telegram: {},
  other: { callbackUrl: '' },
};

export function validateChannelForm(schema: z.ZodType, values: { settings?: ChannelSettings }): FormErrors {
  const credentialMessage = i18n.t('channelForm.invalidCredential');
  const errors = validateWithSchema(schema, values, {
    'settings.allowedOrigins': i18n.t('channelForm.invalidWebsite'),
    'settings.callbackUrl': i18n.t('channelForm.invalidUrl'),
    'credentials.accessToken': credentialMessage,
    'credentials.appSecret': credentialMessage,
    'credentials.botToken': credentialMessage,
  });
  // The API accepts an empty list, but the widget then appears on no website.
  if (values.settings?.allowedOrigins?.length === 0) {
    errors['settings.allowedOrigins'] = i18n.t('validation.required');
  }
  return errors;
}

/** People type a website without its scheme. */
export function addDefaultScheme(address: string): string {
  return address.includes('://') ? address : `https://${address}`;
}

export function createEmptyCredentials(type: ChannelType): ChannelCredentials {
  return Object.fromEntries(requiredCredentialsByChannelType[type].map((key) => [key, '']));
}
