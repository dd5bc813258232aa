import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../api-client';
import { createErrorResponse } from '../messaging-server';
import { openSocket } from '../socket-client';
import { setUpTestServer } from '../test-server';
import { createTestWorkspace } from '../test-workspace';

const MAX_REQUESTS_PER_MINUTE = 30;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const server = await setUpTestServer({
  environment: { MAX_REQUESTS_PER_MINUTE: String(MAX_REQUESTS_PER_MINUTE), TRUST_PROXY: 'loopback' },
});
const { admin } = await createTestWorkspace(server);
let clientCount = 0;

/** A response proves that the server did not wait for the body. */
async function sendHeadersOnly(path, headers, sizeBytes) {
  const request = createRequest(`${server.url}${path}`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json', 'Content-Length': sizeBytes },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

function createClientWithNewAddress() {
  clientCount += 1;
  return createApiClient(server.url, { 'X-Forwarded-For': `192.0.2.${clientCount}` });
}

async function createClientAtLimit() {
  const client = createClientWithNewAddress();
  await Promise.all(Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => client.get('/health')));
  return client;
}

describe('a request body', () => {
  it.each([
    ['/auth/sign-in', 1],
    ['/messages', 1],
    ['/webchat/messages', 1],
    ['/webhooks/meta', 4],
    ['/admin/contacts/parse-csv', 20],
    ['/admin/contacts/import', 20],
  ])('for %s is refused unread above %i MB', async (path, maxMegabytes) => {
    expect(await sendHeadersOnly(path, admin.headers, maxMegabytes * BYTES_PER_MEGABYTE + 1)).toBe(413);
  });

  it.each(['/media', '/admin/contacts/import'])('for %s is refused unread without a token', async (path) => {
    expect(await sendHeadersOnly(path, {}, BYTES_PER_MEGABYTE)).toBe(401);
  });
});

describe('a WebSocket frame above 4 kB', () => {
  it.each(['/ws', '/webchat/ws'])('closes %s', async (path) => {
    const socket = await openSocket(server, path);

    socket.sendFrame({ type: 'ping', padding: ' '.repeat(4096) });

    expect(await socket.waitForClose()).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });
});

describe('a page above 100 items', () => {
  it('is refused', async () => {
    expect(await admin.get('/conversations?limit=101')).toMatchObject(createErrorResponse(400, 'invalid_request'));
  });
});

describe('an address that has reached the request limit', () => {
  it('is refused before authentication', async () => {
    const client = await createClientAtLimit();

    expect(await client.get('/conversations')).toMatchObject(createErrorResponse(429, 'rate_limited'));
  });

  it('is told when to retry', async () => {
    const client = await createClientAtLimit();

    expect((await client.get('/health')).headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('can still deliver webhooks', async () => {
    const { headers } = await createClientAtLimit();
    const provider = createApiClient(server.url, { ...headers, 'X-Hub-Signature-256': `sha256=${'0'.repeat(64)}` });

    expect((await provider.post('/webhooks/meta', { object: 'page', entry: [] })).status).toBe(200);
  });

  it('does not affect another address', async () => {
    await createClientAtLimit();

    expect((await createClientWithNewAddress().get('/health')).status).toBe(200);
  });
});
