import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { publishChanges } from '../src/modules/realtime/publish-changes';

/** Opens a WebSocket that records its frames and closes when the test ends. */
export async function openSocket(server, path = '/ws', options = {}) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${path}`, options);
  const frames = [];
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const getPayloads = (type) => frames.filter((frame) => frame.type === type).map((frame) => frame.payload);

  /** Resolves to the payload of the first frame of `type` for which `isMatch` is true. */
  async function waitForFrame(type, isMatch = () => true) {
    await expect.poll(() => getPayloads(type).some(isMatch), { message: `Expected a frame: type=${type}` }).toBe(true);
    return getPayloads(type).find(isMatch);
  }

  return {
    frames,
    getPayloads,
    waitForFrame,
    sendFrame: (frame) => socket.send(JSON.stringify(frame)),
    close: () => socket.close(),
    waitForClose: () => closeCode,
  };
}

/** Opens a socket that is subscribed to the workspace of `member`. */
export async function subscribeSocket(server, { workspaceId, accessToken }) {
  const socket = await openSocket(server);
  socket.sendFrame({ type: 'subscribe', channel: `ws:${workspaceId}`, accessToken });
  await socket.waitForFrame('subscribed');

  /** Resolves when every committed change has been dispatched, by publishing a marker and waiting for it. */
  async function flushEvents() {
    const contactId = randomUUID();
    await publishChanges(server.database, [{ type: 'contact.removed', workspaceId, contactId }]);
    await socket.waitForFrame('contact.removed', ({ id }) => id === contactId);
  }

  await flushEvents();
  socket.frames.length = 0;
  return { ...socket, flushEvents };
}
