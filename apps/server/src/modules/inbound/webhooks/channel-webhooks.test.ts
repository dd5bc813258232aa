import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import { postWebhook } from '../../../../test/webhook-fixtures';
import { signRequest } from '../../../channels/signed-http/request-signature';

const { createInbox } = await setUpSimulatedChannels();

describe('POST /webhooks/telegram/:id', () => {
  it('refuses the secret token of another channel', async () => {
    const { account } = await createInbox({ type: 'telegram' });
    const otherChannel = await (await createInbox({ type: 'telegram' })).inbox.getChannel();
    const headers = { 'X-Telegram-Bot-Api-Secret-Token': otherChannel.verifyToken };

    const response = await postWebhook(account.webhookUrl, '{}', headers);

    expect(response.status).toBe(401);
  });

  it('acknowledges a button tap to Telegram', async () => {
    const { account, customer } = await createInbox({ type: 'telegram' });

    await account.sendWebhook({ callback_query: { id: '42', data: '1', message: { chat: { id: customer.id } } } });

    await expect.poll(() => account.calls.at(-1).body).toEqual({ callback_query_id: '42' });
  });
});

describe('POST /webhooks/http/:id', () => {
  function postEvents(account, events, { secret = account.secret, signedAt = new Date() } = {}) {
    const body = Buffer.from(JSON.stringify({ events }));
    return postWebhook(account.webhookUrl, body, signRequest(secret, body, signedAt));
  }

  it.each([
    ['a wrong secret', { secret: 'wrong-secret' }],
    ['an old timestamp', { signedAt: new Date(Date.now() - 600_000) }],
  ])('refuses a signature with %s', async (_description, options) => {
    const { account } = await createInbox({ type: 'other' });

    const response = await postEvents(account, [], options);

    expect(response.status).toBe(401);
  });

  it('names the invalid field of an event', async () => {
    const { account } = await createInbox({ type: 'other' });

    const response = await postEvents(account, [{ type: 'message', id: '1', text: 'Hello' }]);

    expect((await response.json()).error.message).toContain('events[0].customer');
  });

  it('refuses a timestamp before 1970', async () => {
    const { account } = await createInbox({ type: 'other' });
    const timestamp = '0001-01-01T00:00:00+03:00';

    const response = await postEvents(account, [
      { type: 'message', id: 1, customer: { id: 7 }, text: 'Hi', timestamp },
    ]);

    expect(response.status).toBe(400);
  });

  it('accepts null for an optional field', async () => {
    const { account } = await createInbox({ type: 'other' });
    const event = { type: 'message', id: 1, customer: { id: 7, name: null }, text: 'Hello', attachments: null };

    const response = await postEvents(account, [event]);

    expect(response.status).toBe(200);
  });
});
