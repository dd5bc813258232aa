import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../../test/channel-fixtures';
import { insertTestConversations } from '../../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../../test/socket-client';
import { setUpTestServer } from '../../../../test/test-server';
import { createTestWorkspace } from '../../../../test/test-workspace';
import { BULK_READ_BATCH_SIZE, markClosedConversationsRead } from './bulk-read';

const server = await setUpTestServer();

/** The conversations share one `lastMessageAt`, so a batch ends between equal values. The first two are open. */
async function createWorkspaceWithTwoBatches() {
  const { workspaceId, agent } = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspaceId);
  const lastMessageAt = server.clock.now();
  await insertTestConversations(server, channel, 2, { lastMessageAt, status: 'open' });
  await insertTestConversations(server, channel, BULK_READ_BATCH_SIZE + 8, { lastMessageAt, status: 'resolved' });

  async function getUnreadCount() {
    await server.waitForJobs();
    return (await agent.get('/workspaces')).body.items[0].unreadCount;
  }
  return { agent, getUnreadCount };
}

describe('marking more than one batch of conversations as read', () => {
  it('leaves none unread', async () => {
    const { agent, getUnreadCount } = await createWorkspaceWithTwoBatches();

    await agent.post('/conversations/mark-all-read');

    expect(await getUnreadCount()).toBe(0);
  });

  it('tells the member’s clients to refetch again after the last batch', async () => {
    const { agent } = await createWorkspaceWithTwoBatches();
    const socket = await subscribeSocket(server, agent);

    await agent.post('/conversations/mark-all-read');

    await server.waitForJobs();
    await socket.flushEvents();
    expect(socket.getPayloads('resource.changed')).toHaveLength(2);
  });

  it('leaves the open conversations unread for a new member', async () => {
    const { agent, getUnreadCount } = await createWorkspaceWithTwoBatches();
    const member = { workspaceId: agent.workspaceId, userId: agent.userId };

    await server.database.transaction().execute((transaction) => markClosedConversationsRead(transaction, member));

    expect(await getUnreadCount()).toBe(2);
  });
});
