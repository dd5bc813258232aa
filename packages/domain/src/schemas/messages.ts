import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  sequenceSchema,
  storableTextSchema,
  timestampSchema,
  versionSchema,
} from './common';
import { deliveryErrorCodeSchema } from './errors';
import { mediaKindSchema, mediaSchema, sendableMediaKindSchema } from './media';
import { messageContentSchema, messageOriginSchema } from './message-content';

/** The limit for private notes. Each channel has a lower limit for messages; see `channelCapabilities`. */
export const MAX_MESSAGE_LENGTH = 10_000;

export const messageKindSchema = z.enum([
  'text',
  ...mediaKindSchema.options,
  'location',
  'contact_card',
  'order',
  'template',
  'note',
  'system',
  'unsupported',
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageDirectionSchema = z.enum(['in', 'out']);
export type MessageDirection = z.infer<typeof messageDirectionSchema>;

export const messageStatusSchema = z.enum(['pending', 'sent', 'delivered', 'read', 'failed']);
export type MessageStatus = z.infer<typeof messageStatusSchema>;

const senderTypeSchema = z.enum(['customer', 'user', 'bot', 'external_app', 'system']);
export type SenderType = z.infer<typeof senderTypeSchema>;

const quotedMessageSchema = z.object({
  id: idSchema,
  sequence: sequenceSchema,
  senderType: senderTypeSchema,
  senderUserId: idSchema.nullable(),
  kind: messageKindSchema,
  body: z.string().nullable(),
  unsentAt: timestampSchema.nullable().describe('Set when the sender withdrew the message. Its content is erased.'),
});
export type QuotedMessage = z.infer<typeof quotedMessageSchema>;

/** Inbound messages have the status `delivered`. Notes and system messages are `out` with the status `sent`. */
export const messageSchema = quotedMessageSchema.extend({
  clientId: idSchema.nullable(),
  conversationId: idSchema,
  direction: messageDirectionSchema,
  content: messageContentSchema.nullable(),
  origin: messageOriginSchema.nullable(),
  mediaId: idSchema.nullable().describe('The ID of the first attachment.'),
  attachments: z.array(mediaSchema),
  replyToId: idSchema.nullable(),
  replyTo: quotedMessageSchema.nullable(),
  templateId: idSchema.nullable(),
  templateVars: z.array(z.string()).nullable(),
  reaction: z.string().nullable().describe('The customer’s emoji reaction.'),
  status: messageStatusSchema,
  errorCode: deliveryErrorCodeSchema.nullable(),
  providerMessageId: z.string().nullable(),
  providerTimestamp: timestampSchema.nullable().describe('When the customer sent it, which can precede `createdAt`.'),
  editedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  version: versionSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageHistoryQuerySchema = pageQuerySchema.extend({
  before: pageQuerySchema.shape.cursor.describe(
    'Returns messages with a lower `sequence`. Takes `nextCursor` or any sequence number; `cursor` is a synonym.',
  ),
});
export type MessageHistoryQuery = z.infer<typeof messageHistoryQuerySchema>;

const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

const sendMessageBaseSchema = z.object({
  conversationId: idSchema,
  clientId: idSchema.describe('Idempotency key. A repeated request returns the stored message and sends nothing.'),
  replyToId: idSchema.nullish(),
});

export const sendMessageSchema = z.discriminatedUnion('kind', [
  sendMessageBaseSchema.extend({ kind: z.literal('text'), body: messageBodySchema }),
  sendMessageBaseSchema.extend({
    kind: sendableMediaKindSchema,
    mediaId: idSchema,
    body: storableTextSchema.trim().max(MAX_MESSAGE_LENGTH).nullish().describe('The caption.'),
  }),
  sendMessageBaseSchema.extend({
    kind: z.literal('template'),
    templateId: idSchema,
    templateVars: z
      .array(storableTextSchema.max(MAX_MESSAGE_LENGTH))
      .max(200)
      .default([])
      .describe('One value per variable: header, then body, then buttons.'),
    mediaId: idSchema.nullish().describe('Required when the template has a media header.'),
  }),
  sendMessageBaseSchema.extend({
    kind: z.literal('note'),
    body: messageBodySchema,
    mentionedUserIds: z.array(idSchema).max(100).optional(),
  }),
]);
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;

export const editMessageSchema = z.object({ body: messageBodySchema });
