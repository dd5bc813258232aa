import { createHmac, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import {
  createMessagingItem,
  createWhatsAppMessage,
  createWhatsAppWebhook,
  postWebhook,
} from '../../../../test/webhook-fixtures';

const { server, createInbox } = await setUpSimulatedChannels();

function postMetaWebhook(body, appSecret) {
  const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
  return postWebhook(`${server.url}/webhooks/meta`, body, { 'X-Hub-Signature-256': signature });
}

function createTextWebhook(account, texts = ['Hello']) {
  const messages = texts.map((body) => createWhatsAppMessage('text', { text: { body } }));
  return createWhatsAppWebhook(account, { messages });
}

describe('GET /webhooks/meta', () => {
  const requestHandshake = (verifyToken) =>
    server.anonymous.get(`/webhooks/meta?hub.mode=subscribe&hub.verify_token=${verifyToken}&hub.challenge=1158201444`);

  it('returns the bare challenge for a channel’s verify token', async () => {
    const { inbox } = await createInbox();

    const response = await requestHandshake((await inbox.getChannel()).verifyToken);

    expect(response).toMatchObject({ status: 200, body: '1158201444' });
  });

  it.each(['', 'wrong', `${randomUUID()}_${'0'.repeat(64)}`])('refuses another token (%#)', async (verifyToken) => {
    const response = await requestHandshake(verifyToken);

    expect(response.status).toBe(403);
  });
});

describe('POST /webhooks/meta', () => {
  it('refuses a wrong signature', async () => {
    const { account } = await createInbox();

    const response = await postMetaWebhook(JSON.stringify(createTextWebhook(account)), 'wrong-secret');

    expect(response.status).toBe(401);
  });

  it('verifies each of several concurrent webhooks with its own signature', async () => {
    const { account } = await createInbox();
    const secrets = [account.secret, 'wrong-secret', account.secret];

    const responses = await Promise.all(
      secrets.map((secret) => postMetaWebhook(JSON.stringify(createTextWebhook(account)), secret)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  it('refuses a missing signature', async () => {
    const { account } = await createInbox();

    const response = await postWebhook(account.webhookUrl, JSON.stringify(createTextWebhook(account)));

    expect(response.status).toBe(401);
  });

  it('verifies the bytes as they were sent', async () => {
    const { account } = await createInbox();
    const body = JSON.stringify(createTextWebhook(account, ['م']), null, 2).replace('م', '\\u0645');

    const response = await postMetaWebhook(body, account.secret);

    expect(response.status).toBe(200);
  });

  it('stores nothing in a workspace that claims the same number with another secret', async () => {
    const { account } = await createInbox();
    const otherWorkspace = await createInbox({ externalId: account.externalId });

    await account.sendWebhook(createTextWebhook(account));

    expect(await otherWorkspace.inbox.listConversations()).toEqual([]);
  });

  it('skips the items of a signed batch that address a channel with another secret', async () => {
    const { account } = await createInbox();
    const otherWorkspace = await createInbox();
    const webhook = createTextWebhook(account);
    webhook.entry.push(...createTextWebhook(otherWorkspace.account).entry);

    await account.sendWebhook(webhook);

    expect(await otherWorkspace.inbox.listConversations()).toEqual([]);
  });

  it('routes each item of a batch to its own channel', async () => {
    const first = await createInbox();
    const second = await createInbox({ secret: first.account.secret });
    const webhook = createTextWebhook(first.account, ['First']);
    webhook.entry.push(...createTextWebhook(second.account, ['Second']).entry);

    await first.account.sendWebhook(webhook);

    const messageLists = [await first.inbox.listMessages(), await second.inbox.listMessages()];
    expect(messageLists).toMatchObject([[{ body: 'First' }], [{ body: 'Second' }]]);
  });

  it.each([
    ['an unknown product', { object: 'permissions', entry: [{ id: '1' }] }],
    ['an unknown channel', createTextWebhook({ externalId: '1', businessAccountId: '2' })],
  ])('acknowledges a body for %s', async (_description, webhook) => {
    const response = await postMetaWebhook(JSON.stringify(webhook), 'any-secret');

    expect(response.status).toBe(200);
  });

  it.each(['', '{"object":'])('refuses the body "%s", which is not JSON', async (body) => {
    const response = await postMetaWebhook(body, 'any-secret');

    expect(response.status).toBe(400);
  });

  it('returns 500 when the message cannot be stored, so that Meta retries', async () => {
    const { account } = await createInbox();
    await sql`alter table messages add constraint always_fails check (false) not valid`.execute(server.database);
    onTestFinished(() => sql`alter table messages drop constraint always_fails`.execute(server.database));

    const response = await postMetaWebhook(JSON.stringify(createTextWebhook(account)), account.secret);

    expect(response.status).toBe(500);
  });

  it('accepts a body of 3 MB', async () => {
    const { account, inbox } = await createInbox();

    await account.sendWebhook({ ...createTextWebhook(account), padding: 'x'.repeat(3 * 1024 * 1024) });

    expect(await inbox.listMessages()).toHaveLength(1);
  });

  it.each([
    ['entries', Array(5001).fill({})],
    ['changes', [{ id: '1', changes: Array(5001).fill({}) }]],
  ])('refuses a body with more than 5,000 %s', async (_description, entry) => {
    const response = await postMetaWebhook(
      JSON.stringify({ object: 'whatsapp_business_account', entry }),
      'any-secret',
    );

    expect(response.status).toBe(413);
  });

  it('refuses a body over 4 MB', async () => {
    const payload = { padding: 'x'.repeat(4 * 1024 * 1024) };

    const response = await server.app.inject({ method: 'POST', url: '/webhooks/meta', payload });

    expect(response.statusCode).toBe(413);
  });

  it.each([
    ['a NUL character', 'be\0fore', 'before'],
    ['an unpaired surrogate', 'cut \ud83d', 'cut \ufffd'],
  ])('stores a text that contains %s', async (_description, text, expectedBody) => {
    const { account, inbox } = await createInbox();

    await account.sendWebhook(createTextWebhook(account, [text]));

    expect(await inbox.listMessages()).toMatchObject([{ body: expectedBody }]);
  });

  it('does not round a numeric account ID of 17 digits', async () => {
    const { account, inbox } = await createInbox({ type: 'instagram', externalId: '17841400000000001' });
    const item = JSON.stringify(createMessagingItem({ message: { mid: 'm_1', text: 'Hello' } }));

    await postMetaWebhook(
      `{"object":"instagram","entry":[{"id":17841400000000001,"messaging":[${item}]}]}`,
      account.secret,
    );

    expect(await inbox.listConversations()).toHaveLength(1);
  });
});
