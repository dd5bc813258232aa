import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';
import { createTestWorkspace } from '../../../test/test-workspace';

const { server, simulator, createInbox } = await setUpSimulatedChannels();

async function createRevokedInbox() {
  const fixture = await createInbox({ type: 'messenger' });
  const channelPath = `/admin/channels/${fixture.account.channelId}`;
  fixture.account.isTokenRevoked = true;
  const { body: testResult } = await fixture.admin.post(`${channelPath}/test`);
  return { ...fixture, channelPath, testResult };
}

describe('POST /admin/channels/:id/test', () => {
  it('is the first request that calls the provider', async () => {
    const { admin } = await createTestWorkspace(server);
    const account = simulator.createAccount({ type: 'whatsapp' });

    await admin.post('/admin/channels', account.channelInput);

    await server.waitForJobs();
    expect(account.calls).toEqual([]);
  });

  it('stores the address that customers see', async () => {
    const { inbox } = await createInbox({ address: '+966 11 200 3000' });

    expect((await inbox.getChannel()).address).toBe('+966 11 200 3000');
  });

  it('points the webhook of a Telegram bot at the channel', async () => {
    const { admin } = await createTestWorkspace(server);
    const account = simulator.createAccount({ type: 'telegram' });
    const { body: channel } = await admin.post('/admin/channels', account.channelInput);

    await admin.post(`/admin/channels/${channel.id}/test`);

    expect(account.webhookUrl).toBe(channel.webhookUrl);
  });

  it('reports a revoked token', async () => {
    const { testResult } = await createRevokedInbox();

    expect(testResult.errorCode).toBe('channel_unauthorized');
  });

  it('passes for a website chat, which has no provider', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });

    const response = await admin.post(`/admin/channels/${channel.id}/test`);

    expect(response.body.errorCode).toBeNull();
  });
});

describe('channel health', () => {
  it('shows the time of the last inbound message', async () => {
    const { customer, inbox } = await createInbox();

    await customer.sendText('Hello', { sentAt: new Date('2026-03-01T09:00:00Z') });

    expect((await inbox.getChannel()).lastInboundAt).toBe('2026-03-01T09:00:00.000Z');
  });

  it('tells agents that the channel cannot send', async () => {
    const { agent } = await createRevokedInbox();

    const response = await agent.get('/channels');

    expect(response.body.items).toMatchObject([{ errorCode: 'channel_unauthorized' }]);
  });

  it('does not stop inbound messages', async () => {
    const { customer, inbox } = await createRevokedInbox();

    await customer.sendText('Hello');

    expect(await inbox.listMessages()).toMatchObject([{ body: 'Hello' }]);
  });

  it('recovers when the credentials are replaced', async () => {
    const { admin, channelPath } = await createRevokedInbox();

    const response = await admin.patch(channelPath, { credentials: { accessToken: 'new-token' } });

    expect(response.body.errorCode).toBeNull();
  });

  it('recovers when a connection test passes', async () => {
    const { account, admin, channelPath } = await createRevokedInbox();
    account.isTokenRevoked = false;

    const response = await admin.post(`${channelPath}/test`);

    expect(response.body.channel.errorCode).toBeNull();
  });

  it.each([
    [131042, 'channel_restricted'],
    [131026, null],
  ])('after a failed status with code %i is %s', async (providerCode, expectedErrorCode) => {
    const { customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    await inbox.sendText('Welcome');

    await customer.sendStatus(customer.receivedMessages[0], 'failed', providerCode);

    expect((await inbox.getChannel()).errorCode).toBe(expectedErrorCode);
  });
});
