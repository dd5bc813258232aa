import { setImmediate } from 'node:timers/promises';
import type { FakeApi } from '../fake-api';

/**
 * Lets a test choose when each response and event reaches the app. The server handles a request at once, so a
 * response is stale by the time it is delivered. Events keep their order, as on a real socket.
 */
export function createDelayedNetwork(fakeApi: FakeApi) {
  const { fetch } = globalThis;
  const { publish } = fakeApi;
  const pendingResponses = [];
  const pendingEvents = [];
  let unhandledRequestCount = 0;

  globalThis.fetch = async (...parameters) => {
    unhandledRequestCount += 1;
    const response = await fetch(...parameters).finally(() => (unhandledRequestCount -= 1));
    await new Promise((resolve) => pendingResponses.push(resolve));
    return response;
  };
  fakeApi.publish = (event) => {
    const socket = fakeApi.getSocket();
    if (socket.workspaceId !== null) {
      pendingEvents.push(() => socket.receiveFrame(event));
    }
  };

  /** Waits until the app is blocked on responses that have not been delivered. */
  async function waitUntilIdle() {
    do {
      await setImmediate();
    } while (unhandledRequestCount > 0);
  }

  const deliverEvent = () => pendingEvents.shift()?.();
  const deliverResponse = (index: number) => pendingResponses.splice(index % pendingResponses.length, 1)[0]?.();

  return {
    waitUntilIdle,
    deliverEvent,
    deliverResponse,
    /** Delivers the oldest responses last, which is the order most likely to overwrite newer data. */
    async deliverAll() {
      while (pendingEvents.length + pendingResponses.length > 0) {
        deliverEvent();
        deliverResponse(pendingResponses.length - 1);
        await waitUntilIdle();
      }
    },
    restore() {
      globalThis.fetch = fetch;
      fakeApi.publish = publish;
    },
  };
}
