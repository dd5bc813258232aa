import { getUnixTime } from 'date-fns/getUnixTime';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { publishFile } from '../../media/stored-files';
import { ProviderError } from '../../provider-error';
import { generateDigits, generateHexId } from '../../random-ids';
import { mediaKindSchema, type CustomerContent } from '../../schemas';
import type { ThreadMessage } from '../../thread-message';
import type { Provider, SignedWebhook } from '../provider';
import { createSignature } from './signature';

const statusCodesByReason = { recipient_unavailable: 410, rate_limited: 429, server_error: 503 };

export const signedHttpProvider: Provider = {
  name: 'Signed HTTP',
  defaultAddress: 'Shop app',
  contentKinds: ['text', ...mediaKindSchema.options, 'reaction', 'edit', 'unsend'],
  generateToken: generateHexId,
  generateCustomerId: () => `customer-${generateDigits(8)}`,
  generateMessageId: generateHexId,
  getChannelInput: ({ state, externalId, secret }) => ({
    credentials: { signingSecret: secret },
    settings: { callbackUrl: `${state.url}/peers/${externalId}` },
  }),
  createRejection: (reason) => new ProviderError(statusCodesByReason[reason], { error: reason }),
  signWebhook,
  createMessagePayload: (customer, message, content) => ({ events: [createEvent(customer, message, content)] }),
  createStatusPayload: (_customer, message, status) => ({
    events: [{ type: 'status', messageId: message.id, status }],
  }),
};

function signWebhook({ secret }: SimulatedAccount, payload: object): SignedWebhook {
  const body = JSON.stringify(payload);
  const timestampSec = String(getUnixTime(new Date()));
  const signature = createSignature(secret, timestampSec, body);
  return { body, headers: { 'X-Inbox-Timestamp': timestampSec, 'X-Inbox-Signature': signature } };
}

function createEvent(customer: SimulatedCustomer, message: ThreadMessage, content: CustomerContent): object {
  if ('targetMessageId' in content) {
    const { kind, targetMessageId, ...fields } = content;
    return { type: kind, messageId: targetMessageId, ...fields };
  }

  const { id, kind, sentAt, text, file, quotedMessageId } = message;
  return {
    type: 'message',
    id,
    customer: { id: customer.id, name: customer.name },
    timestamp: sentAt.toISOString(),
    text,
    attachments: file && [
      { kind, url: publishFile(customer.account.state, file), mime: file.mime, fileName: file.fileName },
    ],
    replyToId: quotedMessageId,
  };
}
