import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { removeContactConversations } from './contact-conversations';
import { lockConversation } from './conversation-access';
import { updateConversation } from './conversation-changes';

const server = await setUpTestServer();

/** The conversations are in contact order. */
async function createTwoConversations() {
  const { admin, workspaceId } = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspaceId);
  const conversations = [await createTestConversation(server, channel), await createTestConversation(server, channel)];
  return { admin, conversations: sortBy(conversations, ['contactId']) };
}

/** The contact of the second conversation is a participant of the first. */
async function createConversationsWithParticipant() {
  const { admin, conversations } = await createTwoConversations();
  await admin.put(`/conversations/${conversations[0].id}/participants/${conversations[1].contactId}`);
  return { admin, conversations };
}

function importValue(admin, conversations, target, value) {
  return admin.post('/admin/contacts/import', {
    columns: ['id', target].map((name) => ({ header: '', target: name, dateOrder: null, decimalSeparator: null })),
    rows: conversations.map(({ contactId }, index) => ({ rowNumber: index + 1, cells: [contactId, value] })),
  });
}

async function countBlockedQueries() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(server.database)).rows.length;
}

describe('an import', () => {
  it('publishes the conversation of a renamed contact', async () => {
    const { admin, conversations } = await createTwoConversations();
    const socket = await subscribeSocket(server, admin);

    await importValue(admin, conversations, 'name', 'Dana');

    expect(await socket.waitForFrame('conversation.updated')).toMatchObject({ contact: { name: 'Dana' } });
  });

  it('records a block in the thread', async () => {
    const { admin, conversations } = await createTwoConversations();

    await importValue(admin, conversations, 'blocked', 'yes');

    const { body: history } = await admin.get(`/conversations/${conversations[0].id}/messages`);
    expect(history.items[0].content.event).toEqual({ type: 'block_changed', blocked: true });
  });
});

describe('renaming a participant', () => {
  it('publishes the conversation that lists them', async () => {
    const { admin, conversations } = await createTwoConversations();
    const { body: participant } = await admin.post('/contacts', { name: 'Omar' });
    await admin.put(`/conversations/${conversations[0].id}/participants/${participant.id}`);
    const socket = await subscribeSocket(server, admin);

    await admin.patch(`/contacts/${participant.id}`, { name: 'Dana' });

    expect(await socket.waitForFrame('conversation.updated')).toMatchObject({ participants: [{ name: 'Dana' }] });
  });

  it('does not wait for the lock of the conversation that lists them', async () => {
    const { admin, conversations } = await createConversationsWithParticipant();
    const transaction = await server.database.startTransaction().execute();
    onTestFinished(() => transaction.commit().execute());
    await lockConversation(transaction, conversations[0].id);

    const response = await admin.patch(`/contacts/${conversations[1].contactId}`, { name: 'Dana' });

    expect(response.status).toBe(200);
  });
});

describe('a transaction that locks conversations in contact order', () => {
  it.each([
    ['import', (admin, conversation) => importValue(admin, [conversation], 'name', 'Dana'), 200],
    ['deletion', (admin, { contactId }) => admin.delete(`/contacts/${contactId}`), 204],
  ])('does not deadlock with the %s of a participant', async (_action, sendRequest, expectedStatus) => {
    const { admin, conversations } = await createConversationsWithParticipant();
    const transaction = await server.database.startTransaction().execute();
    await lockConversation(transaction, conversations[0].id);

    const response = sendRequest(admin, conversations[1]);
    await expect.poll(countBlockedQueries).toBe(1);
    await lockConversation(transaction, conversations[1].id);
    await transaction.commit().execute();

    expect((await response).status).toBe(expectedStatus);
  });
});

describe('deleting a contact', () => {
  it('does not fail a concurrent request to mark all conversations read', async () => {
    const { admin, conversations } = await createTwoConversations();
    const transaction = await server.database.startTransaction().execute();
    await removeContactConversations(transaction, conversations[0].contactId);

    const response = admin.post('/conversations/mark-all-read');
    await expect.poll(countBlockedQueries).toBe(1);
    await transaction.commit().execute();

    expect((await response).status).toBe(204);
  });
});

// PostgreSQL checks the foreign keys again when a transaction updates a row for the second time.
describe('a transaction that updates a conversation twice', () => {
  it.each([
    ['an import', (admin, conversation) => importValue(admin, [conversation], 'name', 'Dana')],
    [
      'a block with a new phone number',
      (admin, { contactId }) => admin.patch(`/contacts/${contactId}`, { blocked: true, phone: '+966500000009' }),
    ],
  ])('does not deadlock with %s', async (_action, sendRequest) => {
    const { admin, conversations } = await createTwoConversations();
    const transaction = await server.database.startTransaction().execute();
    const conversation = await updateConversation(transaction, conversations[0], { tracked: true });

    const response = sendRequest(admin, conversation);
    await expect.poll(countBlockedQueries).toBe(1);
    await updateConversation(transaction, conversation, { tracked: false });
    await transaction.commit().execute();

    expect((await response).status).toBe(200);
  });
});
