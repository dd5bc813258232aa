import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import { subscribeSocket } from '../../../../test/socket-client';
import { createMessagingItem, createWhatsAppMessage, createWhatsAppWebhook } from '../../../../test/webhook-fixtures';

const { server, createInbox } = await setUpSimulatedChannels();

const HOUR_MS = 3_600_000;
const questionSteps = [{ type: 'question', text: 'Welcome! What is your order number?', choices: [] }];

describe('customer message', () => {
  it('reaches a subscribed socket', async () => {
    const { agent, customer } = await createInbox();
    const socket = await subscribeSocket(server, agent);

    await customer.sendText('Hello');

    expect(await socket.waitForFrame('message.new')).toMatchObject({ body: 'Hello' });
  });

  it.each(['pending', 'resolved', 'archived'])('reopens a conversation with status=%s', async (status) => {
    const { customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    await inbox.updateConversation({ status });

    await customer.sendText('One more thing');

    expect((await inbox.getConversation()).status).toBe('open');
  });

  it('ends a snooze', async () => {
    const { customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    await inbox.updateConversation({ snoozedUntil: new Date(Date.now() + HOUR_MS) });

    await customer.sendText('Any news?');

    expect((await inbox.getConversation()).snoozedUntil).toBeNull();
  });

  it('keeps the waiting time of the first unanswered message', async () => {
    const { customer, inbox } = await createInbox();
    await customer.sendText('Hello');

    await customer.sendText('Any news?');

    const [firstMessage] = await inbox.listMessages();
    expect((await inbox.getConversation()).needsReplySince).toBe(firstMessage.createdAt);
  });

  it('does not move the reply window backwards', async () => {
    const { customer, inbox } = await createInbox();
    await customer.sendText('Newer');
    const { replyWindowExpiresAt } = await inbox.getConversation();

    await customer.sendText('Older', { sentAt: new Date(Date.now() - 30 * HOUR_MS) });

    expect((await inbox.getConversation()).replyWindowExpiresAt).toBe(replyWindowExpiresAt);
  });

  it('counts a timestamp in the future as the time of receipt', async () => {
    const { customer, inbox } = await createInbox();

    await customer.sendText('Hello', { sentAt: new Date(Date.now() + 100 * HOUR_MS) });

    expect((await inbox.getConversation()).lastInboundAt).toBe((await inbox.getLastMessage()).createdAt);
  });

  it('is stored on a deactivated channel', async () => {
    const { account, admin, customer, inbox } = await createInbox();
    await admin.patch(`/admin/channels/${account.channelId}`, { active: false });

    await customer.sendText('Hello');

    expect(await inbox.listMessages()).toHaveLength(1);
  });

  it('keeps the story that it replies to', async () => {
    const { customer, inbox } = await createInbox({ type: 'instagram' });

    await customer.sendMessage({ kind: 'story_reply', text: 'بكم هذا؟' });

    expect(await inbox.getLastMessage()).toMatchObject({ body: 'بكم هذا؟', origin: { type: 'story_reply' } });
  });

  it('does not quote another customer’s message', async () => {
    const { account, customer, inbox } = await createInbox();
    const otherMessage = await account.createCustomer().sendText('Private');

    await customer.sendText('Hello', { quotedMessageId: otherMessage.id });

    expect((await inbox.getLastMessage()).replyTo).toBeNull();
  });

  it('does not start the bot while another app controls the thread', async () => {
    const { account, inbox } = await createInbox({ type: 'messenger' });
    await inbox.setDefaultFlow(questionSteps);
    const standby = [createMessagingItem({ timestamp: Date.now(), message: { mid: 'm_1', text: 'Hello' } })];

    await account.sendWebhook({ object: 'page', entry: [{ id: account.externalId, standby }] });

    await server.waitForJobs();
    expect(account.sendCalls).toEqual([]);
  });
});

describe('eight parallel images from a new customer', () => {
  const sendImages = (customer) =>
    Promise.all(Array.from({ length: 8 }, () => customer.sendMessage({ kind: 'image' })));

  it.each(['whatsapp', 'messenger'])('are unread in one conversation on %s', async (type) => {
    const { customer, inbox } = await createInbox({ type });

    await sendImages(customer);

    expect(await inbox.listConversations()).toMatchObject([{ unreadCount: 8 }]);
  });

  it.each(['whatsapp', 'messenger'])('create one contact on %s', async (type) => {
    const { customer, inbox } = await createInbox({ type });

    await sendImages(customer);

    expect(await inbox.listContacts()).toHaveLength(1);
  });

  it('get one greeting', async () => {
    const { customer, inbox } = await createInbox();
    await inbox.setDefaultFlow([{ type: 'message', text: 'Welcome' }]);

    await sendImages(customer);

    await server.waitForJobs();
    expect(customer.receivedTexts).toEqual(['Welcome']);
  });
});

describe('a webhook that is repeated in parallel, then after resolving', () => {
  async function repeatWebhook({ account, inbox }) {
    const webhook = createWhatsAppWebhook(account, { messages: [createWhatsAppMessage()] });
    await Promise.all([account.sendWebhook(webhook), account.sendWebhook(webhook)]);
    await inbox.updateConversation({ status: 'resolved' });
    await account.sendWebhook(webhook);
  }

  it('stores one message', async () => {
    const { account, inbox } = await createInbox();

    await repeatWebhook({ account, inbox });

    expect(await inbox.listMessages()).toHaveLength(1);
  });

  it('leaves the conversation resolved', async () => {
    const { account, inbox } = await createInbox();

    await repeatWebhook({ account, inbox });

    expect((await inbox.getConversation()).status).toBe('resolved');
  });

  it('notifies once', async () => {
    const { account, inbox } = await createInbox();
    const countPushes = await inbox.registerDevice();

    await repeatWebhook({ account, inbox });

    expect(await countPushes()).toBe(1);
  });
});

describe('five messages from a blocked contact in an archived conversation', () => {
  async function receiveWhileBlocked() {
    const { agent, customer, inbox } = await createInbox();
    await customer.sendText('Before the block');
    await agent.patch(`/contacts/${(await inbox.getConversation()).contactId}`, { blocked: true });
    await inbox.updateConversation({ status: 'archived' });
    await inbox.setDefaultFlow(questionSteps);
    await server.waitForJobs();
    const countPushes = await inbox.registerDevice();

    await Promise.all(Array.from({ length: 5 }, () => customer.sendText('Hello?')));
    await server.waitForJobs();
    return { customer, inbox, countPushes };
  }

  it('are stored', async () => {
    const { inbox } = await receiveWhileBlocked();

    expect(await inbox.listMessages()).toHaveLength(6);
  });

  it('leave the conversation’s state unchanged', async () => {
    const { inbox } = await receiveWhileBlocked();

    expect(await inbox.getConversation()).toMatchObject({ status: 'archived', inboundCount: 1, needsReplySince: null });
  });

  it('notify nobody', async () => {
    const { countPushes } = await receiveWhileBlocked();

    expect(await countPushes()).toBe(0);
  });

  it('get no bot reply', async () => {
    const { customer } = await receiveWhileBlocked();

    expect(customer.receivedMessages).toEqual([]);
  });
});
