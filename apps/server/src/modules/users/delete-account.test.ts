import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findTablesContaining, NEW_PASSWORD, signIn } from '../../../test/account-fixtures';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestMember, createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

/** The reply also assigns the new conversation to `member`. */
async function answerNewConversation(member) {
  const channel = await createTestChannel(server, member.workspaceId, { type: 'webchat' });
  const { id: conversationId } = await createTestConversation(server, channel);
  await member.post('/messages', { conversationId, clientId: randomUUID(), kind: 'text', body: 'On its way' });
  await server.waitForJobs();
  return conversationId;
}

describe('GET /me/deletion-plan', () => {
  it('lets an agent leave', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.get('/me/deletion-plan');

    expect(response.body.workspaces).toMatchObject([{ name: 'Oud & Amber', outcome: 'leave' }]);
  });

  it('lists successors for the last administrator', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    const response = await admin.get('/me/deletion-plan');

    expect(response.body.workspaces).toMatchObject([
      { outcome: 'successor_required', successorCandidates: [{ userId: agent.userId, displayName: 'Sara Aziz' }] },
    ]);
  });

  it('warns a sole member that the workspace closes', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    await agent.delete('/me');

    const response = await admin.get('/me/deletion-plan');

    expect(response.body.workspaces).toMatchObject([{ outcome: 'close' }]);
  });
});

describe('DELETE /me', () => {
  it('signs the user out', async () => {
    const { agent } = await createTestWorkspace(server);

    await agent.delete('/me');

    expect((await agent.get('/me')).status).toBe(401);
  });

  it('makes sign-in fail', async () => {
    const { agent } = await createTestWorkspace(server);

    await agent.delete('/me');

    expect((await signIn(server, agent.email)).body.error.code).toBe('invalid_credentials');
  });

  it('frees the email', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const account = { email: agent.email, displayName: 'Sara', role: 'agent', password: NEW_PASSWORD };

    await agent.delete('/me');

    expect((await admin.post('/admin/users', account)).status).toBe(201);
  });

  it('keeps the user’s messages', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const conversationId = await answerNewConversation(agent);

    await agent.delete('/me');

    const response = await admin.get(`/conversations/${conversationId}/messages`);
    expect(response.body.items.map(({ body }) => body)).toContain('On its way');
  });

  it('lists the user as a former member without a name', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await agent.delete('/me');

    const response = await admin.get('/members');
    expect(response.body.items[0]).toMatchObject({ userId: agent.userId, displayName: null, active: false });
  });

  it.each(['displayName', 'email'])('leaves the %s in no table', async (field) => {
    const { workspaceId } = await createTestWorkspace(server);
    const member = await createTestMember(server, workspaceId, { displayName: `Huda ${randomUUID()}` });
    const { email, displayName } = member;
    const otherWorkspace = await createTestWorkspace(server);
    await otherWorkspace.admin.post('/admin/users', { email, displayName, role: 'agent' });
    await signIn(server, email, 'wrong-password');
    await member.post('/auth/reset', { email });
    await answerNewConversation(member);

    await member.delete('/me');

    expect(await findTablesContaining(server, member[field])).toEqual([]);
  });

  it('promotes the named successor', async () => {
    const { admin, agent, workspaceId } = await createTestWorkspace(server);

    await admin.delete('/me', { successors: [{ workspaceId, userId: agent.userId }] });

    expect((await agent.get('/workspaces')).body.items).toMatchObject([{ role: 'admin' }]);
  });

  it('refuses a successor from another workspace', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const otherWorkspace = await createTestWorkspace(server);

    const response = await admin.delete('/me', { successors: [{ workspaceId, userId: otherWorkspace.agent.userId }] });

    expect(response.body.error).toMatchObject({ code: 'successor_required', details: { workspaceId } });
  });

  it('erases the workspace of a sole member', async () => {
    const { admin, agent, workspaceId } = await createTestWorkspace(server);
    await agent.delete('/me');
    await answerNewConversation(admin);

    await admin.delete('/me');

    await server.waitForJobs();
    expect(await findTablesContaining(server, workspaceId)).toEqual([]);
  });
});
