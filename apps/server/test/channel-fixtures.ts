import { randomInt, randomUUID } from 'node:crypto';
import { createChannel } from '../src/modules/channels/create-channel';

function generateNumericId() {
  return String(randomInt(10 ** 13, 10 ** 14));
}

/** Returns a valid body for `POST /admin/channels`, with unique IDs and secrets. */
export function createChannelRequest({ type = 'whatsapp', credentials = {}, settings = {}, ...overrides } = {}) {
  const metaCredentials = { accessToken: `token-${randomUUID()}`, appSecret: `secret-${randomUUID()}` };
  const defaults = {
    whatsapp: {
      externalId: generateNumericId(),
      credentials: { ...metaCredentials, businessAccountId: generateNumericId() },
    },
    messenger: { externalId: generateNumericId(), credentials: metaCredentials },
    instagram: { externalId: generateNumericId(), credentials: metaCredentials },
    webchat: {},
    telegram: { credentials: { botToken: `${generateNumericId()}:${randomUUID()}` } },
    other: { credentials: { signingSecret: randomUUID() } },
  }[type];

  return {
    type,
    name: 'Customer care',
    externalId: defaults.externalId,
    credentials: { ...defaults.credentials, ...credentials },
    settings,
    ...overrides,
  };
}

/** Returns the stored channel with its credentials. `overrides` sets fields of `createChannelRequest`. */
export function createTestChannel(server, workspaceId, overrides = {}) {
  return createChannel(server.context, workspaceId, createChannelRequest(overrides));
}
