import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createPdfFile } from '../../../test/media-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createWebchatFixture, SHOP_ORIGIN } from '../../../test/visitor-fixtures';
import { hashToken } from '../auth/tokens';

const DAY_MS = hoursToMilliseconds(24);

const server = await setUpTestServer();
const shopPage = createApiClient(server.url, { Origin: SHOP_ORIGIN });

async function countRateLimited(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.filter(({ status }) => status === 429).length;
}

describe('the widget configuration', () => {
  it('holds only the business name', async () => {
    const { channel } = await createWebchatFixture(server);

    expect((await shopPage.get(`/webchat/channels/${channel.id}`)).body).toEqual({ businessName: 'Oud & Amber' });
  });

  it.each([{ Origin: 'https://other.example.com' }, { Origin: 'http://shop.example.com' }, {}])(
    'is refused with the headers %o',
    async (headers) => {
      const { channel } = await createWebchatFixture(server);

      const response = await createApiClient(server.url, headers).get(`/webchat/channels/${channel.id}`);

      expect(response.body.error.code).toBe('origin_not_allowed');
    },
  );

  it.each([
    ['a channel without allowed origins', 'webchat', 'origin_not_allowed'],
    ['another channel type', 'whatsapp', 'not_found'],
  ])('is refused for %s', async (_description, type, expectedCode) => {
    const { workspaceId } = await createWebchatFixture(server);
    const channel = await createTestChannel(server, workspaceId, { type });

    expect((await shopPage.get(`/webchat/channels/${channel.id}`)).body.error.code).toBe(expectedCode);
  });
});

describe('a visitor token', () => {
  it('is stored as a hash', async () => {
    const { channel, visitor } = await createWebchatFixture(server);

    const rows = await server.database.selectFrom('visitors').selectAll().where('channelId', '=', channel.id).execute();

    expect(rows).toMatchObject([{ tokenHash: hashToken(visitor.visitorToken) }]);
  });

  it('is not accepted by staff routes', async () => {
    const { visitor } = await createWebchatFixture(server);

    expect((await visitor.get('/me')).status).toBe(401);
  });

  it.each([
    [{ settings: { allowedOrigins: [] } }, 'origin_not_allowed'],
    [{ active: false }, 'channel_inactive'],
  ])('is refused after the channel changes to %j', async (changes, expectedCode) => {
    const { admin, channel, visitor } = await createWebchatFixture(server);

    await admin.patch(`/admin/channels/${channel.id}`, changes);

    expect((await visitor.sendText('Hello')).body.error.code).toBe(expectedCode);
  });

  it('expires after 180 days without a visit', async () => {
    const { visitor } = await createWebchatFixture(server);

    await server.advanceClock(181 * DAY_MS);

    expect((await visitor.get('/webchat/messages')).status).toBe(401);
  });

  it('is extended by a visit', async () => {
    const { visitor } = await createWebchatFixture(server);
    await server.advanceClock(100 * DAY_MS);

    await visitor.subscribeSocket();

    await server.advanceClock(100 * DAY_MS);
    expect((await visitor.get('/webchat/messages')).status).toBe(200);
  });
});

describe('rate limits', () => {
  it('refuse the 31st session of an address in an hour', async () => {
    // The fixture creates the first session.
    const { channel } = await createWebchatFixture(server);

    expect(await countRateLimited(30, () => shopPage.post(`/webchat/channels/${channel.id}/sessions`))).toBe(1);
  });

  it('refuse the 31st message of a visitor in a minute', async () => {
    const { visitor } = await createWebchatFixture(server);

    expect(await countRateLimited(31, () => visitor.sendText('Hello'))).toBe(1);
  });

  it('refuse the 21st upload of a visitor in an hour', async () => {
    const { visitor } = await createWebchatFixture(server);

    expect(await countRateLimited(21, () => visitor.uploadFile('document', createPdfFile()))).toBe(1);
  });
});
