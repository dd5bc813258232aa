import { expect, it } from 'vitest';
import { setUpTestSimulator } from '../../test/test-simulator';

const { webhooks, createCustomer, sendRequest } = await setUpTestSimulator();

it('sends a webhook for a message that is posted over HTTP', async () => {
  const { id, account } = createCustomer({ type: 'telegram' });

  await sendRequest(`/control/accounts/${account.externalId}/customers/${id}/messages`, {
    body: { content: { kind: 'text', text: 'Hello' } },
  });

  expect(webhooks[0].payload.message.text).toBe('Hello');
});

it('responds 404 for an unknown account', async () => {
  const response = await sendRequest('/control/accounts/1/calls');

  expect(response.status).toBe(404);
});
