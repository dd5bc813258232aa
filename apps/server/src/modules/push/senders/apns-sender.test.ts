import { describe, expect, it } from 'vitest';
import { startFakeApns } from '../../../../test/push-services/fake-apns';
import { ApnsSender } from './apns-sender';

const target = { token: 'a1b2c3', apnsEnvironment: 'production' };
const data = { type: 'assigned', conversationId: 'conversation-1', workspaceId: 'workspace-1' };
const notification = { title: 'Layla', body: 'Assigned to you', badgeCount: 3, data };

async function createSender(tokenOverrides = {}) {
  const apns = await startFakeApns();
  const sandboxApns = await startFakeApns();
  const endpoints = { production: apns.endpoint, sandbox: sandboxApns.endpoint };
  const sender = new ApnsSender({ ...apns.providerToken, ...tokenOverrides }, apns.bundleId, endpoints);
  return { apns, sandboxApns, sender };
}

describe('ApnsSender', () => {
  it('sends a payload in the format that expo-notifications reads', async () => {
    const { apns, sender } = await createSender();

    await sender.send(target, notification);

    expect(apns.acceptedRequests[0].payload).toEqual({
      aps: {
        alert: { title: 'Layla', body: 'Assigned to you' },
        sound: 'default',
        badge: 3,
        'thread-id': 'conversation-1',
        category: 'assigned',
      },
      body: data,
    });
  });

  it('sends a high-priority alert to the device', async () => {
    const { apns, sender } = await createSender();

    await sender.send(target, notification);

    expect(apns.acceptedRequests[0].headers).toMatchObject({
      ':path': '/3/device/a1b2c3',
      'apns-push-type': 'alert',
      'apns-priority': '10',
    });
  });

  it('uses the sandbox for a development build', async () => {
    const { sandboxApns, sender } = await createSender();

    await sender.send({ ...target, apnsEnvironment: 'sandbox' }, notification);

    expect(sandboxApns.acceptedRequests).toHaveLength(1);
  });

  it('reuses its connection', async () => {
    const { apns, sender } = await createSender();
    await sender.send(target, notification);

    await sender.send(target, notification);

    expect(apns.sessions).toHaveLength(1);
  });

  it('reports a wrong team ID as a rejection', async () => {
    const { sender } = await createSender({ teamId: 'OTHER' });

    expect(await sender.send(target, notification)).toEqual({ outcome: 'rejected', reason: 'InvalidProviderToken' });
  });

  it('renews an expired provider token', async () => {
    const { apns, sender } = await createSender();
    apns.queuedErrors.push({ status: 403, reason: 'ExpiredProviderToken' });

    expect(await sender.send(target, notification)).toEqual({ outcome: 'sent' });
  });

  it('throws when the server’s certificate is not trusted', async () => {
    const apns = await startFakeApns();
    const endpoint = { address: apns.endpoint.address, port: apns.endpoint.port };
    const sender = new ApnsSender(apns.providerToken, apns.bundleId, { production: endpoint, sandbox: endpoint });

    await expect(sender.send(target, notification)).rejects.toThrow('without a response');
  });

  it.each([
    [
      { status: 410, reason: 'Unregistered', timestamp: 5000 },
      { outcome: 'unregistered', unregisteredAt: new Date(5000) },
    ],
    [
      { status: 400, reason: 'BadDeviceToken' },
      { outcome: 'rejected', reason: 'BadDeviceToken' },
    ],
    [
      { status: 429, reason: 'TooManyRequests' },
      { outcome: 'retryable', retryDelayMs: 60_000 },
    ],
    [
      { status: 500, reason: 'InternalServerError' },
      { outcome: 'retryable', retryDelayMs: 900_000 },
    ],
  ])('classifies a persistent $status $reason', async (error, expectedResult) => {
    const { apns, sender } = await createSender();
    apns.queuedErrors.push(error, error);

    expect(await sender.send(target, notification)).toEqual(expectedResult);
  });
});
