import { expect, it } from 'vitest';
import { setUpTestSimulator } from '../../../test/test-simulator';
import { createSignature } from './signature';

const { createCustomer } = await setUpTestSimulator();

it.each([
  ['a valid signature', 'signing-secret', 0, 200],
  ['another secret', 'other-secret', 0, 401],
  ['an old timestamp', 'signing-secret', 600, 401],
])('authenticates a callback with %s', async (_title, secret, ageSec, expectedStatus) => {
  const { account } = createCustomer({ type: 'other', secret: 'signing-secret' });
  const body = JSON.stringify({ type: 'ping' });
  const timestampSec = String(Math.floor(Date.now() / 1000) - ageSec);

  const response = await fetch(account.channelInput.settings.callbackUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Inbox-Timestamp': timestampSec,
      'X-Inbox-Signature': createSignature(secret, timestampSec, body),
    },
    body,
  });

  expect(response.status).toBe(expectedStatus);
});
