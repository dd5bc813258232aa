import { generateDigits, generateHexId } from '../../random-ids';
import type { CustomerContentKind } from '../../schemas';
import { createGraphError } from '../meta/graph-errors';
import { signMetaWebhook } from '../meta/webhook-signature';
import type { Provider } from '../provider';
import { createEchoPayload, createMessagePayload, createStatusPayload } from './webhooks';

const errorNamesByReason = {
  recipient_unavailable: 'personUnavailable',
  rate_limited: 'callLimit',
  server_error: 'serviceUnavailable',
} as const;

const sharedContentKinds: CustomerContentKind[] = [
  'text',
  'image',
  'video',
  'voice',
  'document',
  'ad_reply',
  'button_reply',
  'reaction',
  'edit',
  'unsupported',
];

export const messengerProvider: Provider = {
  name: 'Messenger',
  defaultAddress: 'Oud & Amber',
  contentKinds: [...sharedContentKinds, 'sticker'],
  generateToken: () => `EAA${generateHexId()}`,
  generateCustomerId: () => generateDigits(14),
  generateMessageId: () => `m_${generateHexId()}`,
  getChannelInput: ({ type, externalId, token, secret, humanAgent, instagramLogin }) => ({
    externalId,
    credentials: { accessToken: token, appSecret: secret },
    settings: type === 'instagram' ? { humanAgent, instagramLogin } : { humanAgent },
  }),
  createRejection: (reason) => createGraphError(errorNamesByReason[reason], `Injected fault: reason=${reason}`),
  signWebhook: signMetaWebhook,
  createMessagePayload,
  createStatusPayload,
  createEchoPayload,
};

export const instagramProvider: Provider = {
  ...messengerProvider,
  name: 'Instagram',
  defaultAddress: 'oudandamber',
  contentKinds: [...sharedContentKinds, 'story_reply', 'story_mention', 'unsend'],
};
