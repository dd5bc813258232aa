import { describe, expect, it } from 'vitest';
import { registerTestDevice } from '../../../../test/account-fixtures';
import { createTestChannel } from '../../../../test/channel-fixtures';
import { insertTestConversations } from '../../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../../test/socket-client';
import { setUpTestServer } from '../../../../test/test-server';
import { createTestWorkspace } from '../../../../test/test-workspace';
import { enqueueNotification } from '../../push/notify-members';
import { updateMembership } from '../../workspaces/memberships';
import { BULK_UNASSIGN_BATCH_SIZE, continueBulkUnassign } from './bulk-unassign';

const server = await setUpTestServer();

async function createAgentWithConversations(conversationCount) {
  const { workspaceId, admin, agent } = await createTestWorkspace(server);
  const { userId } = agent;
  const channel = await createTestChannel(server, workspaceId);
  const conversationIds = await insertTestConversations(server, channel, conversationCount, { assigneeId: userId });

  async function listAssignedConversations() {
    await server.waitForJobs();
    return (await admin.get(`/conversations?assignee=${userId}`)).body.items;
  }
  return { workspaceId, userId, admin, conversationIds, listAssignedConversations };
}

describe.each([BULK_UNASSIGN_BATCH_SIZE, BULK_UNASSIGN_BATCH_SIZE + 1])(
  'removing a member with %i conversations',
  (conversationCount) => {
    it('leaves none assigned', async () => {
      const { userId, admin, listAssignedConversations } = await createAgentWithConversations(conversationCount);

      await admin.delete(`/admin/users/${userId}`);

      expect(await listAssignedConversations()).toEqual([]);
    });

    it('tells clients to refetch their conversations', async () => {
      const { userId, admin } = await createAgentWithConversations(conversationCount);
      const socket = await subscribeSocket(server, admin);

      await admin.delete(`/admin/users/${userId}`);

      await expect
        .poll(() => socket.frames)
        .toContainEqual({ type: 'resource.changed', payload: { resource: 'conversations' } });
    });
  },
);

describe('a conversation that waits for the job', () => {
  it('stays with a member who was added again', async () => {
    const { workspaceId, userId, admin, listAssignedConversations } = await createAgentWithConversations(1);

    await continueBulkUnassign(server.context, { workspaceId, userId, actorUserId: admin.userId });

    expect(await listAssignedConversations()).toHaveLength(1);
  });

  it('notifies the remaining members', async () => {
    const { workspaceId, userId, admin, conversationIds } = await createAgentWithConversations(1);
    const device = await registerTestDevice(server, admin);
    await updateMembership(server.database, { workspaceId, userId }, { removedAt: server.clock.now() });

    await enqueueNotification(server.database, { type: 'snooze_ended', conversationId: conversationIds[0] });

    await expect.poll(() => device.getNotifications()).toHaveLength(1);
  });
});
