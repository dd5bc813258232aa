import type { MessageOrigin } from '@inbox/domain';
import { z } from 'zod';
import type { InboundCustomer, InboundEvent, MessageUpdateEvent, ProviderMessage } from '../inbound-event';
import {
  flagSchema,
  ignoreInvalid,
  optionalIdSchema,
  optionalTextSchema,
  optionalTimestampSchema,
  optionalUrlSchema,
  providerIdSchema,
} from '../provider-schemas';
import { addRawItem, createUnparsedEvent, deriveMessageId } from '../unparsed-items';
import { optionalPhoneSchema, resolveCustomer, type WebhookContact } from './parse-customer';
import { parseWhatsAppPayload } from './parse-payload';

const contextSchema = z.object({
  id: optionalIdSchema,
  forwarded: flagSchema,
  frequently_forwarded: flagSchema,
  referred_product: ignoreInvalid(z.object({ product_retailer_id: providerIdSchema })),
});

const systemNoticeSchema = z.object({
  wa_id: optionalPhoneSchema,
  new_wa_id: optionalPhoneSchema,
  user_id: optionalIdSchema,
  previous_user_id: optionalIdSchema,
});

const editSchema = z.object({
  original_message_id: providerIdSchema,
  message: z.looseObject({ type: optionalTextSchema }),
});

const messageSchema = z.looseObject({
  id: optionalIdSchema,
  type: optionalTextSchema,
  timestamp: optionalTimestampSchema,
  from: optionalPhoneSchema,
  from_user_id: optionalIdSchema,
  to: optionalPhoneSchema,
  to_user_id: optionalIdSchema,
  context: ignoreInvalid(contextSchema),
  referral: ignoreInvalid(
    z.object({ headline: optionalTextSchema, body: optionalTextSchema, source_url: optionalUrlSchema }),
  ),
  system: ignoreInvalid(systemNoticeSchema),
  reaction: ignoreInvalid(z.object({ message_id: providerIdSchema, emoji: optionalTextSchema })),
  revoke: ignoreInvalid(z.object({ original_message_id: providerIdSchema })),
  edit: ignoreInvalid(editSchema),
});
type WebhookMessage = z.infer<typeof messageSchema>;

export function parseWhatsAppMessage(item: unknown, contacts: WebhookContact[]): InboundEvent[] {
  const message = messageSchema.safeParse(item).data;
  if (message === undefined) {
    return [createUnparsedEvent(item)];
  }
  if (message.type === 'system') {
    return parseSystemNotice(message);
  }
  return toEvents('message', resolveCustomer(message.from_user_id, message.from, contacts), message, item);
}

/** Parses a message that the business sent from the WhatsApp Business app. */
export function parseWhatsAppEcho(item: unknown, contacts: WebhookContact[]): InboundEvent[] {
  const message = messageSchema.safeParse(item).data;
  if (message === undefined) {
    return [createUnparsedEvent(item)];
  }
  return toEvents('echo', resolveCustomer(message.to_user_id, message.to, contacts), message, item);
}

function toEvents(
  type: 'message' | 'echo',
  customer: InboundCustomer | undefined,
  message: WebhookMessage,
  item: unknown,
): InboundEvent[] {
  const update = parseMessageUpdate(message);
  if (update !== undefined) {
    return [update];
  }
  if (customer === undefined) {
    return [createUnparsedEvent(item)];
  }

  const providerMessage: ProviderMessage = {
    ...parseWhatsAppPayload(message.type, message),
    providerMessageId: message.id ?? deriveMessageId(item),
    timestamp: message.timestamp,
    quotedProviderMessageId: message.context?.id,
    origin: parseOrigin(message),
  };
  return addRawItem({ type, customer, message: providerMessage }, item);
}

function parseMessageUpdate({ reaction, revoke, edit, timestamp }: WebhookMessage): MessageUpdateEvent | undefined {
  if (reaction !== undefined) {
    return { type: 'reaction', providerMessageId: reaction.message_id, timestamp, emoji: reaction.emoji ?? null };
  }
  if (revoke !== undefined) {
    return { type: 'unsend', providerMessageId: revoke.original_message_id, timestamp };
  }
  if (edit === undefined) {
    return undefined;
  }

  // An edit whose content is invalid must not erase the original text.
  const { kind, body = null } = parseWhatsAppPayload(edit.message.type, edit.message);
  return kind === 'unsupported'
    ? undefined
    : { type: 'edit', providerMessageId: edit.original_message_id, timestamp, body };
}

function parseSystemNotice({ system, from, from_user_id: fromUserId }: WebhookMessage): InboundEvent[] {
  const previous = { externalUserId: system?.previous_user_id ?? fromUserId ?? null, externalPhone: from ?? null };
  const current = {
    externalUserId: system?.user_id ?? null,
    externalPhone: system?.wa_id ?? system?.new_wa_id ?? null,
  };
  const hasNewIdentifier = current.externalUserId !== null || current.externalPhone !== null;
  return hasNewIdentifier ? [{ type: 'identity_change', previous, current }] : [];
}

function parseOrigin({ referral, context }: WebhookMessage): MessageOrigin | undefined {
  if (referral !== undefined) {
    const { headline = null, body = null, source_url: url = null } = referral;
    return { type: 'ad', headline, body, url };
  }
  if (context?.referred_product !== undefined) {
    return { type: 'product', productId: context.referred_product.product_retailer_id };
  }
  return context?.forwarded || context?.frequently_forwarded ? { type: 'forwarded' } : undefined;
}
