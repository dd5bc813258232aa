import type { ProviderError } from '../../provider-error';
import { generateDigits, generateHexId } from '../../random-ids';
import { mediaKindSchema, type RejectionReason } from '../../schemas';
import type { Provider } from '../provider';
import { createTelegramError } from './telegram-errors';
import { createUpdate } from './updates';

export const telegramProvider: Provider = {
  name: 'Telegram',
  defaultAddress: 'oudandamber_bot',
  contentKinds: [
    'text',
    ...mediaKindSchema.options,
    'location',
    'contact_card',
    'button_reply',
    'reaction',
    'edit',
    'unsupported',
  ],
  generateToken: (botId) => `${botId}:${generateHexId()}`,
  generateCustomerId: () => generateDigits(10),
  generateMessageId: () => generateDigits(9),
  getChannelInput: ({ token }) => ({ credentials: { botToken: token }, settings: {} }),
  createRejection,
  signWebhook: ({ secret }, payload) => ({
    body: JSON.stringify(payload),
    headers: { 'X-Telegram-Bot-Api-Secret-Token': secret },
  }),
  createMessagePayload: createUpdate,
};

function createRejection(reason: RejectionReason): ProviderError {
  switch (reason) {
    case 'recipient_unavailable':
      return createTelegramError(403, 'Forbidden: bot was blocked by the user');
    case 'rate_limited':
      return createTelegramError(429, 'Too Many Requests: retry after 1', { retry_after: 1 });
    case 'server_error':
      return createTelegramError(500, 'Internal Server Error');
  }
}
