import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFormData, setUpTestSimulator } from '../../../test/test-simulator';
import { createSampleFile } from '../../media/sample-files';

const { webhooks, createCustomer, sendRequest } = await setUpTestSimulator();

function sendMessage({ account, phone }, fields = { type: 'text', text: { body: 'Hello' } }) {
  return sendRequest(`/facebook/v26.0/${account.externalId}/messages`, {
    token: account.token,
    body: { messaging_product: 'whatsapp', to: `+${phone}`, ...fields },
  });
}

function sendTemplate(customer, name, values) {
  const components = [{ type: 'body', parameters: values.map((text) => ({ type: 'text', text })) }];
  return sendMessage(customer, { type: 'template', template: { name, language: { code: 'en' }, components } });
}

function uploadFile({ account }, file) {
  const body = createFormData({ messaging_product: 'whatsapp', type: file.mime }, 'file', file);
  return sendRequest(`/facebook/v26.0/${account.externalId}/media`, { token: account.token, body });
}

describe('webhooks', () => {
  it('signs the raw body with the app secret', async () => {
    const customer = createCustomer({ type: 'whatsapp', secret: 'app-secret' });

    await customer.sendText('مرحبا');

    const expectedDigest = createHmac('sha256', 'app-secret').update(webhooks[0].rawBody).digest('hex');
    expect(webhooks[0].headers['x-hub-signature-256']).toBe(`sha256=${expectedDigest}`);
  });

  it('escapes non-ASCII characters', async () => {
    await createCustomer({ type: 'whatsapp' }).sendText('م');

    expect(webhooks[0].rawBody).toContain('"body":"\\u0645"');
  });
});

describe('sending', () => {
  it('delivers text inside the reply window', async () => {
    const customer = createCustomer({ type: 'whatsapp' });

    await sendMessage(customer);

    expect(customer.receivedTexts).toEqual(['Hello']);
  });

  it('reports a closed reply window in a failed status', async () => {
    await sendMessage(createCustomer({ type: 'whatsapp' }, 25));

    await expect
      .poll(() => webhooks[0]?.payload.entry[0].changes[0].value.statuses)
      .toMatchObject([{ status: 'failed', errors: [{ code: 131047 }] }]);
  });

  it('refuses text over 4096 characters', async () => {
    const customer = createCustomer({ type: 'whatsapp' });

    const response = await sendMessage(customer, { type: 'text', text: { body: 'a'.repeat(4097) } });

    expect(response.body.error.code).toBe(100);
  });

  it('sends from the second of two numbers that share a token', async () => {
    const { token } = createCustomer({ type: 'whatsapp' }).account;
    const customer = createCustomer({ type: 'whatsapp', token });

    await sendMessage(customer);

    expect(customer.receivedTexts).toEqual(['Hello']);
  });

  it('refuses a revoked token', async () => {
    const customer = createCustomer({ type: 'whatsapp' });
    customer.account.isTokenRevoked = true;

    const response = await sendMessage(customer);

    expect(response.body.error.code).toBe(190);
  });
});

describe('faults', () => {
  it('applies a fault to one send only', async () => {
    const customer = createCustomer({ type: 'whatsapp' });
    customer.account.failNextSend({ type: 'reject', reason: 'rate_limited' });

    const responses = [await sendMessage(customer), await sendMessage(customer)];

    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  });

  it('delivers a message whose response it drops', async () => {
    const customer = createCustomer({ type: 'whatsapp' });
    customer.account.failNextSend({ type: 'drop_response' });

    await expect(sendMessage(customer)).rejects.toThrow('fetch failed');

    expect(customer.receivedTexts).toEqual(['Hello']);
  });
});

describe('templates', () => {
  it('delivers a filled template outside the reply window', async () => {
    const customer = createCustomer({ type: 'whatsapp' }, 25);

    await sendTemplate(customer, 'follow_up', ['Layla']);

    expect(customer.receivedTexts).toEqual([expect.stringMatching(/^Hello Layla,/)]);
  });

  it.each([
    ['a missing parameter', 'follow_up', [], 132000],
    ['a line break in a parameter', 'follow_up', ['a\nb'], 132018],
    ['a filled body over 1024 characters', 'follow_up', ['a'.repeat(1000)], 132005],
    ['a rejected template', 'flash_sale', ['10%'], 132001],
  ])('refuses %s', async (_title, name, values, expectedCode) => {
    const response = await sendTemplate(createCustomer({ type: 'whatsapp' }), name, values);

    expect(response.body.error.code).toBe(expectedCode);
  });

  it('lists every template across pages', async () => {
    const { token, businessAccountId, templates } = createCustomer({ type: 'whatsapp' }).account;

    const firstPage = await sendRequest(`/facebook/v26.0/${businessAccountId}/message_templates`, { token });
    const lastPage = await sendRequest(firstPage.body.paging.next, { token });

    expect([...firstPage.body.data, ...lastPage.body.data]).toMatchObject(templates);
  });
});

describe('media', () => {
  it('delivers an uploaded voice note', async () => {
    const customer = createCustomer({ type: 'whatsapp' });
    const upload = await uploadFile(customer, await createSampleFile('voice'));

    await sendMessage(customer, { type: 'audio', audio: { id: upload.body.id, voice: true } });

    expect(customer.receivedMessages).toMatchObject([{ kind: 'voice' }]);
  });

  it('refuses bytes that do not match the declared type', async () => {
    const file = { ...(await createSampleFile('audio')), mime: 'audio/ogg' };

    const response = await uploadFile(createCustomer({ type: 'whatsapp' }), file);

    expect(response.body.error.code).toBe(131053);
  });

  it('refuses a download without the access token', async () => {
    const customer = createCustomer({ type: 'whatsapp' });
    const upload = await uploadFile(customer, await createSampleFile('video'));
    const media = await sendRequest(`/facebook/v26.0/${upload.body.id}`, { token: customer.account.token });

    const response = await sendRequest(media.body.url);

    expect(response.status).toBe(401);
  });
});
