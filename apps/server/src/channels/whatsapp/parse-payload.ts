import type { MediaKind } from '@inbox/domain';
import { z } from 'zod';
import type { MessagePayload } from '../inbound-event';
import {
  createAttachmentPayload,
  createButtonReplyPayload,
  createContactCardPayload,
  createLocationPayload,
} from '../message-payloads';
import {
  createListSchema,
  flagSchema,
  ignoreInvalid,
  optionalNumberSchema,
  optionalTextSchema,
  providerIdSchema,
  providerNumberSchema,
  providerTextSchema,
} from '../provider-schemas';
import { createPlaceholder } from '../unparsed-items';
import { parseWebhookJson } from '../webhook-json';

const textSchema = z
  .object({ body: providerTextSchema })
  .transform(({ body }): MessagePayload => ({ kind: 'text', body }));

const mediaSchema = z.object({
  id: providerIdSchema,
  mime_type: optionalTextSchema,
  filename: optionalTextSchema,
  caption: optionalTextSchema,
  voice: flagSchema,
});

const locationSchema = z
  .object({
    latitude: providerNumberSchema,
    longitude: providerNumberSchema,
    name: optionalTextSchema,
    address: optionalTextSchema,
  })
  .transform(createLocationPayload);

const contactCardSchema = z
  .object({
    name: ignoreInvalid(z.object({ formatted_name: optionalTextSchema, first_name: optionalTextSchema })),
    org: ignoreInvalid(z.object({ company: optionalTextSchema })),
    phones: createListSchema(z.object({ phone: providerIdSchema })),
    emails: createListSchema(z.object({ email: providerTextSchema })),
  })
  .transform(({ name, org, phones, emails }) => ({
    name: name?.formatted_name ?? name?.first_name ?? org?.company ?? null,
    phones: phones.map(({ phone }) => phone),
    emails: emails.map(({ email }) => email),
  }));

const orderItemSchema = z
  .object({
    product_retailer_id: providerIdSchema,
    quantity: providerNumberSchema,
    item_price: optionalNumberSchema,
    currency: optionalTextSchema,
  })
  .transform((item) => ({
    productId: item.product_retailer_id,
    quantity: item.quantity,
    unitPrice: item.item_price ?? null,
    currency: item.currency ?? null,
  }));

const orderSchema = z
  .object({ text: optionalTextSchema, product_items: z.array(orderItemSchema) })
  .transform(({ text, product_items: items }): MessagePayload => {
    return { kind: 'order', body: text, content: { type: 'order', items } };
  });

const templateButtonSchema = z
  .object({ text: providerTextSchema, payload: optionalTextSchema })
  .transform(({ text, payload }) => createButtonReplyPayload(text, payload));

const choiceSchema = z
  .object({ id: optionalTextSchema, title: providerTextSchema })
  .transform(({ id, title }) => createButtonReplyPayload(title, id));

const formReplySchema = z
  .object({
    body: optionalTextSchema,
    response_json: z.string().transform(parseWebhookJson).pipe(z.record(z.string(), z.unknown())),
  })
  .transform(({ body, response_json: answers }) => createFormReplyPayload(answers, body));

const interactiveSchema = z
  .object({
    type: optionalTextSchema,
    button_reply: choiceSchema.optional(),
    list_reply: choiceSchema.optional(),
    nfm_reply: formReplySchema.optional(),
  })
  .transform((reply) => reply.button_reply ?? reply.list_reply ?? reply.nfm_reply ?? createPlaceholder(reply.type));

const payloadSchemasByType = new Map<string, z.ZodType<MessagePayload>>([
  ['text', textSchema],
  ['image', mediaSchema.transform((media) => createMediaPayload('image', media))],
  ['video', mediaSchema.transform((media) => createMediaPayload('video', media))],
  ['document', mediaSchema.transform((media) => createMediaPayload('document', media))],
  ['sticker', mediaSchema.transform((media) => createMediaPayload('sticker', media))],
  ['audio', mediaSchema.transform((media) => createMediaPayload(media.voice ? 'voice' : 'audio', media))],
  ['location', locationSchema],
  ['contacts', z.array(contactCardSchema).min(1).transform(createContactCardPayload)],
  ['order', orderSchema],
  ['button', templateButtonSchema],
  ['interactive', interactiveSchema],
  ['unsupported', z.object({ type: providerTextSchema }).transform(({ type }) => createPlaceholder(type))],
]);

/** `message` holds its content under the key `type`. An unknown type or invalid content gives a placeholder. */
export function parseWhatsAppPayload(type: string | undefined, message: Record<string, unknown>): MessagePayload {
  const payload = type === undefined ? undefined : payloadSchemasByType.get(type)?.safeParse(message[type]).data;
  return payload ?? createPlaceholder(type);
}

function createMediaPayload(kind: MediaKind, media: z.infer<typeof mediaSchema>): MessagePayload {
  const attachment = { kind, providerReference: media.id, mime: media.mime_type, fileName: media.filename };
  return createAttachmentPayload(attachment, media.caption);
}

function createFormReplyPayload(answers: Record<string, unknown>, body: string | undefined): MessagePayload {
  const fields = Object.entries(answers)
    .filter(([name]) => name !== 'flow_token')
    .map(([name, value]) => ({
      name: providerTextSchema.parse(name),
      value: providerTextSchema.parse(typeof value === 'string' ? value : JSON.stringify(value)),
    }));
  return { kind: 'text', body, content: { type: 'form_reply', fields } };
}
