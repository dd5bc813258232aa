import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createGuardedFetch } from './guarded-fetch';
import { UrlNotAllowedError } from './public-addresses';

async function startLoopbackServer(handleRequest = (_request, response) => response.end('content')) {
  const onConnection = vi.fn();
  const server = createServer(handleRequest).on('connection', onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  return { port, url: `http://127.0.0.1:${port}`, onConnection };
}

it.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'])('does not connect to the private host %s', async (host) => {
  const { port, onConnection } = await startLoopbackServer();

  await expect(createGuardedFetch()(`http://${host}:${port}`)).rejects.toThrow(UrlNotAllowedError);

  expect(onConnection).not.toHaveBeenCalled();
});

it('connects to the origin of a trusted URL', async () => {
  const { url } = await startLoopbackServer();

  const response = await createGuardedFetch({ trustedUrls: [`${url}/graph`] })(`${url}/file`);

  expect(await response.text()).toBe('content');
});

it('refuses a redirect from a trusted origin to another private address', async () => {
  const privateServer = await startLoopbackServer();
  const { url } = await startLoopbackServer((_request, response) =>
    response.writeHead(302, { Location: privateServer.url }).end(),
  );

  await expect(createGuardedFetch({ trustedUrls: [url] })(url)).rejects.toThrow(UrlNotAllowedError);
});

it('connects to a private address when the operator allows it', async () => {
  const { url } = await startLoopbackServer();

  const response = await createGuardedFetch({ allowsPrivateAddresses: true })(url);

  expect(await response.text()).toBe('content');
});

it('refuses a protocol other than HTTP', async () => {
  await expect(createGuardedFetch()('data:text/plain,content')).rejects.toThrow(UrlNotAllowedError);
});
