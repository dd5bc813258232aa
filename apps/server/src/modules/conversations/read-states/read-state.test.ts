import { describe, expect, it } from 'vitest';
import { createTestConversation } from '../../../../test/conversation-fixtures';
import { HOUR_MS, setUpMessagingServer } from '../../../../test/messaging-server';
import { refreshUnreadSnapshot } from './unread-snapshots';

const { server, createInbox, createThread, createThreadWithTexts } = await setUpMessagingServer();

async function createUnreadThread() {
  const thread = await createThreadWithTexts(['Second', 'Third']);
  const putReadState = (body, member = thread.agent) => member.put(`${thread.path}/read-state`, body);
  const getUnreadCount = async (member = thread.agent) => (await thread.getConversation(member)).unreadCount;
  return { ...thread, putReadState, getUnreadCount };
}

async function getWorkspaceUnreadCount(member) {
  const response = await member.get('/workspaces');
  return response.body.items[0].unreadCount;
}

describe('PUT /conversations/:id/read-state', () => {
  it('marks as read only the messages that the client has received', async () => {
    const { putReadState, getUnreadCount } = await createUnreadThread();

    await putReadState({ lastReadSequence: 2 });

    expect(await getUnreadCount()).toBe(1);
  });

  it('leaves the conversation unread for a colleague', async () => {
    const { putReadState, getUnreadCount, colleague } = await createUnreadThread();

    await putReadState({ lastReadSequence: 3 });

    expect(await getUnreadCount(colleague)).toBe(3);
  });

  it('never moves the position backwards', async () => {
    const { putReadState } = await createUnreadThread();
    await putReadState({ lastReadSequence: 3 });

    const response = await putReadState({ lastReadSequence: 1 });

    expect(response.body).toMatchObject({ lastReadSequence: 3, readInboundCount: 3 });
  });

  it('does not mark a future message as read', async () => {
    const { putReadState, getUnreadCount, customer } = await createUnreadThread();
    await putReadState({ lastReadSequence: 1000 });

    await customer.sendText('Fourth');

    expect(await getUnreadCount()).toBe(1);
  });

  it('counts a read conversation as unread after forcedUnread', async () => {
    const { putReadState, agent } = await createUnreadThread();
    await putReadState({ lastReadSequence: 3 });

    await putReadState({ forcedUnread: true });

    expect(await getWorkspaceUnreadCount(agent)).toBe(1);
  });

  it('counts a conversation without customer messages as unread after forcedUnread', async () => {
    const { agent, channel } = await createInbox();
    const { id } = await createTestConversation(server, channel, { inboundCount: 0 });

    await agent.put(`/conversations/${id}/read-state`, { forcedUnread: true });

    expect(await getWorkspaceUnreadCount(agent)).toBe(1);
  });

  it('clears forcedUnread when the conversation is opened', async () => {
    const { putReadState, getUnreadCount } = await createUnreadThread();
    await putReadState({ forcedUnread: true });

    await putReadState({ lastReadSequence: 3 });

    expect(await getUnreadCount()).toBe(0);
  });

  it('sends the provider one read receipt when two members read a message', async () => {
    const { putReadState, colleague, account, customer } = await createUnreadThread();

    await putReadState({ lastReadSequence: 3 });
    await putReadState({ lastReadSequence: 3 }, colleague);

    await server.waitForJobs();
    const receipts = account.calls.filter(({ body }) => body?.status === 'read');
    expect(receipts).toMatchObject([{ body: { message_id: customer.messages[2].id } }]);
  });
});

describe('POST /conversations/mark-all-read', () => {
  it.each([
    ['agent', 0],
    ['colleague', 2],
  ])('by the agent leaves the %s with %i unread conversations', async (memberName, expectedCount) => {
    const thread = await createUnreadThread();
    await createTestConversation(server, thread.channel);
    await thread.putReadState({ forcedUnread: true });

    await thread.agent.post('/conversations/mark-all-read');

    expect(await getWorkspaceUnreadCount(thread[memberName])).toBe(expectedCount);
  });
});

describe('the unread count with an unread snapshot', () => {
  it.each([
    ['nothing changes', 1, () => undefined],
    ['the unread conversation is read', 0, ({ agent }) => agent.post('/conversations/mark-all-read')],
    ['the read conversation gets a message', 2, ({ customer }) => customer.sendText('Fourth')],
    ['the read conversation is marked as unread', 2, ({ putReadState }) => putReadState({ forcedUnread: true })],
  ])('after %s is %i', async (_title, expectedCount, applyChange) => {
    const thread = await createUnreadThread();
    await thread.putReadState({ lastReadSequence: 3 });
    await createTestConversation(server, thread.channel);
    await server.advanceClock(HOUR_MS);
    await refreshUnreadSnapshot(server.context, thread.agent);

    await applyChange(thread);

    expect(await getWorkspaceUnreadCount(thread.agent)).toBe(expectedCount);
  });
});

describe('the unread count of a workspace', () => {
  it('excludes archived conversations', async () => {
    const { agent, path } = await createThread();

    await agent.patch(path, { status: 'archived' });

    expect(await getWorkspaceUnreadCount(agent)).toBe(0);
  });
});
