import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../../test/messaging-server';

const { createInbox, createThread } = await setUpMessagingServer();

async function createContact(member, fields = { phone: '+966551234567' }) {
  const response = await member.post('/contacts', { name: 'Noura Saleh', ...fields });
  return response.body.id;
}

describe('POST /conversations', () => {
  async function startConversation({ agent, channel }, contactId) {
    return agent.post('/conversations', { contactId, channelId: channel.id });
  }

  it('returns the existing conversation of the contact', async () => {
    const thread = await createThread();

    const response = await startConversation(thread, thread.contactId);

    expect(response.body.id).toBe(thread.conversationId);
  });

  it('creates one conversation for parallel requests', async () => {
    const inbox = await createInbox();
    const contactId = await createContact(inbox.agent);

    await Promise.all([startConversation(inbox, contactId), startConversation(inbox, contactId)]);

    const response = await inbox.agent.get(`/conversations?contactId=${contactId}`);
    expect(response.body.items).toHaveLength(1);
  });

  it('keeps a conversation without messages out of the inbox', async () => {
    const inbox = await createInbox();

    await startConversation(inbox, await createContact(inbox.agent));

    const response = await inbox.agent.get('/conversations');
    expect(response.body.items).toEqual([]);
  });

  it('starts with a closed reply window', async () => {
    const inbox = await createInbox();
    const { body: conversation } = await startConversation(inbox, await createContact(inbox.agent));
    const request = { conversationId: conversation.id, clientId: randomUUID(), kind: 'text', body: 'Hello' };

    const response = await inbox.agent.post('/messages', request);

    expect(response).toMatchObject(createErrorResponse(409, 'window_closed'));
  });

  it('refuses a contact without a phone number', async () => {
    const inbox = await createInbox();

    const response = await startConversation(inbox, await createContact(inbox.agent, {}));

    expect(response).toMatchObject(createErrorResponse(409, 'contact_has_no_phone'));
  });

  it('refuses a channel where the customer must write first', async () => {
    const inbox = await createInbox({ type: 'messenger' });

    const response = await startConversation(inbox, await createContact(inbox.agent));

    expect(response).toMatchObject(createErrorResponse(400, 'kind_not_supported'));
  });
});
