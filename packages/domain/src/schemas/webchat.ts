import { z } from 'zod';
import { channelCapabilities } from '../rules/channel-capabilities';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  sequenceSchema,
  timestampSchema,
  versionSchema,
} from './common';
import { mediaSchema, sendableMediaKindSchema } from './media';

export const widgetConfigurationSchema = z.object({ businessName: z.string() });
export type WidgetConfiguration = z.infer<typeof widgetConfigurationSchema>;

export const visitorSessionSchema = z.object({ visitorToken: z.string() });
export type VisitorSession = z.infer<typeof visitorSessionSchema>;

const visitorAttachmentSchema = mediaSchema
  .pick({ kind: true, fileName: true, sizeBytes: true, width: true, height: true })
  .extend({ url: z.string().describe('Signed, and valid for about a day.'), thumbnailUrl: z.string().nullable() });
export type VisitorAttachment = z.infer<typeof visitorAttachmentSchema>;

/** Every field that a visitor may see. It does not extend `messageSchema`, so that a new field there stays private. */
export const visitorMessageSchema = z.object({
  id: idSchema,
  clientId: idSchema.nullable().describe('Set on the visitor’s own messages.'),
  sequence: sequenceSchema,
  sender: z.enum(['visitor', 'staff', 'bot']),
  senderName: z.string().nullable().describe('The first name of the staff member.'),
  body: z.string().nullable(),
  choices: z.array(z.string()),
  attachment: visitorAttachmentSchema.nullable(),
  quote: z.object({ body: z.string().nullable() }).nullable(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
  version: versionSchema,
});
export type VisitorMessage = z.infer<typeof visitorMessageSchema>;

export const visitorHistorySchema = z.object({
  items: z.array(visitorMessageSchema),
  nextCursor: z.string().nullable(),
  staffReadSequence: sequenceSchema.describe('Staff have read the messages up to this sequence.'),
});
export type VisitorHistory = z.infer<typeof visitorHistorySchema>;

const visitorMediaKindSchema = sendableMediaKindSchema.exclude(['voice']);

export const visitorUploadQuerySchema = z.object({ kind: visitorMediaKindSchema });

export const visitorUploadSchema = z.object({ mediaId: idSchema, kind: visitorMediaKindSchema });
export type VisitorUpload = z.infer<typeof visitorUploadSchema>;

const visitorProfileSchema = z.object({ name: nameSchema, email: emailSchema }).partial();
export type VisitorProfile = z.infer<typeof visitorProfileSchema>;

const sendVisitorMessageBaseSchema = z.object({
  clientId: idSchema.describe('Idempotency key. A repeated request returns the stored message.'),
  profile: visitorProfileSchema.optional().describe('Unverified. It never selects an existing contact.'),
});

export const sendVisitorMessageSchema = z.discriminatedUnion('kind', [
  sendVisitorMessageBaseSchema.extend({
    kind: z.literal('text'),
    body: createTextSchema(channelCapabilities.webchat.maxTextLength),
  }),
  sendVisitorMessageBaseSchema.extend(visitorUploadSchema.shape),
]);
export type SendVisitorMessageRequest = z.infer<typeof sendVisitorMessageSchema>;

const visitorReceiptSchema = z.object({ status: z.enum(['delivered', 'read']), sequence: sequenceSchema });
export type VisitorReceipt = z.infer<typeof visitorReceiptSchema>;

export const visitorClientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), visitorToken: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('typing'), isTyping: z.boolean() }),
  visitorReceiptSchema.extend({ type: z.literal('receipt') }),
]);
export type VisitorClientFrame = z.infer<typeof visitorClientFrameSchema>;

export type VisitorServerFrame =
  | { type: 'subscribed' }
  | { type: 'pong' }
  | { type: 'message.updated'; payload: VisitorMessage }
  | { type: 'readState.updated'; payload: { staffReadSequence: number } }
  | { type: 'typing.updated'; payload: { isTyping: boolean } };
