import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { createWorkspace } from './create-workspace';

const server = await setUpTestServer();

async function createAssignedConversations({ workspaceId, userId }, statuses) {
  const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });
  for (const status of statuses) {
    await createTestConversation(server, channel, { assigneeId: userId, status });
  }
}

describe('GET /workspaces', () => {
  it('lists the workspace with the user’s role', async () => {
    const { agent, workspaceId } = await createTestWorkspace(server);

    const response = await agent.get('/workspaces');

    expect(response.body.items).toMatchObject([{ id: workspaceId, name: 'Oud & Amber', role: 'agent' }]);
  });

  it('continues after the cursor', async () => {
    const { agent } = await createTestWorkspace(server);
    await createWorkspace(server.database, { name: 'Palm Cafe', country: 'AE' }, agent.userId);
    const firstPage = await agent.get('/workspaces?limit=1');

    const secondPage = await agent.get(`/workspaces?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body).toMatchObject({ items: [{ name: 'Palm Cafe' }], nextCursor: null });
  });

  it.each([
    ['all', 1],
    ['own_and_unassigned', 0],
  ])('with agentVisibility=%s counts a colleague’s unread conversation as %i', async (agentVisibility, unreadCount) => {
    const { admin, agent } = await createTestWorkspace(server, { agentVisibility });
    await createAssignedConversations(admin, ['open']);

    const response = await agent.get('/workspaces');

    expect(response.body.items).toMatchObject([{ unreadCount }]);
  });
});

describe('PATCH /admin/workspace', () => {
  it.each([{ name: 'عود وعنبر' }, { country: 'AE' }, { agentVisibility: 'own_and_unassigned' }, {}])(
    'changes only %o',
    async (changes) => {
      const { admin } = await createTestWorkspace(server);
      const [previousWorkspace] = (await admin.get('/workspaces')).body.items;

      const response = await admin.patch('/admin/workspace', changes);

      expect(response.body).toEqual({ ...previousWorkspace, ...changes });
    },
  );
});

describe('PATCH /membership', () => {
  it('changes only the given setting', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.patch('/membership', { notifyNewMessage: false });

    expect(response.body).toMatchObject({ notifyNewMessage: false, notifyAssigned: true });
  });

  it('keeps a colleague’s settings', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await agent.patch('/membership', { notifyNewMessage: false });

    expect((await admin.get('/workspaces')).body.items).toMatchObject([{ notifyNewMessage: true }]);
  });
});

describe('GET /members', () => {
  it('counts each member’s open conversations', async () => {
    const { agent } = await createTestWorkspace(server);
    await createAssignedConversations(agent, ['open', 'open', 'resolved']);

    const response = await agent.get('/members');

    expect(response.body.items).toMatchObject([
      { displayName: 'Rami Khoury', openConversationCount: 0 },
      { displayName: 'Sara Aziz', openConversationCount: 2 },
    ]);
  });

  it('continues after the cursor', async () => {
    const { agent } = await createTestWorkspace(server);
    const firstPage = await agent.get('/members?limit=1');

    const secondPage = await agent.get(`/members?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body).toMatchObject({ items: [{ userId: agent.userId }], nextCursor: null });
  });
});
