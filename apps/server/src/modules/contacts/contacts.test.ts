import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function createContactFixture({ agentVisibility = 'all' } = {}) {
  const { workspaceId, admin, agent } = await createTestWorkspace(server, { agentVisibility });
  const channel = await createTestChannel(server, workspaceId);
  const conversation = await createTestConversation(server, channel, { assigneeId: admin.userId });
  return { admin, agent, channel, conversation, contactPath: `/contacts/${conversation.contactId}` };
}

async function listNames(member, query) {
  const response = await member.get(`/contacts?${new URLSearchParams(query)}`);
  return response.body.items.map(({ name }) => name);
}

describe('POST /contacts', () => {
  it('stores a national phone number as E.164', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.post('/contacts', { name: 'Layla', phone: '٠٥٠ ١٢٣ ٤٥٦٧' });

    expect(response.body.phone).toBe('+966501234567');
  });

  it('refuses a phone number that is too short', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.post('/contacts', { name: 'Layla', phone: '05012' });

    expect(response.body.error).toMatchObject({ code: 'invalid_phone', details: { reason: 'too_short' } });
  });

  it('names the existing contact for a duplicate phone number', async () => {
    const { agent } = await createTestWorkspace(server);
    const { body: existingContact } = await agent.post('/contacts', { name: 'Layla', phone: '+966501234567' });

    const response = await agent.post('/contacts', { name: 'Leila', phone: '0501234567' });

    expect(response.body.error).toMatchObject({
      code: 'duplicate_contact',
      details: { contactId: existingContact.id },
    });
  });

  it('does not attach a tag of another workspace', async () => {
    const { agent } = await createTestWorkspace(server);
    const { admin: otherAdmin } = await createTestWorkspace(server);
    const { body: otherTag } = await otherAdmin.post('/admin/tags', { label: 'VIP', color: 'purple' });

    const response = await agent.post('/contacts', { name: 'Layla', tagIds: [otherTag.id] });

    expect(response.body.tagIds).toEqual([]);
  });
});

describe('GET /contacts', async () => {
  const { admin, agent } = await createTestWorkspace(server);
  const { body: tag } = await admin.post('/admin/tags', { label: 'VIP', color: 'purple' });
  await agent.post('/contacts', { name: 'layla Haddad', phone: '+966501234567', tagIds: [tag.id] });
  await agent.post('/contacts', { name: 'Omar Fahad', email: 'sales@example.com', blocked: true });
  for (const name of ['مصطفى', 'أحمد', 'فاطمة', 'مُحَمَّد']) {
    await agent.post('/contacts', { name });
  }

  it('orders by name, ignoring case', async () => {
    expect(await listNames(agent, { limit: 3 })).toEqual(['layla Haddad', 'Omar Fahad', 'أحمد']);
  });

  it('lists a contact without a name last', async () => {
    const { agent: member, channel } = await createContactFixture();
    await createTestConversation(server, channel, { contact: { name: '' } });

    expect((await listNames(member, {})).at(-1)).toBe('');
  });

  it('lists Arabic names first with language=ar', async () => {
    expect(await listNames(agent, { language: 'ar', limit: 4 })).toEqual(['أحمد', 'فاطمة', 'مُحَمَّد', 'مصطفى']);
  });

  it('continues from Arabic to Latin names with language=ar', async () => {
    const firstPage = await agent.get('/contacts?language=ar&limit=3');

    expect(await listNames(agent, { language: 'ar', cursor: firstPage.body.nextCursor })).toEqual([
      'مصطفى',
      'layla Haddad',
      'Omar Fahad',
    ]);
  });

  it('continues after the cursor', async () => {
    const firstPage = await agent.get('/contacts?limit=3');

    expect(await listNames(agent, { cursor: firstPage.body.nextCursor })).toEqual(['فاطمة', 'مُحَمَّد', 'مصطفى']);
  });

  it('continues a search after the cursor', async () => {
    const firstPage = await agent.get('/contacts?search=had&limit=1');

    expect(await listNames(agent, { search: 'had', cursor: firstPage.body.nextCursor })).toEqual(['Omar Fahad']);
  });

  it.each([
    ['احمد', ['أحمد']],
    ['فاطمه', ['فاطمة']],
    ['مصطفي', ['مصطفى']],
    ['محمد', ['مُحَمَّد']],
    ['٠٥٠١٢٣', ['layla Haddad']],
    ['haddad layla', ['layla Haddad']],
    ['ha', ['layla Haddad']],
    ['sales@', ['Omar Fahad']],
    ['%', []],
  ])('finds "%s"', async (search, expectedNames) => {
    expect(await listNames(agent, { search })).toEqual(expectedNames);
  });

  it('filters by tag', async () => {
    expect(await listNames(agent, { tagId: tag.id })).toEqual(['layla Haddad']);
  });

  it('filters by blocked state', async () => {
    expect(await listNames(agent, { blocked: true })).toEqual(['Omar Fahad']);
  });
});

describe('GET /contacts/:id', () => {
  it('lists the channels of the contact', async () => {
    const { agent, channel, contactPath } = await createContactFixture();

    const response = await agent.get(contactPath);

    expect(response.body.channels).toMatchObject([{ channelId: channel.id, channelType: 'whatsapp' }]);
  });
});

describe('PATCH /contacts/:id', () => {
  it('keeps both of two concurrent changes to different fields', async () => {
    const { admin, agent, contactPath } = await createContactFixture();

    await Promise.all([
      agent.patch(contactPath, { name: 'Dana' }),
      admin.patch(contactPath, { email: 'dana@example.com' }),
    ]);

    expect((await agent.get(contactPath)).body).toMatchObject({ name: 'Dana', email: 'dana@example.com' });
  });

  it('removes only the given tag', async () => {
    const { admin, contactPath } = await createContactFixture();
    const { body: vipTag } = await admin.post('/admin/tags', { label: 'VIP', color: 'purple' });
    const { body: cityTag } = await admin.post('/admin/tags', { label: 'Riyadh', color: 'green' });
    await admin.patch(contactPath, { addTagIds: [vipTag.id, cityTag.id] });

    const response = await admin.patch(contactPath, { removeTagIds: [vipTag.id] });

    expect(response.body.tagIds).toEqual([cityTag.id]);
  });

  it.each([
    ['contact.updated', { name: 'Dana' }],
    ['conversation.updated', { contact: { name: 'Dana' } }],
  ])('sends a new name to colleagues in %s', async (eventType, expectedPayload) => {
    const { admin, agent, contactPath } = await createContactFixture();
    const socket = await subscribeSocket(server, admin);

    await agent.patch(contactPath, { name: 'Dana' });

    expect(await socket.waitForFrame(eventType)).toMatchObject(expectedPayload);
  });

  it('records a block in the thread', async () => {
    const { agent, conversation, contactPath } = await createContactFixture();

    await agent.patch(contactPath, { blocked: true });

    const { body: history } = await agent.get(`/conversations/${conversation.id}/messages`);
    expect(history.items[0].content.event).toEqual({ type: 'block_changed', blocked: true });
  });
});

describe('notes', () => {
  it('lists a note with its author', async () => {
    const { admin, agent, contactPath } = await createContactFixture();
    await agent.post(`${contactPath}/notes`, { body: 'Prefers evening delivery.' });

    const response = await admin.get(`${contactPath}/notes`);

    expect(response.body.items).toMatchObject([{ body: 'Prefers evening delivery.', authorId: agent.userId }]);
  });

  it('refuses a note of more than 2,000 characters', async () => {
    const { agent, contactPath } = await createContactFixture();

    const response = await agent.post(`${contactPath}/notes`, { body: 'a'.repeat(2001) });

    expect(response.status).toBe(400);
  });

  it.each([
    ['agent', 'agent', 204],
    ['agent', 'admin', 204],
    ['admin', 'agent', 403],
  ])('answers the deletion of a note of the %s by the %s with %i', async (author, actor, expectedStatus) => {
    const fixture = await createContactFixture();
    const { body: note } = await fixture[author].post(`${fixture.contactPath}/notes`, { body: 'Gift-wrap.' });

    const response = await fixture[actor].delete(`${fixture.contactPath}/notes/${note.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('deletion', () => {
  it('counts what will be erased', async () => {
    const { agent, contactPath } = await createContactFixture();
    await agent.post(`${contactPath}/notes`, { body: 'Gift-wrap.' });

    const response = await agent.get(`${contactPath}/deletion-plan`);

    expect(response.body).toEqual({ conversationCount: 1, messageCount: 1, noteCount: 1, mediaCount: 0 });
  });

  it.each(['/contacts', '/conversations'])('leaves %s empty', async (listPath) => {
    const { agent, contactPath } = await createContactFixture();

    await agent.delete(contactPath);

    expect((await agent.get(listPath)).body.items).toEqual([]);
  });

  it('tells colleagues that the conversation is removed', async () => {
    const { admin, agent, conversation, contactPath } = await createContactFixture();
    const socket = await subscribeSocket(server, admin);

    await agent.delete(contactPath);

    expect(await socket.waitForFrame('conversation.removed')).toMatchObject({ id: conversation.id });
  });

  it('is refused for an agent who cannot see one of the conversations', async () => {
    const { agent, contactPath } = await createContactFixture({ agentVisibility: 'own_and_unassigned' });

    const response = await agent.delete(contactPath);

    expect(response.body.error.code).toBe('contact_not_deletable');
  });
});
