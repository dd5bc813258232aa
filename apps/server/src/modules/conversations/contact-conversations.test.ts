import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { lockConversation } from './conversation-access';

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

  it('does not deadlock with a transaction that locks conversations in contact order', async () => {
    const { admin, conversations } = await createConversationsWithParticipant();
    const transaction = await server.database.startTransaction().execute();
    await lockConversation(transaction, conversations[0].id);

    const response = importValue(admin, [conversations[1]], 'name', 'Dana');
    await expect.poll(countBlockedQueries).toBe(1);
    await lockConversation(transaction, conversations[1].id);
    await transaction.commit().execute();

    expect((await response).status).toBe(200);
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
