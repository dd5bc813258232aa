import { generateDigits, generateHexId } from '../../random-ids';
import { mediaKindSchema } from '../../schemas';
import { createGraphError } from '../meta/graph-errors';
import { signMetaWebhook } from '../meta/webhook-signature';
import type { Provider } from '../provider';
import { createEchoPayload, createMessagePayload, createStatusPayload } from './webhooks';

const errorNamesByReason = {
  recipient_unavailable: 'recipientUnreachable',
  rate_limited: 'throughputLimit',
  server_error: 'serviceUnavailable',
} as const;

export const whatsappProvider: Provider = {
  name: 'WhatsApp',
  defaultAddress: '+966 55 010 0100',
  contentKinds: [
    'text',
    ...mediaKindSchema.options,
    'location',
    'contact_card',
    'order',
    'ad_reply',
    'button_reply',
    'reaction',
    'edit',
    'unsend',
    'unsupported',
  ],
  generateToken: () => `EAA${generateHexId()}`,
  generateCustomerId: () => `SA.${generateDigits(14)}`,
  generateMessageId: () => `wamid.${generateHexId()}`,
  getChannelInput: ({ externalId, token, secret, businessAccountId }) => ({
    externalId,
    credentials: { accessToken: token, appSecret: secret, businessAccountId },
    settings: {},
  }),
  createRejection: (reason) => createGraphError(errorNamesByReason[reason], `Injected fault: reason=${reason}`),
  signWebhook: signMetaWebhook,
  createMessagePayload,
  createStatusPayload,
  createEchoPayload,
};
