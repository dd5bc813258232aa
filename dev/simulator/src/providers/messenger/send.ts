import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { acceptMessage } from '../../accept-message';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { fileSchema } from '../../schemas';
import { createJsonFieldSchema } from '../json-field-schema';
import { createGraphError, parseGraphInput } from '../meta/graph-errors';
import { createTextSchema } from '../text-schema';
import { attachmentSchema, resolveAttachment } from './attachments';

const REPLY_WINDOW_HOURS = 24;
const HUMAN_AGENT_WINDOW_HOURS = 7 * 24;
const MAX_INSTAGRAM_TEXT_BYTES = 1000;
const kindsByAttachmentType = { image: 'image', audio: 'voice', video: 'video', file: 'document' };

const recipientSchema = createJsonFieldSchema(z.object({ id: z.string() }));

const senderActionSchema = z.object({
  recipient: recipientSchema,
  sender_action: z.enum(['mark_seen', 'typing_on', 'typing_off']),
});

const quickReplySchema = z.object({
  content_type: z.literal('text'),
  title: createTextSchema(20),
  payload: createTextSchema(1000),
});

const messageSchema = z
  .object({
    text: createTextSchema(1999).optional(),
    attachment: attachmentSchema.optional(),
    quick_replies: z.array(quickReplySchema).min(1).max(13).optional(),
    metadata: z.string().max(999).optional(),
  })
  .refine(({ text, attachment }) => !text !== !attachment, 'Requires exactly one of text and attachment');

const sendRequestSchema = z
  .object({
    recipient: recipientSchema,
    messaging_type: z.enum(['RESPONSE', 'UPDATE', 'MESSAGE_TAG']).optional(),
    tag: z.literal('HUMAN_AGENT').optional(),
    message: createJsonFieldSchema(messageSchema),
    reply_to: createJsonFieldSchema(z.object({ mid: z.string() })).optional(),
    filedata: fileSchema.optional(),
  })
  .refine(
    (body) => (body.messaging_type === 'MESSAGE_TAG') === (body.tag !== undefined),
    'tag and MESSAGE_TAG require each other',
  );

export async function handleMessengerSend(account: SimulatedAccount, request: FastifyRequest): Promise<object> {
  const senderAction = senderActionSchema.safeParse(request.body).data;
  if (senderAction) {
    return { recipient_id: getRecipient(account, senderAction.recipient.id).id };
  }

  const { recipient, tag, message, reply_to, filedata } = parseGraphInput(sendRequestSchema, request.body);
  const customer = getRecipient(account, recipient.id);
  checkReplyWindow(customer, tag !== undefined);
  if (account.type === 'instagram' && Buffer.byteLength(message.text ?? '') > MAX_INSTAGRAM_TEXT_BYTES) {
    throw createGraphError('invalidParameter', `message.text exceeds maxBytes=${MAX_INSTAGRAM_TEXT_BYTES}`);
  }

  const acceptedMessage = await acceptMessage(request, customer, {
    kind: message.attachment ? kindsByAttachmentType[message.attachment.type] : 'text',
    text: message.text,
    file: message.attachment && (await resolveAttachment(account, message.attachment, filedata)),
    buttons: message.quick_replies?.map(({ title, payload }) => ({ text: title, payload })),
    quotedMessageId: reply_to?.mid,
    callbackData: message.metadata,
  });
  return { recipient_id: customer.id, message_id: acceptedMessage.id };
}

function getRecipient(account: SimulatedAccount, recipientId: string): SimulatedCustomer {
  const customer = account.findCustomer(recipientId);
  if (!customer) {
    throw createGraphError('unknownRecipient', `No user has recipient.id=${recipientId}`);
  }
  return customer;
}

function checkReplyWindow(customer: SimulatedCustomer, hasHumanAgentTag: boolean): void {
  const { type, humanAgent } = customer.account;
  if (hasHumanAgentTag && !humanAgent) {
    throw createGraphError('appNotReviewed', 'The app is not approved for tag=HUMAN_AGENT');
  }
  const windowHours = hasHumanAgentTag ? HUMAN_AGENT_WINDOW_HOURS : REPLY_WINDOW_HOURS;
  if (!customer.hasWrittenWithin(windowHours)) {
    const errorName = type === 'instagram' ? 'instagramWindowClosed' : 'messengerWindowClosed';
    throw createGraphError(errorName, `The recipient has not written within windowHours=${windowHours}`);
  }
}
