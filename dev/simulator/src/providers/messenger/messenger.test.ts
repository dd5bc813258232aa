import { expect, it } from 'vitest';
import { createFormData, setUpTestSimulator } from '../../../test/test-simulator';
import { createSampleFile } from '../../media/sample-files';

const { createCustomer, sendRequest } = await setUpTestSimulator();
const humanAgentTag = { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };

function sendMessage({ id, account }, fields = {}) {
  const body = { recipient: { id }, message: { text: 'Hello' }, ...fields };
  return sendRequest('/facebook/v26.0/me/messages', { token: account.token, body });
}

it.each([
  { hoursAgo: 2, fields: {}, humanAgent: false, expectedStatus: 200 },
  { hoursAgo: 30, fields: {}, humanAgent: true, expectedStatus: 400 },
  { hoursAgo: 30, fields: humanAgentTag, humanAgent: true, expectedStatus: 200 },
  { hoursAgo: 30, fields: humanAgentTag, humanAgent: false, expectedStatus: 403 },
  { hoursAgo: 200, fields: humanAgentTag, humanAgent: true, expectedStatus: 400 },
])(
  'responds $expectedStatus after $hoursAgo hours with tag $fields.tag',
  async ({ hoursAgo, fields, humanAgent, expectedStatus }) => {
    const response = await sendMessage(createCustomer({ type: 'messenger', humanAgent }, hoursAgo), fields);

    expect(response.status).toBe(expectedStatus);
  },
);

it('sends from a Page that shares its token with a WhatsApp number', async () => {
  const { token } = createCustomer({ type: 'whatsapp' }).account;

  const response = await sendMessage(createCustomer({ type: 'messenger', token }));

  expect(response.status).toBe(200);
});

it('measures Instagram text in bytes', async () => {
  const response = await sendMessage(createCustomer({ type: 'instagram' }), { message: { text: 'م'.repeat(501) } });

  expect(response.body.error.code).toBe(100);
});

it('refuses an Instagram Login token on the Facebook host', async () => {
  const response = await sendMessage(createCustomer({ type: 'instagram', instagramLogin: 'instagram' }));

  expect(response.body.error.code).toBe(190);
});

it.each([
  ['Ogg/Opus', 'voice', 400],
  ['M4A', 'audio', 200],
])('checks the format of %s audio for Instagram', async (_format, sampleKind, expectedStatus) => {
  const { id, account } = createCustomer({ type: 'instagram' });
  const fields = { recipient: { id }, message: { attachment: { type: 'audio', payload: {} } } };
  const body = createFormData(fields, 'filedata', await createSampleFile(sampleKind));

  const response = await sendRequest('/facebook/v26.0/me/messages', { token: account.token, body });

  expect(response.status).toBe(expectedStatus);
});

it('returns only the requested profile fields', async () => {
  const { id, account } = createCustomer({ type: 'messenger' });

  const response = await sendRequest(`/facebook/v26.0/${id}?fields=first_name`, { token: account.token });

  expect(response.body).toEqual({ id, first_name: 'Layla' });
});
