import { channelCapabilities, type DeliveryErrorCode } from '@inbox/domain';
import type { OutboundAttachment, OutboundContent, OutboundMessage } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { getOutboundAttachment } from '../media/outbound-attachment';
import { findTemplate } from '../templates/templates';
import { formatCallbackData } from './callback-data';
import type { DeliveryLease } from './delivery-lease';
import { isWindowOpenForSender } from './delivery-target';

/** The attachment or template of a stored message is no longer available. */
export class UndeliverableMessageError extends Error {
  constructor(
    messageId: string,
    readonly errorCode: DeliveryErrorCode,
  ) {
    super(`Cannot deliver messageId=${messageId}: errorCode=${errorCode}`);
  }
}

export async function createOutboundMessage(context: ServerContext, lease: DeliveryLease): Promise<OutboundMessage> {
  const { message, target } = lease;
  const now = context.clock.now();
  return {
    id: message.id,
    recipient: target.recipient,
    content: await createContent(context, lease),
    quotedProviderMessageId: await findQuotedProviderMessageId(context.database, lease),
    callbackData: formatCallbackData(message),
    requiresHumanAgentTag:
      isWindowOpenForSender(target, message.senderType, now) && !isWindowOpenForSender(target, 'bot', now),
  };
}

async function createContent(context: ServerContext, lease: DeliveryLease): Promise<OutboundContent> {
  const { kind, body, content } = lease.message;
  if (kind === 'template') {
    return createTemplateContent(context, lease);
  }
  if (kind !== 'text') {
    return { type: 'attachment', attachment: await getRequiredAttachment(context, lease), caption: body };
  }
  const text = body ?? '';
  return content?.type === 'choices' ? { type: 'choices', text, labels: content.labels } : { type: 'text', text };
}

async function createTemplateContent(context: ServerContext, lease: DeliveryLease): Promise<OutboundContent> {
  const { id, channelId, templateId, templateVars } = lease.message;
  const template = templateId === null ? undefined : await findTemplate(context.database, channelId, templateId);
  if (!template?.approved) {
    throw new UndeliverableMessageError(id, 'template_rejected');
  }
  const hasMediaHeader = template.header !== null && template.header.format !== 'text';
  const headerAttachment = hasMediaHeader ? await getRequiredAttachment(context, lease) : null;
  return { type: 'template', template, values: templateVars ?? [], headerAttachment };
}

async function getRequiredAttachment(
  context: ServerContext,
  { message, target }: DeliveryLease,
): Promise<OutboundAttachment> {
  const attachment = await getOutboundAttachment(context, message.id, target.channel.type);
  if (attachment === null) {
    throw new UndeliverableMessageError(message.id, 'media_rejected');
  }
  return attachment;
}

async function findQuotedProviderMessageId(
  database: Database,
  { message, target }: DeliveryLease,
): Promise<string | null> {
  if (message.replyToId === null || !channelCapabilities[target.channel.type].supportsQuoting) {
    return null;
  }
  const quotedMessage = await database
    .selectFrom('messages')
    .select('providerMessageId')
    .where('id', '=', message.replyToId)
    .where('status', '!=', 'failed')
    .executeTakeFirst();
  return quotedMessage?.providerMessageId ?? null;
}
