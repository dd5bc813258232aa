import { expect, it } from 'vitest';
import { createFormData, setUpTestSimulator } from '../../../test/test-simulator';
import { createSampleFile } from '../../media/sample-files';

const { webhooks, createCustomer, sendRequest } = await setUpTestSimulator();

function callMethod({ account }, method, body) {
  return sendRequest(`/telegram/bot${account.token}/${method}`, { body });
}

it('repeats the secret of setWebhook in updates', async () => {
  const customer = createCustomer({ type: 'telegram' });
  await callMethod(customer, 'setWebhook', { url: customer.account.webhookUrl, secret_token: 'webhook-secret' });

  await customer.sendText('Hello');

  expect(webhooks[0].headers['x-telegram-bot-api-secret-token']).toBe('webhook-secret');
});

it('delivers a document under its Arabic file name', async () => {
  const customer = createCustomer({ type: 'telegram' });
  const file = { ...(await createSampleFile('document')), fileName: 'فاتورة.pdf' };

  await callMethod(customer, 'sendDocument', createFormData({ chat_id: customer.id }, 'document', file));

  expect(customer.receivedMessages[0].file).toEqual(file);
});

it('refuses a message to an unknown chat', async () => {
  const response = await callMethod(createCustomer({ type: 'telegram' }), 'sendMessage', { chat_id: 1, text: 'Hi' });

  expect(response.body).toMatchObject({ ok: false, error_code: 400 });
});
