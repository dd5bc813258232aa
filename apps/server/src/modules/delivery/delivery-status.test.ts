import { describe, expect, it } from 'vitest';
import { createErrorResponse, HOUR_MS, setUpMessagingServer } from '../../../test/messaging-server';

const { server, createThread, recordPushes, holdSendResult } = await setUpMessagingServer();

describe('delivery statuses', () => {
  it.each([
    ['sent', 'delivered', 'read'],
    ['sent', 'read', 'delivered'],
    ['delivered', 'sent', 'read'],
    ['delivered', 'read', 'sent'],
    ['read', 'sent', 'delivered'],
    ['read', 'delivered', 'sent'],
  ])('in the order %s, %s, %s end as read', async (...statuses) => {
    const { customer, deliverMessage, getMessage } = await createThread();
    const { id } = await deliverMessage();

    for (const status of statuses) {
      await customer.sendStatus(customer.receivedMessages[0], status);
    }

    expect(await getMessage(id)).toMatchObject({ status: 'read' });
  });

  it.each([
    ['with', {}],
    ['without', { callbackData: undefined }],
  ])('apply before the provider ID is stored, %s callback data', async (_title, overrides) => {
    const { customer, postMessage, getMessage } = await createThread();
    const hold = holdSendResult();
    const { body: message } = await postMessage();
    await hold.providerCall;

    await customer.sendStatus({ ...customer.receivedMessages[0], ...overrides }, 'read');
    hold.release();

    await expect.poll(() => getMessage(message.id)).toMatchObject({ status: 'read' });
  });
});

describe('a failure status', () => {
  async function createThreadWithFailedReply() {
    const thread = await createThread();
    const { agent, customer } = thread;
    const getPushTypes = await recordPushes(agent);
    const { id } = await thread.deliverMessage();
    const sendFirstAttemptStatus = (status) => customer.sendStatus(customer.receivedMessages[0], status);
    await sendFirstAttemptStatus('failed');

    async function resendReply() {
      const response = await agent.post(`/messages/${id}/resend`);
      await server.waitForJobs();
      return response;
    }
    return { ...thread, getPushTypes, sendFirstAttemptStatus, resendReply, getReply: () => thread.getMessage(id) };
  }

  it('marks the inbox row', async () => {
    const { getConversation } = await createThreadWithFailedReply();

    expect(await getConversation()).toMatchObject({ hasFailedMessage: true });
  });

  it('notifies the sender once when it is repeated', async () => {
    const { getPushTypes, sendFirstAttemptStatus } = await createThreadWithFailedReply();

    await sendFirstAttemptStatus('failed');

    expect(await getPushTypes()).toEqual(['send_failed']);
  });

  it('is not replaced by a late sent status', async () => {
    const { getReply, sendFirstAttemptStatus } = await createThreadWithFailedReply();

    await sendFirstAttemptStatus('sent');

    expect(await getReply()).toMatchObject({ status: 'failed' });
  });

  it('allows one more provider call when Resend is requested twice', async () => {
    const { account, resendReply } = await createThreadWithFailedReply();

    await Promise.all([resendReply(), resendReply()]);

    expect(account.sendCalls).toHaveLength(2);
  });

  it('no longer marks the inbox row after a resend', async () => {
    const { getConversation, resendReply } = await createThreadWithFailedReply();

    await resendReply();

    expect(await getConversation()).toMatchObject({ hasFailedMessage: false });
  });

  it('changes nothing when it is repeated after a resend', async () => {
    const { getReply, resendReply, sendFirstAttemptStatus } = await createThreadWithFailedReply();
    await resendReply();

    await sendFirstAttemptStatus('failed');

    expect(await getReply()).toMatchObject({ status: 'sent' });
  });

  it('allows no resend after the window has closed', async () => {
    const { resendReply } = await createThreadWithFailedReply();
    await server.advanceClock(25 * HOUR_MS);

    expect(await resendReply()).toMatchObject(createErrorResponse(409, 'window_closed'));
  });
});
