import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';

const { server, createInbox } = await setUpSimulatedChannels();

const HOUR_MS = 3_600_000;

async function createAgedInbox(ageHours, accountOptions = {}) {
  const fixture = await createInbox({ type: 'instagram', ...accountOptions });
  await fixture.customer.sendText('Hello', { sentAt: new Date(Date.now() - ageHours * HOUR_MS) });
  return fixture;
}

describe('Instagram reply window', () => {
  it('sends without a tag after 2 hours', async () => {
    const { account, inbox } = await createAgedInbox(2, { humanAgent: true });

    await inbox.sendText('Welcome');

    expect(account.sendCalls[0].body).not.toHaveProperty('tag');
  });

  it('sends with HUMAN_AGENT after 30 hours', async () => {
    const { account, inbox } = await createAgedInbox(30, { humanAgent: true });

    await inbox.sendText('Welcome');

    expect(account.sendCalls[0].body).toMatchObject({ messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' });
  });

  it.each([
    [30, false],
    [8 * 24, true],
  ])('is closed after %i hours with humanAgent=%s', async (ageHours, humanAgent) => {
    const { inbox } = await createAgedInbox(ageHours, { humanAgent });

    const response = await inbox.postMessage({ kind: 'text', body: 'Welcome' });

    expect(response.body.error.code).toBe('window_closed');
  });

  it('is closed for the bot after 30 hours', async () => {
    const { account, customer, inbox } = await createInbox({ type: 'instagram', humanAgent: true });
    await inbox.setDefaultFlow([{ type: 'message', text: 'Welcome' }]);

    await customer.sendText('Hello', { sentAt: new Date(Date.now() - 30 * HOUR_MS) });

    await server.waitForJobs();
    expect(account.sendCalls).toEqual([]);
  });

  it('gives a conversation a new version when humanAgent extends its window', async () => {
    const { account, admin, inbox } = await createAgedInbox(30);
    await server.waitForJobs();
    const { version } = await inbox.getConversation();

    await admin.patch(`/admin/channels/${account.channelId}`, { settings: { humanAgent: true } });

    expect((await inbox.getConversation()).version).toBeGreaterThan(version);
  });
});

describe('Instagram read receipt', () => {
  it('also covers earlier messages', async () => {
    const { customer, inbox } = await createAgedInbox(1);
    await inbox.sendText('First');
    await inbox.sendText('Second');

    await customer.sendStatus(customer.receivedMessages[1], 'read');

    expect((await inbox.listMessages()).slice(1)).toMatchObject([{ status: 'read' }, { status: 'read' }]);
  });
});

describe('Instagram token renewal', () => {
  const countRenewals = (account) => account.calls.filter(({ operation }) => operation === 'refresh_token').length;

  it.each([
    ['instagram', 1],
    ['facebook', 0],
  ])('with instagramLogin=%s makes %i calls in three days', async (instagramLogin, expectedCount) => {
    const { account } = await createInbox({ type: 'instagram', instagramLogin });

    await server.advanceClock(72 * HOUR_MS);

    expect(countRenewals(account)).toBe(expectedCount);
  });

  it('uses the renewed token', async () => {
    const { account, admin } = await createInbox({ type: 'instagram', instagramLogin: 'instagram' });
    await server.advanceClock(72 * HOUR_MS);

    const response = await admin.post(`/admin/channels/${account.channelId}/test`);

    expect(response.body.errorCode).toBeNull();
  });

  it('marks the channel when renewal is refused', async () => {
    const { account, inbox } = await createInbox({ type: 'instagram', instagramLogin: 'instagram' });
    account.isTokenRevoked = true;

    await server.advanceClock(72 * HOUR_MS);

    expect((await inbox.getChannel()).errorCode).toBe('channel_unauthorized');
  });
});
