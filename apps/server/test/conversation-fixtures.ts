import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@inbox/domain';
import { lockConversation } from '../src/modules/conversations/conversation-access';
import { appendMessage } from '../src/modules/messages/append-message';

/**
 * Creates a contact and a conversation with one unread customer message, and returns the conversation's row.
 * `contact` sets columns of the contact, and the remaining options set columns of the conversation.
 */
export async function createTestConversation(server, channel, { contact = {}, body = 'Hello', ...columns } = {}) {
  const { database } = server;
  const { id: channelId, workspaceId } = channel;
  const name = contact.name ?? 'Layla Hassan';
  const [id, contactId, contactChannelId] = [randomUUID(), randomUUID(), randomUUID()];
  const externalUserId = `SA.${randomUUID().replaceAll('-', '')}`;
  const now = server.clock.now();

  await database
    .insertInto('contacts')
    .values({ ...contact, id: contactId, workspaceId, name, normalizedName: normalizeSearchText(name) })
    .execute();
  await database
    .insertInto('contactChannels')
    .values({ id: contactChannelId, contactId, channelId, externalUserId })
    .execute();
  await database
    .insertInto('conversations')
    .values({ id, workspaceId, channelId, contactId, contactChannelId, lastMessageAt: now })
    .execute();

  const changes = { inboundCount: 1, lastInboundAt: now, needsReplySince: now, ...columns };
  const { conversation } = await appendTestMessage(server, id, { body }, changes);
  return { ...conversation, externalUserId };
}

/** Stores a message, a customer's text by default, without applying any rule. Returns `{ messageId, conversation }`. */
export function appendTestMessage(server, conversationId, columns = {}, conversationChanges = {}) {
  const message = {
    senderType: 'customer',
    kind: 'text',
    status: 'delivered',
    providerMessageId: randomUUID(),
    createdAt: server.clock.now(),
    ...columns,
  };
  return server.database.transaction().execute(async (transaction) => {
    const conversation = await lockConversation(transaction, conversationId);
    return appendMessage(transaction, conversation, message, conversationChanges);
  });
}
