import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@inbox/domain';
import { createBulkInsert } from '../src/database/bulk-writes';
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

/** Creates many unread conversations without message rows, and returns their IDs. `name` is each contact's name. */
export async function insertTestConversations(server, channel, conversationCount, { name = '', ...columns } = {}) {
  const { id: channelId, workspaceId } = channel;
  const ids = Array.from({ length: conversationCount }, () => randomUUID());
  const insertRows = (table, createRow) => createBulkInsert(table, ids.map(createRow)).execute(server.database);

  await insertRows('contacts', (id) => ({ id, workspaceId, name, normalizedName: normalizeSearchText(name) }));
  await insertRows('contactChannels', (id) => ({ id, contactId: id, channelId, externalUserId: id }));
  await insertRows('conversations', (id) => ({
    id,
    workspaceId,
    channelId,
    contactId: id,
    contactChannelId: id,
    inboundCount: 1,
    lastMessageAt: server.clock.now(),
    lastMessage: { id, kind: 'text', direction: 'in', status: 'delivered', unsentAt: null, durationSec: null },
    ...columns,
  }));
  return ids;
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
