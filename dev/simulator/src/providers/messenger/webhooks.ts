import type { SimulatedCustomer } from '../../customer';
import { publishFile } from '../../media/stored-files';
import type { CustomerContent, DeliveryStatus } from '../../schemas';
import type { ThreadMessage } from '../../thread-message';

const STORY_URL = 'https://example.com/stories/1';
const attachmentTypesByKind: Record<string, string> = { voice: 'audio', document: 'file' };

const adReferral = {
  source: 'ADS',
  type: 'OPEN_THREAD',
  ad_id: '120200000000001',
  ads_context_data: { ad_title: '20% off gift sets' },
};

export function createMessagePayload(
  customer: SimulatedCustomer,
  message: ThreadMessage,
  content: CustomerContent,
): object {
  return createEnvelope(customer, message.sentAt, createEventFields(customer, message, content));
}

/** Neither product reports `sent`. The echo of an API call is its equivalent. */
export function createStatusPayload(
  customer: SimulatedCustomer,
  message: ThreadMessage,
  status: DeliveryStatus,
): object | null {
  const isMessenger = customer.account.type === 'messenger';
  const now = customer.account.state.clock.now();
  const watermark = message.sentAt.getTime();
  switch (status) {
    case 'sent':
      return createEchoPayload(customer, message);
    case 'delivered':
      return isMessenger ? createEnvelope(customer, now, { delivery: { mids: [message.id], watermark } }) : null;
    case 'read':
      return createEnvelope(customer, now, { read: isMessenger ? { watermark } : { mid: message.id } });
    case 'failed':
      return null;
  }
}

export function createEchoPayload(customer: SimulatedCustomer, message: ThreadMessage): object {
  const { type, externalId } = customer.account;
  const metadata = type === 'messenger' ? message.callbackData : undefined;
  return createEnvelope(customer, message.sentAt, {
    sender: { id: externalId },
    recipient: { id: customer.id },
    message: { ...createMessageFields(customer, message), is_echo: true, metadata },
  });
}

function createEnvelope({ id, account }: SimulatedCustomer, occurredAt: Date, eventFields: object): object {
  const timestamp = occurredAt.getTime();
  const event = { sender: { id }, recipient: { id: account.externalId }, timestamp, ...eventFields };
  return {
    object: account.type === 'messenger' ? 'page' : 'instagram',
    entry: [{ id: account.externalId, time: timestamp, messaging: [event] }],
  };
}

function createMessageFields({ account }: SimulatedCustomer, message: ThreadMessage): object {
  const { id, kind, text, file, quotedMessageId } = message;
  return {
    mid: id,
    text,
    reply_to: quotedMessageId && { mid: quotedMessageId },
    attachments: file && [
      { type: attachmentTypesByKind[kind] ?? kind, payload: { url: publishFile(account.state, file) } },
    ],
  };
}

function createEventFields(customer: SimulatedCustomer, message: ThreadMessage, content: CustomerContent): object {
  const fields = createMessageFields(customer, message);
  switch (content.kind) {
    case 'ad_reply':
      return { message: { ...fields, referral: adReferral } };
    case 'story_reply':
      return { message: { ...fields, reply_to: { story: { id: '17900000000000001', url: STORY_URL } } } };
    case 'story_mention':
      return { message: { ...fields, attachments: [{ type: 'story_mention', payload: { url: STORY_URL } }] } };
    case 'button_reply':
      return { message: { mid: message.id, text: content.text, quick_reply: { payload: content.payload } } };
    case 'unsupported':
      return { message: { ...fields, is_unsupported: true } };
    case 'reaction': {
      const action = content.emoji === null ? 'unreact' : 'react';
      return { reaction: { mid: content.targetMessageId, action, emoji: content.emoji ?? undefined } };
    }
    case 'edit':
      return { message_edit: { mid: content.targetMessageId, text: content.text, num_edit: 1 } };
    case 'unsend':
      return { message: { mid: content.targetMessageId, is_deleted: true } };
    default:
      return { message: fields };
  }
}
