import { afterEach, describe, expect, it, vi } from 'vitest';
import { registerTestDevice } from '../../../test/account-fixtures';
import { createTestChannel } from '../../../test/channel-fixtures';
import { appendTestMessage, createTestConversation } from '../../../test/conversation-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { enqueueNotification } from './notify-members';

const HOUR_MS = 3_600_000;
const server = await setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** `assignee` is 'admin', 'agent' or omitted. The remaining options go to `createTestConversation`. */
async function createFixture({ assignee, agentVisibility = 'all', ...conversationOptions } = {}) {
  const workspace = await createTestWorkspace(server, { agentVisibility });
  const channel = await createTestChannel(server, workspace.workspaceId, { type: 'webchat' });
  const assigneeId = workspace[assignee]?.userId ?? null;
  const conversation = await createTestConversation(server, channel, { assigneeId, ...conversationOptions });
  const { messageId } = await appendTestMessage(server, conversation.id, { body: 'Is my order shipped?' });

  async function notifyMembers(job = {}) {
    await enqueueNotification(server.database, {
      type: 'new_message',
      conversationId: conversation.id,
      messageId,
      ...job,
    });
    await server.waitForJobs();
  }

  return {
    ...workspace,
    conversation,
    notifyMembers,
    adminDevice: await registerTestDevice(server, workspace.admin),
    agentDevice: await registerTestDevice(server, workspace.agent),
  };
}

describe('notification content', () => {
  it('identifies the conversation', async () => {
    const { workspaceId, conversation, agentDevice, notifyMembers } = await createFixture();

    await notifyMembers();

    expect(agentDevice.getNotifications()).toEqual([
      {
        title: 'Layla Hassan',
        body: 'Is my order shipped?',
        badgeCount: 1,
        data: { type: 'new_message', conversationId: conversation.id, workspaceId },
      },
    ]);
  });

  it('uses the language of the device', async () => {
    const { agent, notifyMembers } = await createFixture({ assignee: 'agent' });
    const arabicDevice = await registerTestDevice(server, agent, { locale: 'ar' });

    await notifyMembers({ type: 'assigned', messageId: undefined });

    expect(arabicDevice.getNotifications()).toMatchObject([{ body: 'أُسندت إليك المحادثة' }]);
  });

  it('counts the unread conversations of every workspace in the badge', async () => {
    const { agent, agentDevice, notifyMembers } = await createFixture();
    const { workspaceId } = await createFixture();
    await server.database
      .insertInto('memberships')
      .values({ workspaceId, userId: agent.userId, role: 'agent' })
      .execute();

    await notifyMembers();

    expect(agentDevice.getNotifications()).toMatchObject([{ badgeCount: 2 }]);
  });
});

describe('notification recipients', () => {
  it.each([
    ['every member for an unassigned conversation', {}, [1, 1]],
    ['only the assignee', { assignee: 'agent' }, [0, 1]],
    ['nobody for a blocked contact', { contact: { blocked: true } }, [0, 0]],
    ['nobody while a flow runs', { runningFlowName: 'Welcome' }, [0, 0]],
  ])('of a new message are %s', async (_description, options, expectedCounts) => {
    const { adminDevice, agentDevice, notifyMembers } = await createFixture(options);

    await notifyMembers();

    expect([adminDevice, agentDevice].map((device) => device.getNotifications().length)).toEqual(expectedCounts);
  });

  it('include a new assignee while a flow runs', async () => {
    const { agentDevice, notifyMembers } = await createFixture({ assignee: 'agent', runningFlowName: 'Welcome' });

    await notifyMembers({ type: 'assigned' });

    expect(agentDevice.getNotifications()).toHaveLength(1);
  });

  it('exclude the member who acted', async () => {
    const { agent, agentDevice, notifyMembers } = await createFixture({ assignee: 'agent' });

    await notifyMembers({ type: 'assigned', actorUserId: agent.userId });

    expect(agentDevice.getNotifications()).toEqual([]);
  });

  it('exclude an assignee who has since been replaced', async () => {
    const { agent, agentDevice, notifyMembers } = await createFixture({ assignee: 'admin' });

    await notifyMembers({ type: 'assigned', recipientUserIds: [agent.userId] });

    expect(agentDevice.getNotifications()).toEqual([]);
  });

  it.each([
    ['all', 1],
    ['own_and_unassigned', 0],
  ])('follow agentVisibility=%s in a colleague’s conversation', async (agentVisibility, expectedCount) => {
    const { agent, agentDevice, notifyMembers } = await createFixture({ assignee: 'admin', agentVisibility });

    await notifyMembers({ type: 'send_failed', recipientUserIds: [agent.userId] });

    expect(agentDevice.getNotifications()).toHaveLength(expectedCount);
  });

  it.each([
    ['new_message', { notifyNewMessage: false }, 0],
    ['new_message', { notifyAssigned: false }, 1],
    ['bot_handoff', { notifyNewMessage: false }, 0],
    ['assigned', { notifyAssigned: false }, 0],
    ['assigned', { notifyNewMessage: false }, 1],
    ['send_failed', { notifyNewMessage: false, notifyAssigned: false }, 1],
  ])('of %s with the settings %o get %i', async (type, settings, expectedCount) => {
    const { agent, agentDevice, notifyMembers } = await createFixture({ assignee: 'agent' });
    await agent.patch('/membership', settings);

    await notifyMembers({ type });

    expect(agentDevice.getNotifications()).toHaveLength(expectedCount);
  });

  it.each([
    ['signed out', ({ agent }) => agent.post('/auth/sign-out', { refreshToken: agent.refreshToken })],
    ['was removed', ({ admin, agent }) => admin.delete(`/admin/users/${agent.userId}`)],
    ['deleted the account', ({ agent }) => agent.delete('/me')],
    ['registered a new token', ({ agent }) => registerTestDevice(server, agent)],
  ])('exclude the token of a member who %s', async (_description, revokeToken) => {
    const fixture = await createFixture();
    await revokeToken(fixture);

    await fixture.notifyMembers();

    expect(fixture.agentDevice.getNotifications()).toEqual([]);
  });

  it('exclude a phone on which another user signed in after an offline sign-out', async () => {
    const { agentDevice, notifyMembers } = await createFixture();
    const otherWorkspace = await createTestWorkspace(server);
    await registerTestDevice(server, otherWorkspace.agent, { token: agentDevice.token });

    await notifyMembers();

    expect(agentDevice.getNotifications()).toEqual([]);
  });
});

describe('push failures', () => {
  it.each([
    ['delete an unregistered token', { outcome: 'unregistered', unregisteredAt: null }, 0],
    ['keep a token that was registered again', { outcome: 'unregistered', unregisteredAt: new Date(0) }, 1],
    ['keep the token after a rejection', { outcome: 'rejected', reason: 'BadDeviceToken' }, 1],
  ])('%s', async (_description, result, expectedCount) => {
    const { agentDevice, notifyMembers } = await createFixture({ assignee: 'agent' });
    vi.spyOn(server.pushSender, 'send').mockResolvedValueOnce(result);
    await notifyMembers();

    await notifyMembers();

    expect(agentDevice.getNotifications()).toHaveLength(expectedCount);
  });

  it('are retried only for the device that failed', async () => {
    const { adminDevice, agentDevice, notifyMembers } = await createFixture();
    vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('ECONNRESET'));
    await notifyMembers();

    await server.advanceClock(HOUR_MS);

    expect([adminDevice, agentDevice].map((device) => device.getNotifications().length)).toEqual([1, 1]);
  });

  it('end after five attempts', async () => {
    const { notifyMembers } = await createFixture({ assignee: 'agent' });
    const send = vi.spyOn(server.pushSender, 'send').mockResolvedValue({ outcome: 'retryable', retryDelayMs: 0 });

    await notifyMembers();

    expect(send).toHaveBeenCalledTimes(5);
  });
});

describe('POST /devices/test', () => {
  it('sends a notification that opens no conversation', async () => {
    const { agent, agentDevice } = await createFixture();

    await agent.post('/devices/test');

    expect(agentDevice.getNotifications()).toMatchObject([{ title: 'Notifications are working', data: null }]);
  });

  it('reports a platform without credentials', async () => {
    const { agent } = await createFixture();
    vi.spyOn(server.context.pushSenders, 'android', 'get').mockReturnValue(null);

    const response = await agent.post('/devices/test');

    expect(response.body.error.code).toBe('push_not_configured');
  });

  it('reports a rejection by the push service', async () => {
    const { agent } = await createFixture();
    vi.spyOn(server.pushSender, 'send').mockResolvedValue({ outcome: 'rejected', reason: 'BadDeviceToken' });

    const response = await agent.post('/devices/test');

    expect(response.body.error.code).toBe('provider_error');
  });
});
