import { z } from 'zod';

const providerTypeSchema = z.enum(['whatsapp', 'messenger', 'instagram', 'telegram', 'other']);
export type ProviderType = z.infer<typeof providerTypeSchema>;

/** Every omitted identifier and credential is generated. */
export const accountOptionsSchema = z.object({
  type: providerTypeSchema,
  name: z.string().optional(),
  address: z.string().optional().describe('The phone number or username that customers see.'),
  externalId: z.string().optional(),
  businessAccountId: z.string().optional(),
  token: z.string().optional(),
  secret: z.string().optional(),
  webhookUrl: z.string().optional(),
  instagramLogin: z.enum(['facebook', 'instagram']).optional(),
  humanAgent: z.boolean().optional().describe('The Meta app is approved for the HUMAN_AGENT tag.'),
});
export type AccountOptions = z.infer<typeof accountOptionsSchema>;

export const customerOptionsSchema = z.object({
  id: z.string().optional(),
  name: z.string().optional(),
  phone: z.string().nullish().describe('Digits without "+". Null hides the number, as a WhatsApp username does.'),
  username: z.string().optional(),
  lastMessageAt: z.coerce.date().optional().describe('Opens the reply window without a webhook.'),
});
export type CustomerOptions = z.infer<typeof customerOptionsSchema>;

const base64BytesSchema = z.base64().transform((text): Buffer => Buffer.from(text, 'base64'));

export const fileSchema = z.object({
  bytes: z.union([z.custom<Buffer>((value) => Buffer.isBuffer(value)), base64BytesSchema]),
  mime: z.string(),
  fileName: z.string(),
});
export type SimulatedFile = z.infer<typeof fileSchema>;

export const mediaKindSchema = z.enum(['image', 'video', 'voice', 'audio', 'document', 'sticker']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const customerContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['text', 'ad_reply', 'story_reply']), text: z.string() }),
  z.object({ kind: mediaKindSchema, text: z.string().optional(), file: fileSchema.optional() }),
  z.object({ kind: z.literal('location'), latitude: z.number(), longitude: z.number(), name: z.string().optional() }),
  z.object({ kind: z.literal('contact_card'), name: z.string(), phone: z.string() }),
  z.object({ kind: z.literal('order'), productId: z.string(), quantity: z.number(), unitPrice: z.number() }),
  z.object({ kind: z.literal('button_reply'), text: z.string(), payload: z.string() }),
  z.object({ kind: z.literal('reaction'), targetMessageId: z.string(), emoji: z.string().nullable() }),
  z.object({ kind: z.literal('edit'), targetMessageId: z.string(), text: z.string() }),
  z.object({ kind: z.literal('unsend'), targetMessageId: z.string() }),
  z.object({ kind: z.enum(['story_mention', 'unsupported']) }),
]);
export type CustomerContent = z.infer<typeof customerContentSchema>;
export type CustomerContentKind = CustomerContent['kind'];

export const sendOptionsSchema = z.object({
  messageId: z.string().optional().describe('Repeating an ID sends a duplicate webhook.'),
  sentAt: z.coerce.date().optional(),
  quotedMessageId: z.string().optional(),
});
export type SendOptions = z.infer<typeof sendOptionsSchema>;

export const deliveryStatusSchema = z.enum(['sent', 'delivered', 'read', 'failed']);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

const rejectionReasonSchema = z.enum(['recipient_unavailable', 'rate_limited', 'server_error']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

/** Only `reject` keeps the message from the provider. With every other fault the provider accepts it first. */
export const faultSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reject'), reason: rejectionReasonSchema }),
  z.object({ type: z.literal('fail_delivery') }),
  z.object({ type: z.literal('delay_response'), delayMs: z.int().min(0) }),
  z.object({ type: z.literal('drop_response') }),
]);
export type Fault = z.infer<typeof faultSchema>;
