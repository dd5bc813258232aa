import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';
import { createWhatsAppWebhook } from '../../../test/webhook-fixtures';

const { server, createInbox } = await setUpSimulatedChannels();

const shippingComponents = [
  { type: 'HEADER', format: 'TEXT', text: 'Order {{order_number}}' },
  { type: 'BODY', text: 'Hello {{first_name}}, your order has shipped.' },
  { type: 'FOOTER', text: 'Thank you' },
  { type: 'BUTTONS', buttons: [{ type: 'URL', text: 'Track', url: 'https://shop.example/track/{{1}}' }] },
];

function createDefinition(overrides = {}) {
  const listing = { name: 'shipped', language: 'en', status: 'APPROVED', category: 'UTILITY' };
  return { ...listing, parameter_format: 'NAMED', components: shippingComponents, ...overrides };
}

async function createTemplateInbox(definitions = [createDefinition()], options = {}) {
  const fixture = await createInbox(options);
  const syncTemplates = () => fixture.admin.post(`/admin/channels/${fixture.account.channelId}/templates/sync`);
  await server.waitForJobs();
  fixture.account.templates = definitions;
  await syncTemplates();
  const [template] = await fixture.inbox.listTemplates();
  return { ...fixture, template, syncTemplates };
}

describe('template synchronization', () => {
  it('reads every page after the connection test', async () => {
    const { account, inbox } = await createInbox();

    await server.waitForJobs();

    expect(await inbox.listTemplates()).toHaveLength(account.templates.length);
  });

  it('converts Meta’s components', async () => {
    const { template } = await createTemplateInbox();

    expect(template).toMatchObject({
      approved: true,
      category: 'utility',
      header: { format: 'text', text: 'Order {{order_number}}' },
      footer: 'Thank you',
      buttons: [{ type: 'url', text: 'Track' }],
      variableCount: 3,
    });
  });

  it.each([
    { type: 'HEADER', format: 'LOCATION' },
    { type: 'BUTTONS', buttons: [{ type: 'COPY_CODE', text: 'Copy' }] },
    { type: 'CAROUSEL', cards: [] },
  ])('does not offer a template with an unsendable $type component', async (component) => {
    const components = [{ type: 'BODY', text: 'Hello' }, component];

    const { template } = await createTemplateInbox([createDefinition({ components })]);

    expect(template).toMatchObject({ status: 'unsupported', approved: false });
  });

  it('removes a template that Meta no longer lists', async () => {
    const { inbox } = await createTemplateInbox([]);

    expect(await inbox.listTemplates()).toEqual([]);
  });

  it('updates the same template after a status webhook', async () => {
    const { account, inbox, template } = await createTemplateInbox();
    account.templates = [createDefinition({ status: 'PAUSED' })];
    const value = { metadata: undefined, event: 'PAUSED', message_template_name: 'shipped' };

    await account.sendWebhook(createWhatsAppWebhook(account, value, 'message_template_status_update'));

    await expect.poll(inbox.listTemplates).toMatchObject([{ id: template.id, status: 'paused', approved: false }]);
  });

  it('reports why Meta refused the listing', async () => {
    const { account, syncTemplates } = await createTemplateInbox();
    account.isTokenRevoked = true;

    const response = await syncTemplates();

    expect(response).toMatchObject({
      status: 502,
      body: { error: { details: { errorCode: 'channel_unauthorized' } } },
    });
  });
});

describe('GET /templates', () => {
  it('continues after the cursor', async () => {
    const { agent } = await createTemplateInbox(['b', 'a'].map((name) => createDefinition({ name })));
    const { body: firstPage } = await agent.get('/templates?limit=1');

    const response = await agent.get(`/templates?limit=1&cursor=${firstPage.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ name: 'b' }], nextCursor: null });
  });

  it('orders the translations of a template by language', async () => {
    const definitions = ['fr', 'ar', 'tr', 'en'].map((language) => createDefinition({ language }));
    const { agent } = await createTemplateInbox(definitions);

    const response = await agent.get('/templates');

    expect(response.body.items.map(({ language }) => language)).toEqual(['ar', 'en', 'fr', 'tr']);
  });

  it('omits the templates of another workspace', async () => {
    const { account } = await createTemplateInbox();
    const { agent } = await createInbox({ type: 'telegram' });

    const response = await agent.get(`/templates?channelId=${account.channelId}`);

    expect(response.body.items).toEqual([]);
  });
});

describe('sending a template', () => {
  const templateVars = ['SA-1042', 'نورة', '1042'];

  it('sends one component for each part that has variables', async () => {
    const { account, customer, inbox, template } = await createTemplateInbox();
    await customer.sendText('Hello');

    await inbox.sendMessage({ kind: 'template', templateId: template.id, templateVars });

    expect(account.sendCalls[0].body.template.components).toEqual([
      { type: 'header', parameters: [{ type: 'text', parameter_name: 'order_number', text: 'SA-1042' }] },
      { type: 'body', parameters: [{ type: 'text', parameter_name: 'first_name', text: 'نورة' }] },
      { type: 'button', sub_type: 'url', index: '0', parameters: [{ type: 'text', text: '1042' }] },
    ]);
  });

  it('uploads a media header', async () => {
    const components = [
      { type: 'HEADER', format: 'IMAGE' },
      { type: 'BODY', text: 'Back in stock' },
    ];
    const { customer, inbox, template } = await createTemplateInbox([createDefinition({ components })]);
    await customer.sendText('Hello');

    await inbox.sendMessage({
      kind: 'template',
      templateId: template.id,
      mediaId: await inbox.uploadSampleFile('image'),
    });

    expect(customer.receivedMessages[0].file.mime).toBe('image/jpeg');
  });

  it('receives the answer of a saved contact in the conversation that it started', async () => {
    const options = { customer: { phone: '966551112222' } };
    const { account, agent, customer, inbox, template } = await createTemplateInbox(undefined, options);
    const { body: contact } = await agent.post('/contacts', { name: 'Noura', phone: '055 111 2222' });
    const started = await agent.post('/conversations', { contactId: contact.id, channelId: account.channelId });
    const message = { conversationId: started.body.id, clientId: randomUUID(), kind: 'template', templateVars };
    await agent.post('/messages', { ...message, templateId: template.id });
    await server.waitForJobs();

    await customer.sendText('Thank you');

    expect(await inbox.listMessages()).toMatchObject([{ kind: 'template', status: 'sent' }, { body: 'Thank you' }]);
  });
});
