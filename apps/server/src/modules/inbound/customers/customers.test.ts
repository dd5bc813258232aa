import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import {
  createMessagingItem,
  createWhatsAppMessage,
  createWhatsAppWebhook,
  CUSTOMER_BSUID,
  CUSTOMER_PHONE,
} from '../../../../test/webhook-fixtures';

const { server, createInbox } = await setUpSimulatedChannels();

function sendTextFrom(account, { phone, userId, name }) {
  const contacts = [{ wa_id: phone, user_id: userId, profile: { name } }];
  const messages = [createWhatsAppMessage('text', { from: phone, from_user_id: userId })];
  return account.sendWebhook(createWhatsAppWebhook(account, { contacts, messages }));
}

describe('customer identity', () => {
  it.each([
    ['+966501234567', '966501234567'],
    ['+5511987654321', '551187654321'],
    ['+525512345678', '5215512345678'],
    ['+541123456789', '5491123456789'],
  ])('joins the saved contact %s for a first message from %s', async (savedPhone, phone) => {
    const { account, agent, inbox } = await createInbox();
    const { body: contact } = await agent.post('/contacts', { name: 'Saved', phone: savedPhone });

    await sendTextFrom(account, { phone });

    expect((await inbox.getConversation()).contactId).toBe(contact.id);
  });

  it('keeps one conversation when the phone number becomes hidden', async () => {
    const { account, inbox } = await createInbox();
    await sendTextFrom(account, { phone: CUSTOMER_PHONE });
    await sendTextFrom(account, { phone: CUSTOMER_PHONE, userId: CUSTOMER_BSUID });

    await sendTextFrom(account, { userId: CUSTOMER_BSUID });

    expect(await inbox.listConversations()).toMatchObject([{ inboundCount: 3 }]);
  });

  it('stores the phone number when it is revealed', async () => {
    const { account, inbox } = await createInbox();
    await sendTextFrom(account, { userId: CUSTOMER_BSUID });

    await sendTextFrom(account, { phone: CUSTOMER_PHONE, userId: CUSTOMER_BSUID });

    expect(await inbox.listContacts()).toMatchObject([{ phone: `+${CUSTOMER_PHONE}` }]);
  });

  it('prefers the BSUID when the phone number belongs to another conversation', async () => {
    const { account, inbox } = await createInbox();
    await sendTextFrom(account, { userId: CUSTOMER_BSUID });
    const { id } = await inbox.getConversation();
    await sendTextFrom(account, { phone: CUSTOMER_PHONE });

    await sendTextFrom(account, { phone: CUSTOMER_PHONE, userId: CUSTOMER_BSUID });

    expect(await inbox.getConversation()).toMatchObject({ id, inboundCount: 2 });
  });

  it('answers a customer who has no phone number', async () => {
    const { customer, inbox } = await createInbox({ customer: { phone: null } });
    await customer.sendText('Hello');

    await inbox.sendText('Welcome');

    expect(customer.receivedTexts).toEqual(['Welcome']);
  });

  it('keeps the conversation after a BSUID change', async () => {
    const { account, inbox } = await createInbox();
    await sendTextFrom(account, { userId: CUSTOMER_BSUID });
    const value = { user_id_update: [{ user_id: { previous: CUSTOMER_BSUID, current: 'AE.2' } }] };
    await account.sendWebhook(createWhatsAppWebhook(account, value, 'user_id_update'));

    await sendTextFrom(account, { userId: 'AE.2' });

    expect(await inbox.listConversations()).toMatchObject([{ inboundCount: 2 }]);
  });

  it('creates a new contact for a deleted one who writes again', async () => {
    const { admin, customer, inbox } = await createInbox();
    await customer.sendText('Before');
    await admin.delete(`/contacts/${(await inbox.getConversation()).contactId}`);

    await customer.sendText('After');

    expect(await inbox.listMessages()).toMatchObject([{ body: 'After' }]);
  });
});

describe('number change', () => {
  async function createChangedNumberInbox() {
    const fixture = await createInbox();
    const webhook = createWhatsAppWebhook(fixture.account, { messages: [createWhatsAppMessage('system')] });
    await sendTextFrom(fixture.account, { phone: CUSTOMER_PHONE });
    await fixture.account.sendWebhook(webhook);
    return { ...fixture, webhook };
  }

  it('updates the contact’s phone number', async () => {
    const { inbox } = await createChangedNumberInbox();

    expect(await inbox.listContacts()).toMatchObject([{ phone: '+966509999999' }]);
  });

  it('adds one system message for a repeated notice', async () => {
    const { account, agent, inbox, webhook } = await createChangedNumberInbox();

    await account.sendWebhook(webhook);

    const { body: history } = await agent.get(`/conversations/${(await inbox.getConversation()).id}/messages`);
    expect(history.items).toMatchObject([
      { content: { event: { type: 'customer_number_changed' } } },
      { kind: 'text' },
    ]);
  });
});

describe('profile name', () => {
  it('follows the customer’s profile', async () => {
    const { account, inbox } = await createInbox();
    await sendTextFrom(account, { phone: CUSTOMER_PHONE, name: 'Noura' });

    await sendTextFrom(account, { phone: CUSTOMER_PHONE, name: 'أم خالد' });

    expect((await inbox.getConversation()).contact.name).toBe('أم خالد');
  });

  it('never replaces a name that staff edited', async () => {
    const { agent, customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    await agent.patch(`/contacts/${(await inbox.getConversation()).contactId}`, { name: 'Layla (wholesale)' });

    await customer.sendText('Hello again');

    expect((await inbox.getConversation()).contact.name).toBe('Layla (wholesale)');
  });

  it('stays empty when the provider refuses the lookup', async () => {
    const { account, inbox } = await createInbox({ type: 'messenger' });
    const messaging = [createMessagingItem({ message: { mid: 'm_1', text: 'Hello' } })];

    await account.sendWebhook({ object: 'page', entry: [{ id: account.externalId, messaging }] });

    await server.waitForJobs();
    expect(await inbox.getConversation()).toMatchObject({ lastPreview: 'Hello', contact: { name: '' } });
  });
});
