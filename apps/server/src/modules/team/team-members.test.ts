import { socketCloseCodes } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { createUserClient, generateEmail, NEW_PASSWORD, signIn } from '../../../test/account-fixtures';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestMember, createTestWorkspace } from '../../../test/test-workspace';
import { selectActiveMemberships } from '../workspaces/memberships';

const server = await setUpTestServer();

function createAccount(admin, email) {
  return admin.post('/admin/users', { email, displayName: 'Noor', role: 'agent', password: NEW_PASSWORD });
}

describe('GET /admin/users', () => {
  it('continues after the cursor', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const firstPage = await admin.get('/admin/users?limit=1');

    const secondPage = await admin.get(`/admin/users?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body).toMatchObject({ items: [{ email: agent.email, status: 'active' }], nextCursor: null });
  });
});

describe('POST /admin/users with a password', () => {
  it('creates an account that can sign in', async () => {
    const { admin } = await createTestWorkspace(server);

    const { body: teamMember } = await createAccount(admin, generateEmail());

    const response = await signIn(server, teamMember.email, NEW_PASSWORD);
    expect(response.body.user.id).toBe(teamMember.id);
  });

  it('starts the member with closed conversations read', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });
    for (const status of ['open', 'resolved', 'archived']) {
      await createTestConversation(server, channel, { status });
    }

    const { body: teamMember } = await createAccount(admin, generateEmail());

    const { body: session } = await signIn(server, teamMember.email, NEW_PASSWORD);
    const response = await createUserClient(server, session.accessToken).get('/workspaces');
    expect(response.body.items).toMatchObject([{ unreadCount: 1 }]);
  });

  it('refuses the email of a member', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    const response = await createAccount(admin, agent.email);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'already_member' } } });
  });

  it('refuses the email of an account in another workspace', async () => {
    const { admin } = await createTestWorkspace(server);
    const otherWorkspace = await createTestWorkspace(server);

    const response = await createAccount(admin, otherWorkspace.agent.email);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'account_exists' } } });
  });
});

describe('PATCH /admin/users/:id', () => {
  it('gives a promoted agent access to admin routes', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await admin.patch(`/admin/users/${agent.userId}`, { role: 'admin' });

    expect((await agent.get('/admin/users')).status).toBe(200);
  });

  it('does not find a member of another workspace', async () => {
    const { admin } = await createTestWorkspace(server);
    const otherWorkspace = await createTestWorkspace(server);

    const response = await admin.patch(`/admin/users/${otherWorkspace.agent.userId}`, { role: 'admin' });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /admin/users/:id', () => {
  it('ends the member’s API access', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await admin.delete(`/admin/users/${agent.userId}`);

    expect((await agent.get('/members')).body.error.code).toBe('workspace_not_found');
  });

  it('drops the workspace from the member’s list', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await admin.delete(`/admin/users/${agent.userId}`);

    expect((await agent.get('/workspaces')).body.items).toEqual([]);
  });

  it('closes the member’s socket', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const socket = await subscribeSocket(server, agent);

    await admin.delete(`/admin/users/${agent.userId}`);

    expect(await socket.waitForClose()).toBe(socketCloseCodes.workspaceNotFound);
  });

  it('unassigns the member’s 30 conversations', async () => {
    const { admin, agent, workspaceId } = await createTestWorkspace(server);
    const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });
    await Promise.all(
      Array.from({ length: 30 }, () => createTestConversation(server, channel, { assigneeId: agent.userId })),
    );

    await admin.delete(`/admin/users/${agent.userId}`);

    const response = await admin.get('/conversations?assignee=unassigned');
    expect(response.body.items).toHaveLength(30);
  });
});

describe.each([
  ['demotion', (admin) => admin.patch(`/admin/users/${admin.userId}`, { role: 'agent' }), 'last_administrator'],
  ['removal', (admin) => admin.delete(`/admin/users/${admin.userId}`), 'last_administrator'],
  ['account deletion', (admin) => admin.delete('/me'), 'successor_required'],
])('%s of an administrator', (_description, endAdminRole, expectedCode) => {
  it('is refused for the last one', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await endAdminRole(admin);

    expect(response).toMatchObject({ status: 409, body: { error: { code: expectedCode } } });
  });

  it('keeps exactly one of six who request it in parallel', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const otherAdmins = await Promise.all(
      Array.from({ length: 5 }, () => createTestMember(server, workspaceId, { role: 'admin' })),
    );

    await Promise.all([admin, ...otherAdmins].map(endAdminRole));

    const remainingAdmins = await selectActiveMemberships(server.database)
      .select('userId')
      .where('workspaceId', '=', workspaceId)
      .where('role', '=', 'admin')
      .execute();
    expect(remainingAdmins).toHaveLength(1);
  });
});
