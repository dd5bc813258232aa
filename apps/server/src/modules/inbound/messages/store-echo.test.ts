import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import { createWhatsAppMessage, createWhatsAppWebhook } from '../../../../test/webhook-fixtures';

const { server, createInbox } = await setUpSimulatedChannels();

describe.each(['messenger', 'instagram'])('the echo of this server’s message on %s', (type) => {
  it('adds no message', async () => {
    const { customer, inbox } = await createInbox({ type });
    await customer.sendText('Hello');
    await inbox.sendText('Welcome');

    await customer.sendStatus(customer.receivedMessages[0], 'sent');

    expect(await inbox.listMessages()).toMatchObject([{ body: 'Hello' }, { body: 'Welcome', senderType: 'user' }]);
  });

  it('confirms a send whose response was lost', async () => {
    const { account, customer, inbox } = await createInbox({ type });
    await customer.sendText('Hello');
    account.failNextSend({ type: 'drop_response' });
    await inbox.sendText('Welcome');

    await customer.sendStatus(customer.receivedMessages[0], 'sent');

    expect(await inbox.getLastMessage()).toMatchObject({ senderType: 'user', status: 'sent' });
  });
});

describe.each(['whatsapp', 'messenger', 'instagram'])('a reply written in the %s app', (type) => {
  it('is stored as outbound', async () => {
    const { customer, inbox } = await createInbox({ type });

    await customer.receiveExternalReply('Welcome');

    expect(await inbox.listMessages()).toMatchObject([{ direction: 'out', senderType: 'external_app' }]);
  });

  it('turns the bot off', async () => {
    const { customer, inbox } = await createInbox({ type });
    await inbox.setDefaultFlow([{ type: 'question', text: 'What is your order number?', choices: [] }]);
    await customer.sendText('Hello');
    await server.waitForJobs();

    await customer.receiveExternalReply('Welcome');

    expect((await inbox.getConversation()).botActive).toBe(false);
  });

  it('clears needsReplySince', async () => {
    const { customer, inbox } = await createInbox({ type });
    await customer.sendText('Hello');

    await customer.receiveExternalReply('Welcome');

    expect((await inbox.getConversation()).needsReplySince).toBeNull();
  });

  it.each(['unreadCount', 'replyWindowExpiresAt'])('does not change %s', async (fieldName) => {
    const { customer, inbox } = await createInbox({ type });
    await customer.sendText('Hello', { sentAt: new Date(Date.now() - 60_000) });
    const conversation = await inbox.getConversation();

    await customer.receiveExternalReply('Welcome');

    expect((await inbox.getConversation())[fieldName]).toBe(conversation[fieldName]);
  });
});

describe('a late echo', () => {
  it('does not answer a newer customer message', async () => {
    const { account, customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    const echo = createWhatsAppMessage('text', { to: customer.phone, timestamp: '1700000000' });

    await account.sendWebhook(createWhatsAppWebhook(account, { message_echoes: [echo] }, 'smb_message_echoes'));

    expect((await inbox.getConversation()).needsReplySince).not.toBeNull();
  });
});
