import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { acceptMessage, failDelivery } from '../../accept-message';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { isMonoOpus } from '../../media/file-format';
import type { ThreadMessageContent } from '../../thread-message';
import { createGraphError, parseGraphInput } from '../meta/graph-errors';
import { createTextSchema } from '../text-schema';
import { mediaReferenceSchema, resolveMedia } from './media';
import { renderTemplate, templateRequestSchema } from './templates';

const REPLY_WINDOW_HOURS = 24;
const WINDOW_CLOSED_CODE = 131047;

const readReceiptSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  status: z.literal('read'),
  message_id: z.string(),
});

const replyButtonSchema = z.object({
  type: z.literal('reply'),
  reply: z.object({ id: createTextSchema(256), title: createTextSchema(20) }),
});
const listRowSchema = z.object({ id: createTextSchema(200), title: createTextSchema(24) });

const interactiveSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('button'),
    body: z.object({ text: createTextSchema(1024) }),
    action: z.object({ buttons: z.array(replyButtonSchema).min(1).max(3) }),
  }),
  z.object({
    type: z.literal('list'),
    body: z.object({ text: createTextSchema(4096) }),
    action: z.object({
      button: createTextSchema(20),
      sections: z.array(z.object({ rows: z.array(listRowSchema).min(1).max(10) })).min(1),
    }),
  }),
]);

const captionedMediaSchema = mediaReferenceSchema.extend({ caption: createTextSchema(1024).optional() });

const baseSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  recipient_type: z.literal('individual').optional(),
  to: z
    .string()
    .regex(/^\+\d{7,15}$/)
    .optional(),
  recipient: z
    .string()
    .regex(/^[A-Z]{2}\.(ENT\.)?[A-Za-z0-9]{1,128}$/)
    .optional(),
  context: z.object({ message_id: z.string() }).optional(),
  biz_opaque_callback_data: z.string().max(512).optional(),
});

const sendRequestSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('text'), text: z.object({ body: createTextSchema(4096) }) }),
  baseSchema.extend({ type: z.literal('image'), image: captionedMediaSchema.strict() }),
  baseSchema.extend({ type: z.literal('video'), video: captionedMediaSchema.strict() }),
  baseSchema.extend({
    type: z.literal('document'),
    document: captionedMediaSchema.extend({ filename: z.string().optional() }),
  }),
  baseSchema.extend({
    type: z.literal('audio'),
    audio: mediaReferenceSchema.extend({ voice: z.boolean().optional() }).strict(),
  }),
  baseSchema.extend({ type: z.literal('interactive'), interactive: interactiveSchema }),
  baseSchema.extend({ type: z.literal('template'), template: templateRequestSchema }),
]);
type SendRequest = z.infer<typeof sendRequestSchema>;

export async function handleWhatsappSend(account: SimulatedAccount, request: FastifyRequest): Promise<object> {
  if (readReceiptSchema.safeParse(request.body).success) {
    return { success: true };
  }

  const body = parseGraphInput(sendRequestSchema, request.body);
  const customer = resolveRecipient(account, body);
  const content = {
    ...(await readContent(account, body)),
    quotedMessageId: body.context?.message_id,
    callbackData: body.biz_opaque_callback_data,
  };
  // Meta accepts free text outside the window, and reports the failure only in a status.
  const isDeliverable = body.type === 'template' || customer.hasWrittenWithin(REPLY_WINDOW_HOURS);
  const message = isDeliverable
    ? await acceptMessage(request, customer, content)
    : failDelivery(customer, content, WINDOW_CLOSED_CODE);

  const contact = body.to ? { input: body.to, wa_id: customer.phone } : { input: body.recipient, user_id: customer.id };
  return { messaging_product: 'whatsapp', contacts: [contact], messages: [{ id: message.id }] };
}

function resolveRecipient(account: SimulatedAccount, { to, recipient }: SendRequest): SimulatedCustomer {
  if (to !== undefined) {
    const phone = to.slice(1);
    return (
      account.customers.find((customer) => customer.phone === phone) ?? account.createCustomer({ name: to, phone })
    );
  }
  if (recipient === undefined) {
    throw createGraphError('invalidParameter', 'Either to or recipient is required');
  }
  const customer = account.findCustomer(recipient);
  if (!customer) {
    throw createGraphError('recipientUnreachable', `No user has recipient=${recipient}`);
  }
  return customer;
}

async function readContent(account: SimulatedAccount, body: SendRequest): Promise<ThreadMessageContent> {
  const { state } = account;
  switch (body.type) {
    case 'text':
      return { kind: 'text', text: body.text.body };
    case 'image':
      return { kind: 'image', text: body.image.caption, file: await resolveMedia(state, 'image', body.image) };
    case 'video':
      return { kind: 'video', text: body.video.caption, file: await resolveMedia(state, 'video', body.video) };
    case 'document': {
      const file = await resolveMedia(state, 'document', body.document);
      const fileName = body.document.filename ?? 'Untitled';
      return { kind: 'document', text: body.document.caption, file: { ...file, fileName } };
    }
    case 'audio': {
      const file = await resolveMedia(state, 'audio', body.audio);
      if (body.audio.voice && !isMonoOpus(file.bytes)) {
        throw createGraphError('mediaRefused', 'voice=true requires mono Ogg/Opus');
      }
      return { kind: body.audio.voice ? 'voice' : 'audio', file };
    }
    case 'interactive':
      return readInteractiveContent(body.interactive);
    case 'template':
      return renderTemplate(account, body.template);
  }
}

function readInteractiveContent(interactive: z.infer<typeof interactiveSchema>): ThreadMessageContent {
  const choices =
    interactive.type === 'button'
      ? interactive.action.buttons.map((button) => button.reply)
      : interactive.action.sections.flatMap((section) => section.rows);
  const buttons = choices.map(({ id, title }) => ({ text: title, payload: id }));
  return { kind: 'text', text: interactive.body.text, buttons };
}
