import { describe, expect, it } from 'vitest';
import { createFcmError, startFakeFcm } from '../../../../test/push-services/fake-fcm';
import { FcmSender } from './fcm-sender';

const target = { token: 'android-token', apnsEnvironment: 'production' };
const data = { type: 'new_message', conversationId: 'conversation-1', workspaceId: 'workspace-1' };
const notification = { title: 'Layla', body: 'Is my order shipped?', badgeCount: 3, data };

async function createSender(credentialOverrides = {}) {
  const fcm = await startFakeFcm();
  return { fcm, sender: new FcmSender({ ...fcm.credentials, ...credentialOverrides }, fcm.fetch) };
}

describe('FcmSender', () => {
  it('sends a high-priority message in the format that expo-notifications reads', async () => {
    const { fcm, sender } = await createSender();

    await sender.send(target, notification);

    expect(fcm.acceptedMessages).toEqual([
      {
        token: 'android-token',
        notification: { title: 'Layla', body: 'Is my order shipped?' },
        data: { body: JSON.stringify(data) },
        android: { priority: 'high', notification: { channel_id: 'messages', tag: 'conversation-1' } },
      },
    ]);
  });

  it('reuses its access token', async () => {
    const { fcm, sender } = await createSender();
    await sender.send(target, notification);

    await sender.send(target, notification);

    expect(fcm.accessTokens.size).toBe(1);
  });

  it('renews a revoked access token', async () => {
    const { fcm, sender } = await createSender();
    await sender.send(target, notification);
    fcm.accessTokens.clear();

    expect(await sender.send(target, notification)).toEqual({ outcome: 'sent' });
  });

  it('throws when Google refuses the service account', async () => {
    const { sender } = await createSender({ clientEmail: 'unknown@example.com' });

    await expect(sender.send(target, notification)).rejects.toThrow('invalid_grant');
  });

  it.each([
    [404, 'UNREGISTERED', { outcome: 'unregistered', unregisteredAt: null }],
    [400, 'INVALID_ARGUMENT', { outcome: 'rejected', reason: 'INVALID_ARGUMENT' }],
    [403, 'SENDER_ID_MISMATCH', { outcome: 'rejected', reason: 'SENDER_ID_MISMATCH' }],
    [429, 'QUOTA_EXCEEDED', { outcome: 'retryable', retryDelayMs: 60_000 }],
    [500, 'INTERNAL', { outcome: 'retryable', retryDelayMs: 10_000 }],
  ])('classifies %i %s', async (status, errorCode, expectedResult) => {
    const { fcm, sender } = await createSender();
    fcm.queuedResponses.push(createFcmError(status, errorCode));

    expect(await sender.send(target, notification)).toEqual(expectedResult);
  });

  it('obeys Retry-After', async () => {
    const { fcm, sender } = await createSender();
    fcm.queuedResponses.push(createFcmError(503, 'UNAVAILABLE', { 'Retry-After': '120' }));

    expect(await sender.send(target, notification)).toEqual({ outcome: 'retryable', retryDelayMs: 120_000 });
  });
});
