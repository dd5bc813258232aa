import { describe, expect, it } from 'vitest';
import { createErrorResponse, HOUR_MS, setUpMessagingServer } from '../../../../test/messaging-server';

const { server, createThread, recordPushes } = await setUpMessagingServer();

describe('snooze', () => {
  async function createSnoozedThread() {
    const thread = await createThread();
    const snoozedUntil = new Date(Date.now() + 2 * HOUR_MS).toISOString();
    await thread.agent.patch(thread.path, { snoozedUntil });
    return { ...thread, snoozedUntil };
  }

  it('lasts until the chosen time', async () => {
    const { getConversation, snoozedUntil } = await createSnoozedThread();

    await server.advanceClock(HOUR_MS);

    expect(await getConversation()).toMatchObject({ snoozedUntil });
  });

  it.each([
    ['at the chosen time', () => server.advanceClock(2 * HOUR_MS)],
    ['with the next customer message', ({ customer }) => customer.sendText('Any news?')],
    ['when the conversation is resolved', ({ agent, path }) => agent.patch(path, { status: 'resolved' })],
  ])('ends %s', async (_title, applyChange) => {
    const thread = await createSnoozedThread();

    await applyChange(thread);

    expect(await thread.getConversation()).toMatchObject({ snoozedUntil: null });
  });

  it('notifies staff when it ends', async () => {
    const { agent } = await createSnoozedThread();
    const getPushTypes = await recordPushes(agent);

    await server.advanceClock(2 * HOUR_MS);

    expect(await getPushTypes()).toEqual(['snooze_ended']);
  });

  it.each(['2020-01-01T00:00:00Z', '9999-12-31T23:00:00-05:00'])('refuses the time %s', async (snoozedUntil) => {
    const { agent, path } = await createThread();

    const response = await agent.patch(path, { snoozedUntil });

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  });
});
