import { max as getLatestDate } from 'date-fns/max';
import type { CustomerMessageEvent, EchoEvent, ProviderMessage } from '../../channels/inbound-event';
import type { Transaction } from '../../database/database';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import type { ConversationChanges } from '../conversations/conversation-changes';
import { matchOwnEcho } from '../delivery/delivery-status';
import { triggerFlows } from '../flows/flow-triggers';
import { handOffToStaff, stopBot } from '../flows/stop-bot';
import { createInboundAttachments } from '../media/attachments';
import { appendMessage, appendSystemMessage, type NewMessage } from '../messages/append-message';
import { enqueueNotification } from '../push/notify-members';
import { upsertCustomer } from './customers/upsert-customer';
import { resolveEventTime, type IngestScope } from './ingest-transaction';

/** Stores a customer's message, applies its effects on the conversation, and returns the message's ID. */
export async function storeCustomerMessage(scope: IngestScope, event: CustomerMessageEvent): Promise<string> {
  const { transaction, now } = scope;
  const { contact, conversation } = await upsertCustomer(scope, event.customer);
  const sentAt = resolveEventTime(event.message.timestamp, now);
  const lastInboundAt = getLatestDate([conversation.lastInboundAt ?? sentAt, sentAt]);

  if (contact.blocked) {
    const { messageId } = await appendProviderMessage(scope, conversation, 'customer', event.message, {
      lastInboundAt,
    });
    return messageId;
  }

  const isNewOrReopened = conversation.lastMessage === null || conversation.status !== 'open';
  const openConversation = await reopenConversation(scope, conversation);
  const stored = await appendProviderMessage(scope, openConversation, 'customer', event.message, {
    lastInboundAt,
    inboundCount: conversation.inboundCount + 1,
    needsReplySince: conversation.needsReplySince ?? now,
    snoozedUntil: null,
    windowReminderSentAt: null,
  });

  const isHandledByBot = await passToBot(scope, stored.conversation, event, isNewOrReopened);
  if (!isHandledByBot) {
    const { messageId } = stored;
    await enqueueNotification(transaction, { type: 'new_message', conversationId: conversation.id, messageId });
  }
  return stored.messageId;
}

/** Stores a reply that staff wrote in another application. The echo of this server's own message stores nothing. */
export async function storeEcho(scope: IngestScope, event: EchoEvent): Promise<void> {
  const { transaction, now } = scope;
  const { customer, message, callbackData = null } = event;
  const { providerMessageId, body = null, timestamp } = message;
  const { conversation } = await upsertCustomer(scope, customer);
  if (await matchOwnEcho(transaction, conversation, { providerMessageId, callbackData, body }, now)) {
    return;
  }

  // A late echo does not answer a customer message that was written after it.
  const isAnswer =
    conversation.lastInboundAt === null || conversation.lastInboundAt <= resolveEventTime(timestamp, now);
  const stored = await appendProviderMessage(scope, conversation, 'external_app', message, {
    needsReplySince: isAnswer ? null : conversation.needsReplySince,
    isBotStoppedByStaff: true,
  });
  await stopBot(transaction, stored.conversation, { event: { type: 'bot_takeover' }, actorUserId: null, now });
}

/** Looks only in `conversation`, so that a webhook cannot refer to another customer's message. */
export async function findProviderMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  providerMessageId: string | undefined,
): Promise<Pick<MessageRow, 'id' | 'sequence'> | undefined> {
  if (providerMessageId === undefined) {
    return undefined;
  }
  return transaction
    .selectFrom('messages')
    .select(['id', 'sequence'])
    .where('channelId', '=', conversation.channelId)
    .where('providerMessageId', '=', providerMessageId)
    .where('conversationId', '=', conversation.id)
    .executeTakeFirst();
}

async function reopenConversation(
  { transaction, now }: IngestScope,
  conversation: ConversationRow,
): Promise<ConversationRow> {
  if (conversation.status === 'open') {
    return conversation;
  }
  return appendSystemMessage(
    transaction,
    conversation,
    { event: { type: 'status_changed', status: 'open' }, actorUserId: null, now },
    { status: 'open' },
  );
}

async function appendProviderMessage(
  { transaction, now }: IngestScope,
  conversation: ConversationRow,
  senderType: 'customer' | 'external_app',
  { attachments = [], timestamp, quotedProviderMessageId, ...columns }: ProviderMessage,
  changes: ConversationChanges,
): Promise<{ messageId: string; conversation: ConversationRow }> {
  const quotedMessage = await findProviderMessage(transaction, conversation, quotedProviderMessageId);
  const message: NewMessage = {
    ...columns,
    senderType,
    status: senderType === 'customer' ? 'delivered' : 'sent',
    replyToId: quotedMessage?.id,
    providerTimestamp: resolveEventTime(timestamp, now),
    createdAt: now,
  };
  const stored = await appendMessage(transaction, conversation, message, changes);

  const { workspaceId } = conversation;
  await createInboundAttachments(transaction, { workspaceId, messageId: stored.messageId }, attachments);
  return stored;
}

/** Returns true when a flow has the conversation. Staff are then notified when it hands off. */
async function passToBot(
  { transaction, channel, now }: IngestScope,
  conversation: ConversationRow,
  { message, isStandby = false }: CustomerMessageEvent,
  isNewOrReopened: boolean,
): Promise<boolean> {
  if (isStandby || !channel.active) {
    await handOffToStaff(transaction, conversation, { outcome: 'failed', now });
    return conversation.runningFlowName !== null;
  }

  const trigger = { body: message.body ?? null, defaultFlowId: channel.defaultFlowId, isNewOrReopened, now };
  const { runningFlowName } = await triggerFlows(transaction, conversation, trigger);
  return runningFlowName !== null;
}
