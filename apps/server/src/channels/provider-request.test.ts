import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGuardedFetch } from '../network/guarded-fetch';
import { sendProviderRequest, toMediaStream } from './provider-request';

async function startHttpServer(handleRequest) {
  const httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return { httpServer, url: `http://127.0.0.1:${httpServer.address().port}` };
}

describe('sendProviderRequest', () => {
  it('reports a refused connection as retryable', async () => {
    const { httpServer, url } = await startHttpServer();
    await once(httpServer.close(), 'close');

    await expect(sendProviderRequest(url, {})).rejects.toMatchObject({ failure: { outcome: 'retryable' } });
  });

  it('reports an unknown outcome when the connection closes after the request was written', async () => {
    const { url } = await startHttpServer((request) => request.socket.destroy());

    await expect(sendProviderRequest(url, {})).rejects.toMatchObject({ failure: { outcome: 'unknown' } });
  });

  it('reports an unknown outcome when it is aborted while it waits for the response', async () => {
    const controller = new AbortController();
    const { url } = await startHttpServer(() => controller.abort());

    const request = sendProviderRequest(url, { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ failure: { outcome: 'unknown' } });
  });

  it('reports a request that was aborted before it started as retryable', async () => {
    const { url } = await startHttpServer();

    const request = sendProviderRequest(url, { signal: AbortSignal.abort() });

    await expect(request).rejects.toMatchObject({ failure: { outcome: 'retryable' } });
  });

  it('reports an address that the guard refuses as a rejection', async () => {
    const { url } = await startHttpServer();

    const request = sendProviderRequest(url, {}, createGuardedFetch());

    await expect(request).rejects.toMatchObject({ failure: { errorCode: 'channel_restricted' } });
  });

  it('does not follow a redirect', async () => {
    const { url } = await startHttpServer((_request, response) => response.writeHead(307, { Location: '/next' }).end());

    const response = await sendProviderRequest(url, {});

    expect(response.status).toBe(307);
  });

  it('omits the path, which can contain a token, from its error', async () => {
    const { url } = await startHttpServer((request) => request.socket.destroy());

    const error = await sendProviderRequest(`${url}/bot1:secret/getMe`, {}).catch((reason) => reason);

    expect(error.stack).not.toContain('secret');
  });
});

describe('toMediaStream', () => {
  it.each([403, 404, 410])('treats status %i as permanently unavailable', async (status) => {
    expect(await toMediaStream(new Response('', { status }))).toBeNull();
  });

  it.each([429, 500, 503])('throws for status %i, so that the download is retried', async (status) => {
    await expect(toMediaStream(new Response('', { status }))).rejects.toThrow(`status=${status}`);
  });
});
