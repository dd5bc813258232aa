import { randomUUID } from 'node:crypto';
import { max as getLatestDate } from 'date-fns/max';
import { compact, uniqBy } from 'es-toolkit/array';
import type { CustomerMessageEvent } from '../../../channels/inbound-event';
import { createInboundAttachments } from '../../media/attachments';
import { appendMessages, createSystemMessage, type ConversationAppend } from '../../messages/append-message';
import { getCustomerRecord, type CustomerRecord } from '../customers/customer-conversations';
import { upsertCustomers } from '../customers/upsert-customers';
import type { IngestScope } from '../ingest-transaction';
import { findInConversation, loadProviderMessages, toNewMessage, type MessageReference } from './provider-messages';
import { routeMessages, type CustomerMessage } from './route-messages';

/**
 * Stores the messages that are not stored yet, applies their effects, and returns their IDs. For plain text, the number
 * of queries does not depend on the number of messages. `events` must be one step of `groupIntoSteps`.
 */
export async function storeCustomerMessages(scope: IngestScope, events: CustomerMessageEvent[]): Promise<string[]> {
  const { transaction, channel, now } = scope;
  const providerMessageIds = events.flatMap(({ message }) => [
    message.providerMessageId,
    message.quotedProviderMessageId,
  ]);
  const storedMessages = await loadProviderMessages(transaction, channel.id, compact(providerMessageIds));
  const newEvents = omitDuplicates(events, storedMessages);
  if (newEvents.length === 0) {
    return [];
  }

  const records = await upsertCustomers(
    scope,
    newEvents.map(({ customer }) => customer),
  );
  const messages = newEvents.map((event) => toCustomerMessage(event, getCustomerRecord(records, event.customer)));
  const appends = records.map((record) => createAppend(record, messages, storedMessages, now));
  const updatedConversations = await appendMessages(transaction, appends);

  for (const { id: messageId, attachments = [] } of messages) {
    await createInboundAttachments(transaction, { workspaceId: channel.workspaceId, messageId }, attachments);
  }
  await routeMessages(scope, updatedConversations, messages);
  return messages.map(({ id }) => id);
}

function omitDuplicates(events: CustomerMessageEvent[], storedMessages: MessageReference[]): CustomerMessageEvent[] {
  const storedIds = new Set(storedMessages.map(({ providerMessageId }) => providerMessageId));
  const distinctEvents = uniqBy(events, ({ message }) => message.providerMessageId);
  return distinctEvents.filter(({ message }) => !storedIds.has(message.providerMessageId));
}

function toCustomerMessage(
  { message, isStandby = false }: CustomerMessageEvent,
  sender: CustomerRecord,
): CustomerMessage {
  return { id: randomUUID(), conversationId: sender.conversation.id, sender, isStandby, ...message };
}

/** The messages of a blocked contact are stored, but are not unread and do not reopen the conversation. */
function createAppend(
  { contact, conversation }: CustomerRecord,
  newMessages: CustomerMessage[],
  storedMessages: MessageReference[],
  now: Date,
): ConversationAppend {
  const ownMessages = newMessages.filter(({ conversationId }) => conversationId === conversation.id);
  const messages = ownMessages.map((message, index) => {
    const quotableMessages = [...storedMessages, ...ownMessages.slice(0, index)];
    return {
      id: message.id,
      inboundCount: conversation.inboundCount + (contact.blocked ? 0 : index + 1),
      replyToId: findInConversation(quotableMessages, conversation.id, message.quotedProviderMessageId)?.id,
      ...toNewMessage(message, 'customer', now),
    };
  });
  const sentTimes = messages.map(({ providerTimestamp }) => providerTimestamp);
  const lastInboundAt = getLatestDate(compact([conversation.lastInboundAt, ...sentTimes]));
  if (contact.blocked) {
    return { conversation, messages, changes: { lastInboundAt } };
  }

  const reopenMessage = {
    inboundCount: conversation.inboundCount,
    ...createSystemMessage({ event: { type: 'status_changed', status: 'open' }, actorUserId: null, now }),
  };
  return {
    conversation,
    messages: conversation.status === 'open' ? messages : [reopenMessage, ...messages],
    changes: {
      status: 'open',
      lastInboundAt,
      inboundCount: conversation.inboundCount + messages.length,
      needsReplySince: conversation.needsReplySince ?? now,
      snoozedUntil: null,
      windowReminderSentAt: null,
    },
  };
}
