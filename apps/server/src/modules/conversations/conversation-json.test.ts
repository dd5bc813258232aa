import { channelTypeSchema, conversationSchema, getReplyWindowExpiry, getUnreadCount } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function createListedConversation({ type = 'messenger', settings = {}, ...columns } = {}) {
  const { admin, workspaceId } = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspaceId, { type });
  await server.database.updateTable('channels').set({ settings }).where('id', '=', channel.id).execute();
  const row = await createTestConversation(server, channel, columns);
  const getListItem = async () => (await admin.get(`/conversations?contactId=${row.contactId}`)).body.items[0];
  return { admin, row, getListItem, path: `/conversations/${row.id}` };
}

async function addParticipant(admin, conversationPath) {
  const { body: participant } = await admin.post('/contacts', { name: 'Omar' });
  await admin.put(`${conversationPath}/participants/${participant.id}`);
  return participant;
}

describe('an item of GET /conversations', () => {
  it('has exactly the fields of conversationSchema', async () => {
    const { admin, path, getListItem } = await createListedConversation({ snoozedUntil: new Date('2100-01-01') });
    await addParticipant(admin, path);
    await admin.put(`${path}/read-state`, { lastReadSequence: 1 });

    const item = await getListItem();

    expect(item).toEqual(conversationSchema.parse(item));
  });

  it('includes its participants', async () => {
    const { admin, path, getListItem } = await createListedConversation();
    const { id, name } = await addParticipant(admin, path);

    expect((await getListItem()).participants).toEqual([{ id, name }]);
  });

  it('formats a whole second with milliseconds', async () => {
    const lastMessageAt = '2026-03-01T21:05:00.000Z';
    const { getListItem } = await createListedConversation({ lastMessageAt: new Date(lastMessageAt) });

    expect(await getListItem()).toMatchObject({ lastMessageAt });
  });

  describe.each([true, false])('with humanAgent=%s', (humanAgent) => {
    it.each(channelTypeSchema.options)('agrees with getReplyWindowExpiry for %s', async (type) => {
      const channel = { type, settings: { humanAgent } };
      const { row, getListItem } = await createListedConversation(channel);

      const item = await getListItem();

      expect(item.replyWindowExpiresAt).toBe(getReplyWindowExpiry(channel, row.lastInboundAt, 'user'));
    });
  });

  it.each([
    { lastReadSequence: 0, forcedUnread: false },
    { lastReadSequence: 0, forcedUnread: true },
    { lastReadSequence: 1, forcedUnread: false },
    { lastReadSequence: 1, forcedUnread: true },
  ])('agrees with getUnreadCount for %j', async (request) => {
    const { admin, path, getListItem } = await createListedConversation({ inboundCount: 3 });
    const { body: readState } = await admin.put(`${path}/read-state`, request);

    expect(await getListItem()).toMatchObject({ readState, unreadCount: getUnreadCount(3, readState) });
  });
});
