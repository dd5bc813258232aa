import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { registerTestDevice } from '../../../test/account-fixtures';
import { appendTestMessage } from '../../../test/conversation-fixtures';
import { HOUR_MS, MINUTE_MS, setUpMessagingServer } from '../../../test/messaging-server';

const { server, createThread, holdSendResult } = await setUpMessagingServer();
const rateLimitFault = { type: 'reject', reason: 'rate_limited' };

describe('a retryable provider error', () => {
  it('keeps the order of later messages', async () => {
    const { account, customer, postMessage } = await createThread();
    account.failNextSend(rateLimitFault);
    for (const body of ['First', 'Second', 'Third']) {
      await postMessage({ body });
    }
    await server.waitForJobs();

    await server.advanceClock(MINUTE_MS);

    expect(customer.receivedTexts).toEqual(['First', 'Second', 'Third']);
  });

  it('fails the message after the last retry', async () => {
    const { account, deliverMessage, getMessage } = await createThread();
    account.faults = Array(10).fill(rateLimitFault);
    const { id } = await deliverMessage();

    for (let retryIndex = 0; retryIndex < 7; retryIndex += 1) {
      await server.advanceClock(10 * MINUTE_MS);
    }

    expect(await getMessage(id)).toMatchObject({ status: 'failed', errorCode: 'provider_unavailable' });
  });

  it('fails the message when the window closes before the retry', async () => {
    const { account, deliverMessage, getMessage } = await createThread();
    await server.advanceClock(24 * HOUR_MS - 2 * MINUTE_MS);
    account.faults = Array(10).fill(rateLimitFault);
    const { id, body } = await deliverMessage();

    await server.advanceClock(7 * MINUTE_MS);

    expect(await getMessage(id)).toMatchObject({ status: 'failed', errorCode: 'window_closed', body });
  });
});

describe('a rejected access token', () => {
  async function createThreadWithRevokedToken() {
    const thread = await createThread();
    thread.account.isTokenRevoked = true;
    return { ...thread, message: await thread.deliverMessage() };
  }

  it('fails the message with the reason', async () => {
    const { message, getMessage } = await createThreadWithRevokedToken();

    expect(await getMessage(message.id)).toMatchObject({ status: 'failed', errorCode: 'channel_unauthorized' });
  });

  it('shows an error on the channel', async () => {
    const { admin } = await createThreadWithRevokedToken();

    const response = await admin.get('/channels');

    expect(response.body.items).toMatchObject([{ errorCode: 'channel_unauthorized' }]);
  });

  it('is cleared from the channel by the next accepted message', async () => {
    const { admin, account, deliverMessage } = await createThreadWithRevokedToken();
    account.isTokenRevoked = false;

    await deliverMessage();

    const response = await admin.get('/channels');
    expect(response.body.items).toMatchObject([{ errorCode: null }]);
  });

  it('does not stop inbound messages', async () => {
    const { customer, getConversation } = await createThreadWithRevokedToken();

    await customer.sendText('Still here');

    expect(await getConversation()).toMatchObject({ lastPreview: 'Still here' });
  });
});

describe('a lost provider response', () => {
  async function createThreadWithLostResponse(options) {
    const thread = await createThread(options);
    thread.account.failNextSend({ type: 'drop_response' });
    const { id } = await thread.deliverMessage({ body: 'First' });
    const confirmMessage = () => thread.customer.sendStatus(thread.customer.receivedMessages[0], 'sent');
    return { ...thread, confirmMessage, getReply: () => thread.getMessage(id) };
  }

  it('is never followed by a second provider call', async () => {
    const { account } = await createThreadWithLostResponse();

    await server.advanceClock(HOUR_MS);

    expect(account.sendCalls).toHaveLength(1);
  });

  it.each(['whatsapp', 'messenger', 'instagram'])('is reconciled by the next webhook on %s', async (type) => {
    const { confirmMessage, getReply } = await createThreadWithLostResponse({ type });

    await confirmMessage();

    expect(await getReply()).toMatchObject({ status: 'sent' });
  });

  it('blocks later messages while its outcome is unknown', async () => {
    const { customer, deliverMessage } = await createThreadWithLostResponse();

    await deliverMessage({ body: 'Second' });

    expect(customer.receivedTexts).toEqual(['First']);
  });

  it('releases later messages once it is reconciled', async () => {
    const { customer, deliverMessage, confirmMessage } = await createThreadWithLostResponse();
    await deliverMessage({ body: 'Second' });

    await confirmMessage();

    await expect.poll(() => customer.receivedTexts).toEqual(['First', 'Second']);
  });

  it('fails the message as unconfirmed after the deadline', async () => {
    const { getReply } = await createThreadWithLostResponse();

    await server.advanceClock(2 * MINUTE_MS);

    expect(await getReply()).toMatchObject({ status: 'failed', errorCode: 'delivery_unconfirmed' });
  });

  it('is corrected by a status after the deadline', async () => {
    const { confirmMessage, getConversation } = await createThreadWithLostResponse();
    await server.advanceClock(2 * MINUTE_MS);

    await confirmMessage();

    const expected = { lastMessage: { status: 'sent' }, hasFailedMessage: false, needsReplySince: null };
    expect(await getConversation()).toMatchObject(expected);
  });
});

describe('a database error after the provider call', () => {
  it('does not discard the provider’s result', async () => {
    const { postMessage, getMessage } = await createThread();
    const sendResultHold = holdSendResult();
    const { body: message } = await postMessage();
    await sendResultHold.providerCall;
    vi.spyOn(server.database, 'transaction').mockImplementationOnce(() => {
      throw new Error('Connection terminated unexpectedly');
    });

    sendResultHold.release();

    await server.waitForJobs();
    expect(await getMessage(message.id)).toMatchObject({ status: 'sent' });
  });
});

describe('a backlog of notifications', () => {
  const WORKER_COUNT = 16;

  /** Returns a list that receives, for each push, the function that lets it finish. */
  function holdPushes() {
    const releaseFunctions = [];
    const sendSpy = vi
      .spyOn(server.pushSender, 'send')
      .mockImplementation(() => new Promise((resolve) => releaseFunctions.push(() => resolve({ outcome: 'sent' }))));
    onTestFinished(() => {
      sendSpy.mockRestore();
      releaseFunctions.forEach((releasePush) => releasePush());
    });
    return releaseFunctions;
  }

  it('leaves the first free worker to a reply', async () => {
    const { agent, customer, postMessage } = await createThread();
    await registerTestDevice(server, agent);
    const releaseFunctions = holdPushes();
    for (let index = 0; index <= WORKER_COUNT; index++) {
      await customer.sendText('Hello?');
    }
    await expect.poll(() => releaseFunctions).toHaveLength(WORKER_COUNT);
    await postMessage({ body: 'Welcome' });

    releaseFunctions[0]();

    await expect.poll(() => customer.receivedTexts).toEqual(['Welcome']);
  });
});

describe('crash recovery', () => {
  async function appendMessageWithoutJob({ agent, conversationId }, columns) {
    const message = { senderType: 'user', senderUserId: agent.userId, status: 'pending', providerMessageId: null };
    const { messageId } = await appendTestMessage(server, conversationId, { ...message, body: 'Stalled', ...columns });
    return messageId;
  }

  it('sends a pending message whose job was lost', async () => {
    const thread = await createThread();
    await appendMessageWithoutJob(thread);

    await server.advanceClock(MINUTE_MS);

    expect(thread.customer.receivedTexts).toEqual(['Stalled']);
  });

  it('fails a message whose lease has expired', async () => {
    const thread = await createThread();
    const messageId = await appendMessageWithoutJob(thread, { leaseExpiresAt: new Date() });

    await server.advanceClock(MINUTE_MS);

    expect(await thread.getMessage(messageId)).toMatchObject({ errorCode: 'delivery_unconfirmed' });
  });
});
