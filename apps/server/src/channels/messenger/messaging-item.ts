import type { MessageOrigin } from '@inbox/domain';
import { z } from 'zod';
import {
  createListSchema,
  flagSchema,
  ignoreInvalid,
  optionalIdSchema,
  optionalTextSchema,
  optionalTimestampSchema,
  optionalUrlSchema,
  providerIdSchema,
  providerTextSchema,
  rawListSchema,
} from '../provider-schemas';

const participantSchema = ignoreInvalid(z.object({ id: providerIdSchema }));

/** A referral from another source, such as a short link, has nothing to show. */
const adReferralSchema = ignoreInvalid(
  z
    .object({
      source: z.literal('ADS'),
      ads_context_data: ignoreInvalid(z.object({ ad_title: optionalTextSchema })),
    })
    .transform(({ ads_context_data: ad }): MessageOrigin => {
      return { type: 'ad', headline: ad?.ad_title ?? null, body: null, url: null };
    }),
);

const productReferralSchema = z
  .object({ product: z.object({ id: providerIdSchema }) })
  .transform(({ product }): MessageOrigin => ({ type: 'product', productId: product.id }));

const storyReplySchema = z
  .object({ url: optionalUrlSchema })
  .transform(({ url = null }): MessageOrigin => ({ type: 'story_reply', url }));

const messageSchema = z.object({
  mid: optionalIdSchema,
  text: optionalTextSchema,
  attachments: rawListSchema,
  quick_reply: ignoreInvalid(z.object({ payload: optionalTextSchema })),
  reply_to: ignoreInvalid(z.object({ mid: optionalIdSchema, story: ignoreInvalid(storyReplySchema) })),
  referral: ignoreInvalid(z.union([productReferralSchema, adReferralSchema])),
  metadata: optionalTextSchema,
  admin_text: optionalTextSchema,
  is_echo: flagSchema,
  is_deleted: flagSchema,
});
export type WebhookMessage = z.infer<typeof messageSchema>;

const postbackSchema = z.object({
  mid: optionalIdSchema,
  title: optionalTextSchema,
  payload: optionalTextSchema,
  referral: adReferralSchema,
});
export type Postback = z.infer<typeof postbackSchema>;

const receiptSchema = z.object({
  mid: optionalIdSchema,
  mids: createListSchema(providerIdSchema),
  watermark: optionalTimestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

/** One item of `entry.messaging` on Messenger or Instagram. It has one of the keys that follow `timestamp`. */
export const messagingItemSchema = z.object({
  sender: participantSchema,
  recipient: participantSchema,
  timestamp: optionalTimestampSchema,
  message: messageSchema.optional(),
  postback: postbackSchema.optional(),
  referral: adReferralSchema,
  message_edit: z.object({ mid: providerIdSchema, text: providerTextSchema }).optional(),
  reaction: z.object({ mid: providerIdSchema, action: z.string(), emoji: optionalTextSchema }).optional(),
  delivery: receiptSchema.optional(),
  read: receiptSchema.optional(),
});
export type MessagingItem = z.infer<typeof messagingItemSchema>;
