import { describe, expect, it } from 'vitest';
import { createDefaultFlow, createMessageStep, createQuestionStep, createTestFlow } from '../../../test/flow-fixtures';
import { createErrorResponse, HOUR_MS, setUpMessagingServer } from '../../../test/messaging-server';

const { server, createInbox, createThread, holdSendResult } = await setUpMessagingServer();
const welcomeSteps = [createMessageStep('Welcome')];
const questionSteps = [createQuestionStep('Order number?')];

async function getBotReplies({ customer }, text, options) {
  await customer.sendText(text, options);
  await server.waitForJobs();
  return customer.receivedTexts;
}

describe('the default flow', () => {
  it('greets once for 8 parallel images from a new customer', async () => {
    const inbox = await createInbox();
    await createDefaultFlow(inbox, questionSteps);
    const sentAt = server.clock.now();

    await Promise.all(Array.from({ length: 8 }, () => inbox.customer.sendMessage({ kind: 'image' }, { sentAt })));

    await server.waitForJobs();
    expect(inbox.customer.receivedTexts).toEqual(['Order number?']);
  });

  it('does not answer a blocked contact', async () => {
    const thread = await createThread();
    await createDefaultFlow(thread, welcomeSteps);
    await thread.agent.patch(`/contacts/${thread.contactId}`, { blocked: true });
    await thread.agent.patch(thread.path, { status: 'archived' });

    expect(await getBotReplies(thread, 'Hello again')).toEqual([]);
  });

  it('does not take a duplicate webhook as an answer', async () => {
    const inbox = await createInbox();
    await createDefaultFlow(inbox, [...questionSteps, createMessageStep('Thanks')]);
    await getBotReplies(inbox, 'Hello');

    const replies = await getBotReplies(inbox, 'Hello', { messageId: inbox.customer.messages[0].id });

    expect(replies).toEqual(['Order number?']);
  });

  it.each([
    ['an open conversation', () => ({}), []],
    ['a resolved conversation', () => ({ status: 'resolved' }), ['Welcome']],
    ['a resolved conversation with an assignee', (assigneeId) => ({ status: 'resolved', assigneeId }), []],
    ['a conversation whose bot was switched on', (assigneeId) => ({ botActive: true, assigneeId }), ['Welcome']],
  ])('applies its trigger rule to a message in %s', async (_title, createChanges, expectedReplies) => {
    const thread = await createThread();
    await createDefaultFlow(thread, welcomeSteps);
    await thread.agent.patch(thread.path, createChanges(thread.agent.userId));

    expect(await getBotReplies(thread, 'Hello again')).toEqual(expectedReplies);
  });
});

describe('a keyword', () => {
  async function createThreadWithKeywords() {
    const thread = await createThread();
    await createTestFlow(thread.admin, questionSteps, { name: 'Order status', keywords: ['order', 'حالة الطلب'] });
    return thread;
  }

  it.each([
    ['Where is my ORDER?', ['Order number?']],
    ['ما حاله الطلب؟', ['Order number?']],
    ['At the border', []],
  ])('in %j gives the replies %j', async (text, expectedReplies) => {
    const thread = await createThreadWithKeywords();

    expect(await getBotReplies(thread, text)).toEqual(expectedReplies);
  });

  it('takes precedence over the default flow', async () => {
    const thread = await createThreadWithKeywords();
    await createDefaultFlow(thread, welcomeSteps);
    await thread.agent.patch(thread.path, { status: 'resolved' });

    expect(await getBotReplies(thread, 'order')).toEqual(['Order number?']);
  });

  it('does not interrupt an assigned conversation', async () => {
    const thread = await createThreadWithKeywords();
    await thread.agent.patch(thread.path, { assigneeId: thread.agent.userId });

    expect(await getBotReplies(thread, 'order')).toEqual([]);
  });

  it('does not turn on a bot that staff switched off', async () => {
    const thread = await createThreadWithKeywords();
    await thread.agent.patch(thread.path, { botActive: true });
    await thread.agent.patch(thread.path, { botActive: false });

    expect(await getBotReplies(thread, 'order')).toEqual([]);
  });
});

describe('a flow that staff start', () => {
  async function startFlow(thread, steps, fields) {
    const flowId = await createTestFlow(thread.admin, steps, fields);
    return thread.agent.post(`${thread.path}/flow-run`, { flowId });
  }

  it('turns the bot on', async () => {
    const response = await startFlow(await createThread(), questionSteps);

    expect(response.body).toMatchObject({ botActive: true, runningFlowName: 'Welcome' });
  });

  it('replaces the running flow', async () => {
    const thread = await createThread();
    await startFlow(thread, questionSteps);

    const response = await startFlow(thread, questionSteps, { name: 'Returns' });

    expect(response.body.runningFlowName).toBe('Returns');
  });

  it('is refused after the window has closed', async () => {
    const thread = await createThread();
    await server.advanceClock(25 * HOUR_MS);

    expect(await startFlow(thread, questionSteps)).toMatchObject(createErrorResponse(409, 'window_closed'));
  });

  it('is refused when it belongs to another workspace', async () => {
    const thread = await createThread();
    const { admin } = await createInbox();

    expect(await startFlow({ ...thread, admin }, questionSteps)).toMatchObject(createErrorResponse(404, 'not_found'));
  });

  it.each([
    ['a manual send', ({ postMessage }) => postMessage()],
    ['switching the bot off', ({ agent, path }) => agent.patch(path, { botActive: false })],
    ['stopping it', ({ agent, path }) => agent.delete(`${path}/flow-run`)],
    ['blocking the contact', ({ agent, contactId }) => agent.patch(`/contacts/${contactId}`, { blocked: true })],
  ])('has its unsent message cancelled by %s', async (_title, cancelRun) => {
    const thread = await createThread();
    const hold = holdSendResult();
    await startFlow(thread, [...welcomeSteps, ...questionSteps]);
    await hold.providerCall;

    await cancelRun(thread);
    hold.release();

    await server.waitForJobs();
    const botMessages = (await thread.getMessages()).filter(({ senderType }) => senderType === 'bot');
    expect(botMessages).toMatchObject([{ status: 'sent' }, { status: 'failed', errorCode: 'cancelled' }]);
  });
});
