import type { EchoEvent } from '../../../channels/inbound-event';
import { matchOwnEcho } from '../../delivery/delivery-status';
import { stopBot } from '../../flows/stop-bot';
import { createInboundAttachments } from '../../media/attachments';
import { appendMessage } from '../../messages/append-message';
import { getCustomerRecord } from '../customers/customer-conversations';
import { upsertCustomers } from '../customers/upsert-customers';
import { resolveEventTime, type IngestScope } from '../ingest-transaction';
import { findProviderMessage, toNewMessage } from './provider-messages';

/** Stores a reply that staff wrote in another application. The echo of this server's own message stores nothing. */
export async function storeEcho(scope: IngestScope, event: EchoEvent): Promise<void> {
  const { transaction, channel, now } = scope;
  const { customer, message, callbackData = null } = event;
  const { providerMessageId, body = null, timestamp, attachments = [] } = message;
  const { conversation } = getCustomerRecord(await upsertCustomers(scope, [customer]), customer);
  if (await matchOwnEcho(transaction, conversation, { providerMessageId, callbackData, body }, now)) {
    return;
  }

  // A late echo does not answer a customer message that was written after it.
  const isAnswer =
    conversation.lastInboundAt === null || conversation.lastInboundAt <= resolveEventTime(timestamp, now);
  const quotedMessage = await findProviderMessage(transaction, conversation, message.quotedProviderMessageId);
  const { messageId, conversation: updatedConversation } = await appendMessage(
    transaction,
    conversation,
    { ...toNewMessage(message, 'external_app', now), replyToId: quotedMessage?.id },
    { needsReplySince: isAnswer ? null : conversation.needsReplySince, isBotStoppedByStaff: true },
  );
  await createInboundAttachments(transaction, { workspaceId: channel.workspaceId, messageId }, attachments);
  await stopBot(transaction, updatedConversation, { event: { type: 'bot_takeover' }, actorUserId: null, now });
}
