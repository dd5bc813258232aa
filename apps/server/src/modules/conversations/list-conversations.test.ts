import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { createErrorResponse, HOUR_MS, setUpMessagingServer } from '../../../test/messaging-server';

const { server, createInbox, createThread } = await setUpMessagingServer();

async function listIds(member, query = '') {
  const response = await member.get(`/conversations?${query}`);
  return response.body.items.map(({ id }) => id);
}

const getPastTime = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS);

describe('GET /conversations', () => {
  it('shows a customer message as an unread row', async () => {
    const { agent, customer } = await createThread();

    const response = await agent.get('/conversations');

    expect(response.body.items).toMatchObject([
      { contact: { name: customer.name }, channelType: 'whatsapp', lastPreview: 'Hello', unreadCount: 1 },
    ]);
  });

  it('orders rows by their last message, newest first', async () => {
    const { agent, channel } = await createInbox();
    const newer = await createTestConversation(server, channel, { lastMessageAt: getPastTime(1) });
    const older = await createTestConversation(server, channel, { lastMessageAt: getPastTime(2) });

    expect(await listIds(agent)).toEqual([newer.id, older.id]);
  });

  it.each(['', 'needsReply=true'])('pages through rows with equal times once each, for query "%s"', async (query) => {
    const { agent, channel } = await createInbox();
    const columns = { lastMessageAt: getPastTime(1), needsReplySince: getPastTime(1) };
    await Promise.all([1, 2, 3].map(() => createTestConversation(server, channel, columns)));
    const { body: firstPage } = await agent.get(`/conversations?limit=2&${query}`);

    const secondPageIds = await listIds(agent, `limit=2&cursor=${firstPage.nextCursor}&${query}`);

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds]).toEqual(await listIds(agent, query));
  });

  it('refuses a malformed cursor', async () => {
    const { agent } = await createInbox();

    const response = await agent.get('/conversations?cursor=abc');

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_cursor'));
  });
});

describe('filters', () => {
  const snoozed = { snoozedUntil: getPastTime(-1) };

  it.each([
    ['', { status: 'resolved' }, { status: 'archived' }],
    ['', {}, snoozed],
    ['status=archived&status=pending', { status: 'archived' }, {}],
    ['tracked=true', { tracked: true }, {}],
    ['unread=true', {}, { inboundCount: 0 }],
    ['needsReply=true', {}, { needsReplySince: null }],
    ['snoozed=true', snoozed, {}],
    ['tracked=true&status=pending', { tracked: true, status: 'pending' }, { tracked: true }],
  ])('lists only the matching row for query "%s" (%#)', async (query, matchingColumns, otherColumns) => {
    const { agent, channel } = await createInbox();
    const expected = await createTestConversation(server, channel, matchingColumns);
    await createTestConversation(server, channel, otherColumns);

    expect(await listIds(agent, query)).toEqual([expected.id]);
  });

  it('filters by channel', async () => {
    const { agent, workspaceId } = await createThread();
    const webchatChannel = await createTestChannel(server, workspaceId, { type: 'webchat' });
    const expected = await createTestConversation(server, webchatChannel);

    expect(await listIds(agent, `channelId=${webchatChannel.id}`)).toEqual([expected.id]);
  });

  it.each(['me', 'unassigned', 'colleague'])('filters by the assignee %s', async (assignee) => {
    const { agent, colleague, channel } = await createInbox();
    const conversations = {
      me: await createTestConversation(server, channel, { assigneeId: agent.userId }),
      unassigned: await createTestConversation(server, channel),
      colleague: await createTestConversation(server, channel, { assigneeId: colleague.userId }),
    };

    const ids = await listIds(agent, `assignee=${assignee === 'colleague' ? colleague.userId : assignee}`);

    expect(ids).toEqual([conversations[assignee].id]);
  });

  it('orders conversations that need a reply by longest wait', async () => {
    const { agent, channel } = await createInbox();
    const longerWait = await createTestConversation(server, channel, { needsReplySince: getPastTime(5) });
    const shorterWait = await createTestConversation(server, channel, { needsReplySince: getPastTime(1) });

    expect(await listIds(agent, 'needsReply=true')).toEqual([longerWait.id, shorterWait.id]);
  });
});

describe('search', () => {
  it.each([
    ['احمد', { name: 'أحمد' }],
    ['فاطمه', { name: 'فاطمة' }],
    ['مصطفي', { name: 'مصطفى' }],
    ['محمد', { name: 'مُحَمَّد' }],
    ['٠٥٠١٢٣', { phone: '+966501234567' }],
  ])('finds the contact for %s', async (search, contact) => {
    const { agent, channel } = await createInbox();
    const expected = await createTestConversation(server, channel, { contact });
    await createTestConversation(server, channel);

    expect(await listIds(agent, `search=${encodeURIComponent(search)}`)).toEqual([expected.id]);
  });

  it('treats % as text', async () => {
    const { agent } = await createThread();

    expect(await listIds(agent, 'search=%25')).toEqual([]);
  });

  it('includes archived conversations', async () => {
    const { agent, channel } = await createInbox();
    const expected = await createTestConversation(server, channel, { status: 'archived' });

    expect(await listIds(agent, 'search=layla')).toEqual([expected.id]);
  });
});
