import { describe, expect, it } from 'vitest';
import { setUpMessagingServer } from '../../../../test/messaging-server';

const { createThread } = await setUpMessagingServer();

describe('PATCH /conversations/:id', () => {
  it.each([{ status: 'pending' }, { tracked: true }, { botActive: true }])('applies %j', async (changes) => {
    const { agent, path } = await createThread();

    const response = await agent.patch(path, changes);

    expect(response.body).toMatchObject(changes);
  });

  it.each([
    [{ status: 'resolved' }, 'status_changed'],
    [{ botActive: true }, 'bot_changed'],
  ])('stores one system message when %j is repeated', async (changes, type) => {
    const { agent, path, getSystemEvents } = await createThread();

    await agent.patch(path, changes);
    await agent.patch(path, changes);

    expect(await getSystemEvents()).toEqual([{ type, ...changes }]);
  });

  it('keeps the last message of the row', async () => {
    const { agent, path, getConversation } = await createThread();
    const { lastPreview, lastMessageAt } = await getConversation();

    const response = await agent.patch(path, { status: 'resolved' });

    expect(response.body).toMatchObject({ lastPreview, lastMessageAt });
  });
});
