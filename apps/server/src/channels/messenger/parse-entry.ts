import { z } from 'zod';
import type { CustomerIdentity } from '../channel-adapter';
import type { InboundEvent, MessagePayload, MessageUpdateEvent, ProviderMessage } from '../inbound-event';
import { createButtonReplyPayload } from '../message-payloads';
import { createListSchema, rawListSchema } from '../provider-schemas';
import { addRawItem, createPlaceholder, createUnparsedEvent, deriveMessageId } from '../unparsed-items';
import {
  messagingItemSchema,
  type MessagingItem,
  type Postback,
  type Receipt,
  type WebhookMessage,
} from './messaging-item';
import { parseMessengerPayload } from './parse-payload';

/** Instagram omits `emoji` for its double-tap reaction. */
const DEFAULT_REACTION_EMOJI = '❤️';

const entrySchema = z.object({
  messaging: rawListSchema,
  standby: rawListSchema,
  // Meta's test events deliver messaging items in `changes`, which otherwise holds comments and feed events.
  changes: createListSchema(z.object({ field: z.string().startsWith('messag'), value: z.looseObject({}) })),
});

/** Parses one item of `entry` in a Messenger or Instagram webhook. */
export function parseMessengerEntry(entry: object): InboundEvent[] {
  const { messaging, standby, changes } = entrySchema.parse(entry);
  return [
    ...messaging.flatMap(parseItem),
    ...changes.flatMap(({ value }) => parseItem(value)),
    ...standby.flatMap(parseItem).map((event) => (event.type === 'message' ? { ...event, isStandby: true } : event)),
  ];
}

function parseItem(rawItem: unknown): InboundEvent[] {
  const item = messagingItemSchema.safeParse(rawItem).data;
  const isEcho = item?.message?.is_echo === true;
  const customerId = (isEcho ? item.recipient : item?.sender)?.id;
  if (item === undefined || customerId === undefined) {
    return [createUnparsedEvent(rawItem)];
  }

  const customer = { externalUserId: customerId, externalPhone: null };
  const update = parseMessageUpdate(item);
  if (update !== undefined) {
    return [update];
  }
  if (item.delivery !== undefined) {
    return parseReceipt(item.delivery, 'delivered', customer);
  }
  if (item.read !== undefined) {
    return parseReceipt(item.read, 'read', customer);
  }

  const payload = parseItemPayload(item);
  if (payload === undefined) {
    return [];
  }
  const message: ProviderMessage = {
    ...payload,
    providerMessageId: item.message?.mid ?? item.postback?.mid ?? deriveMessageId(rawItem),
    timestamp: item.timestamp,
    quotedProviderMessageId: item.message?.reply_to?.mid,
  };
  const event: InboundEvent = isEcho
    ? { type: 'echo', customer, message, callbackData: item.message?.metadata }
    : { type: 'message', customer, message };
  return addRawItem(event, rawItem);
}

function parseMessageUpdate(item: MessagingItem): MessageUpdateEvent | undefined {
  const { message, message_edit: edit, reaction, timestamp } = item;
  if (message?.is_deleted && message.mid !== undefined) {
    return { type: 'unsend', providerMessageId: message.mid, timestamp };
  }
  if (edit !== undefined) {
    return { type: 'edit', providerMessageId: edit.mid, timestamp, body: edit.text };
  }
  if (reaction !== undefined) {
    const emoji = reaction.action === 'unreact' ? null : (reaction.emoji ?? DEFAULT_REACTION_EMOJI);
    return { type: 'reaction', providerMessageId: reaction.mid, timestamp, emoji };
  }
  return undefined;
}

function parseReceipt(receipt: Receipt, status: 'delivered' | 'read', customer: CustomerIdentity): InboundEvent[] {
  const { mid, mids, watermark } = receipt;
  const limits = [
    ...(mid === undefined ? mids : [mid]).map((providerMessageId) => ({ providerMessageId })),
    ...(watermark === undefined ? [] : [{ timestamp: watermark }]),
  ];
  return limits.map((upTo) => ({ type: 'watermark', customer, status, upTo }));
}

/** Returns undefined for an item that is not a message, such as a handoff notice or an opt-in. */
function parseItemPayload({ message, postback, referral }: MessagingItem): MessagePayload | undefined {
  if (message !== undefined) {
    return message.admin_text === undefined ? parseMessage(message) : undefined;
  }
  if (postback !== undefined) {
    return parsePostback(postback);
  }
  return referral && { kind: 'text', origin: referral };
}

function parseMessage(message: WebhookMessage): MessagePayload {
  const { text, attachments, quick_reply: quickReply } = message;
  const payload =
    quickReply !== undefined && text !== undefined
      ? createButtonReplyPayload(text, quickReply.payload)
      : parseMessengerPayload(text, attachments);
  return { ...payload, origin: payload.origin ?? message.reply_to?.story ?? message.referral };
}

function parsePostback({ title, payload, referral }: Postback): MessagePayload {
  const label = title ?? payload;
  const buttonReply = label === undefined ? createPlaceholder('postback') : createButtonReplyPayload(label, payload);
  return { ...buttonReply, origin: referral };
}
