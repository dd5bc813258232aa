import { mediaKindSchema } from '@inbox/domain';
import { z } from 'zod';
import type { InboundEvent } from '../inbound-event';
import { providerIdSchema, providerTextSchema, providerUrlSchema } from '../provider-schemas';

const MAX_EVENT_COUNT = 1000;
const MAX_ATTACHMENT_COUNT = 30;
/** Some languages write an unset time as the year 1. With an offset that is the year 0, which PostgreSQL refuses. */
const MIN_TIMESTAMP = new Date(0);

/** Many JSON serializers write null for a field that is not set. */
function allowAbsent<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const timestampSchema = allowAbsent(
  z.iso
    .datetime({ offset: true })
    .transform((time) => new Date(time))
    .refine((time) => time >= MIN_TIMESTAMP, 'Expected a time in 1970 or later'),
);

const attachmentSchema = z
  .object({
    kind: mediaKindSchema,
    url: providerUrlSchema,
    mime: allowAbsent(providerTextSchema),
    fileName: allowAbsent(providerTextSchema),
  })
  .transform(({ url, ...attachment }) => ({ ...attachment, providerReference: url }));

const messageSchema = z
  .object({
    type: z.literal('message'),
    id: providerIdSchema,
    customer: z.object({ id: providerIdSchema, name: allowAbsent(providerTextSchema) }),
    timestamp: timestampSchema,
    text: allowAbsent(providerTextSchema),
    attachments: allowAbsent(z.array(attachmentSchema).max(MAX_ATTACHMENT_COUNT)),
    replyToId: allowAbsent(providerIdSchema),
  })
  .refine(({ text = '', attachments = [] }) => text !== '' || attachments.length > 0, 'Expected text or attachments');

const updateSchema = z.object({ messageId: providerIdSchema, timestamp: timestampSchema });

const eventSchema = z.discriminatedUnion('type', [
  messageSchema,
  updateSchema.extend({ type: z.literal('edit'), text: providerTextSchema }),
  updateSchema.extend({ type: z.literal('unsend') }),
  updateSchema.extend({ type: z.literal('reaction'), emoji: providerTextSchema.min(1).nullable() }),
  updateSchema.extend({ type: z.literal('status'), status: z.enum(['sent', 'delivered', 'read', 'failed']) }),
]);

/** The business controls the sender of this body, so an invalid event refuses the request instead of being skipped. */
export const signedHttpBodySchema = z.object({
  events: z.array(eventSchema.transform(toInboundEvent)).max(MAX_EVENT_COUNT),
});

function toInboundEvent(event: z.infer<typeof eventSchema>): InboundEvent {
  if (event.type === 'message') {
    return toMessageEvent(event);
  }

  const { messageId: providerMessageId, timestamp } = event;
  switch (event.type) {
    case 'edit':
      return { type: 'edit', providerMessageId, timestamp, body: event.text };
    case 'unsend':
      return { type: 'unsend', providerMessageId, timestamp };
    case 'reaction':
      return { type: 'reaction', providerMessageId, timestamp, emoji: event.emoji };
    case 'status': {
      const errorCode = event.status === 'failed' ? 'provider_rejected' : null;
      return { type: 'status', providerMessageId, callbackData: providerMessageId, status: event.status, errorCode };
    }
  }
}

function toMessageEvent(event: z.infer<typeof messageSchema>): InboundEvent {
  const { id, customer, timestamp, text, attachments = [], replyToId } = event;
  return {
    type: 'message',
    customer: { externalUserId: customer.id, externalPhone: null, name: customer.name },
    message: {
      providerMessageId: id,
      timestamp,
      kind: attachments[0]?.kind ?? 'text',
      body: text,
      attachments,
      quotedProviderMessageId: replyToId,
    },
  };
}
