import { SERVER_URL, WORKSPACE_ID } from '../../test/factories';
import { createFakeServer } from '../../test/fake-server/fake-server';
import { RealtimeClient } from './realtime-client';

async function connectClient() {
  const server = createFakeServer();
  const createSocket = jest.fn(server.createSocket);
  const client = new RealtimeClient(createSocket);
  const session = { ...server.createSession(), serverUrl: SERVER_URL };
  client.connect({
    session,
    workspaceId: WORKSPACE_ID,
    onFrame: jest.fn(),
    onDisconnect: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { server, client, session, createSocket };
}

it('opens a secure socket without the token in its URL', async () => {
  const { createSocket } = await connectClient();

  expect(createSocket).toHaveBeenCalledWith('wss://inbox.test/ws');
});

it('keeps a socket that responds to heartbeats', async () => {
  const { server } = await connectClient();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.sockets).toHaveLength(1);
});

it('replaces a socket that stalls without a close event', async () => {
  const { server } = await connectClient();

  server.getSocket().isStalled = true;
  await jest.advanceTimersByTimeAsync(32_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('subscribes with the current access token after a close', async () => {
  const { server, session } = await connectClient();

  server.revokeSessions();
  Object.assign(session, server.createSession());
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.sockets[1].workspaceId).toBe(WORKSPACE_ID);
});

it('does not reconnect after disconnect', async () => {
  const { server, client } = await connectClient();
  server.getSocket().closeFromServer();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.sockets).toHaveLength(1);
});
