import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { conversationStatusSchema } from './conversation-status';

/** A change to the conversation. The actor is the message's `senderUserId`, or the server when that is null. */
const systemEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('assignee_changed'), assigneeId: idSchema.nullable() }),
  z.object({ type: z.literal('status_changed'), status: conversationStatusSchema }),
  z.object({ type: z.literal('bot_changed'), botActive: z.boolean() }),
  z.object({ type: z.literal('bot_takeover') }),
  z.object({ type: z.literal('flow_started'), flowName: z.string() }),
  z.object({
    type: z.literal('flow_ended'),
    flowName: z.string(),
    outcome: z.enum(['done', 'failed', 'cancelled', 'not_understood']),
  }),
  z.object({ type: z.literal('block_changed'), blocked: z.boolean() }),
  z.object({ type: z.literal('participant_added'), contactName: z.string() }),
  z.object({ type: z.literal('participant_removed'), contactName: z.string() }),
  z.object({ type: z.literal('snooze_changed'), snoozedUntil: timestampSchema.nullable() }),
  z.object({ type: z.literal('customer_number_changed'), phone: z.string().nullable() }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

/** Structured data that a message shows besides its `body` and `attachments`. */
export const messageContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('system'), event: systemEventSchema }),
  z.object({ type: z.literal('note'), mentionedUserIds: z.array(idSchema) }),
  z.object({ type: z.literal('choices'), labels: z.array(z.string()) }),
  z.object({ type: z.literal('button_reply'), payload: z.string().nullable() }),
  z.object({
    type: z.literal('template'),
    name: z.string(),
    language: z.string(),
    header: z.string().nullable(),
    footer: z.string().nullable(),
    buttons: z.array(z.object({ text: z.string(), url: z.string().nullable() })),
  }),
  z.object({
    type: z.literal('location'),
    latitude: z.number(),
    longitude: z.number(),
    name: z.string().nullable(),
    address: z.string().nullable(),
  }),
  z.object({
    type: z.literal('contact_card'),
    cards: z.array(z.object({ name: z.string().nullable(), phones: z.array(z.string()), emails: z.array(z.string()) })),
  }),
  z.object({
    type: z.literal('order'),
    items: z.array(
      z.object({
        productId: z.string(),
        quantity: z.number(),
        unitPrice: z.number().nullable(),
        currency: z.string().nullable(),
      }),
    ),
  }),
  z.object({ type: z.literal('form_reply'), fields: z.array(z.object({ name: z.string(), value: z.string() })) }),
  z.object({ type: z.literal('link'), url: z.string().nullable(), title: z.string().nullable() }),
  z.object({ type: z.literal('unsupported'), providerType: z.string().nullable() }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

/** What the customer was looking at when they wrote the message. */
export const messageOriginSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ad'),
    headline: z.string().nullable(),
    body: z.string().nullable(),
    url: z.string().nullable(),
  }),
  z.object({ type: z.literal('story_reply'), url: z.string().nullable() }),
  z.object({ type: z.literal('story_mention'), url: z.string().nullable() }),
  z.object({ type: z.literal('product'), productId: z.string() }),
  z.object({ type: z.literal('forwarded') }),
]);
export type MessageOrigin = z.infer<typeof messageOriginSchema>;
