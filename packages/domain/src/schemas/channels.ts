import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './common';
import { deliveryErrorCodeSchema } from './errors';

export const channelTypeSchema = z.enum(['whatsapp', 'messenger', 'instagram', 'webchat', 'telegram', 'other']);
export type ChannelType = z.infer<typeof channelTypeSchema>;

export const channelSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  type: channelTypeSchema,
  name: z.string(),
  externalId: z.string(),
  address: z.string().nullable().describe('What customers see: a phone number, username or host name.'),
  active: z.boolean(),
  errorCode: deliveryErrorCodeSchema.nullable().describe('Set while the channel cannot send.'),
  defaultFlowId: idSchema.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

const httpUrlSchema = createTextSchema(2000).check(z.url({ protocol: /^https?$/ }));

export const channelSettingsSchema = z
  .object({
    humanAgent: z.boolean().describe('Messenger and Instagram: the Meta app is approved for the HUMAN_AGENT tag.'),
    instagramLogin: z.enum(['facebook', 'instagram']).describe('Instagram: the login that issued the access token.'),
    allowedOrigins: z.array(httpUrlSchema).max(50).describe('Website chat: the origins that may embed the widget.'),
    callbackUrl: httpUrlSchema.describe('Signed HTTP: the URL that receives outbound messages.'),
  })
  .partial();
export type ChannelSettings = z.infer<typeof channelSettingsSchema>;

/** Credentials become HTTP header values and URL segments, so they are limited to visible ASCII. */
const credentialSchema = z
  .string()
  .trim()
  .max(2000)
  .regex(/^[!-~]+$/);

export const channelCredentialsSchema = z
  .object({
    accessToken: credentialSchema,
    appSecret: credentialSchema,
    businessAccountId: credentialSchema,
    botToken: credentialSchema.regex(/^\d+:[\w-]+$/),
    signingSecret: credentialSchema.min(16),
  })
  .partial();
export type ChannelCredentials = z.infer<typeof channelCredentialsSchema>;

export const requiredCredentialsByChannelType: Record<ChannelType, (keyof ChannelCredentials)[]> = {
  whatsapp: ['accessToken', 'appSecret', 'businessAccountId'],
  messenger: ['accessToken', 'appSecret'],
  instagram: ['accessToken', 'appSecret'],
  webchat: [],
  telegram: ['botToken'],
  other: ['signingSecret'],
};

export const adminChannelSchema = channelSchema.extend({
  settings: channelSettingsSchema,
  webhookUrl: z.string().nullable(),
  verifyToken: z.string().nullable(),
  embedSnippet: z.string().nullable(),
  lastInboundAt: timestampSchema.nullable(),
  lastErrorAt: timestampSchema.nullable(),
});
export type AdminChannel = z.infer<typeof adminChannelSchema>;

export const createChannelSchema = z.object({
  type: channelTypeSchema,
  name: nameSchema,
  externalId: createTextSchema(200)
    .optional()
    .describe('Required for Meta channels: the phone number ID, Page ID or Instagram account ID.'),
  credentials: channelCredentialsSchema.default({}),
  settings: channelSettingsSchema.default({}),
});
export type CreateChannelRequest = z.infer<typeof createChannelSchema>;

export const updateChannelSchema = z
  .object({
    name: nameSchema,
    active: z.boolean(),
    credentials: channelCredentialsSchema.describe('Replaces only the given keys.'),
    settings: channelSettingsSchema.describe('Replaces only the given keys.'),
    defaultFlowId: idSchema.nullable(),
  })
  .partial();
export type UpdateChannelRequest = z.infer<typeof updateChannelSchema>;

export const connectionTestResultSchema = z.object({
  errorCode: deliveryErrorCodeSchema.nullable().describe('Null when the provider accepted the credentials.'),
  channel: adminChannelSchema,
});
export type ConnectionTestResult = z.infer<typeof connectionTestResultSchema>;
