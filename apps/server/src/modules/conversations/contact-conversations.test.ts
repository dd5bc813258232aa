import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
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
  it('does not deadlock with a transaction that locks conversations in contact order', async () => {
    const { admin, conversations } = await createTwoConversations();
    const [firstConversation, { id: secondId, contactId }] = conversations;
    await admin.put(`/conversations/${firstConversation.id}/participants/${contactId}`);
    const transaction = await server.database.startTransaction().execute();
    await lockConversation(transaction, firstConversation.id);

    const response = admin.patch(`/contacts/${contactId}`, { name: 'Dana' });
    await expect.poll(countBlockedQueries).toBe(1);
    await lockConversation(transaction, secondId);
    await transaction.commit().execute();

    expect((await response).status).toBe(200);
  });
});
