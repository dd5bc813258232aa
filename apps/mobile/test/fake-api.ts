import type { RequestHandler } from 'msw';
import { setupServer } from 'msw/native';
import { createAccountHandlers } from './fake-server/account-handlers';
import { createConversationHandlers } from './fake-server/conversation-handlers';
import { createFakeServer } from './fake-server/fake-server';
import { createMessageHandlers } from './fake-server/message-handlers';

export { SERVER_URL } from './factories';
export { PASSWORD } from './fake-server/account-handlers';
export { createErrorResponse } from './fake-server/responses';

/** Serves the HTTP API and the WebSocket from memory. Call it once per test file; it resets before each test. */
export function setUpFakeApi() {
  const server = createFakeServer();
  const interceptor = setupServer(
    ...createAccountHandlers(server),
    ...createConversationHandlers(server),
    ...createMessageHandlers(server),
  );

  // It is never closed, so that a request that outlives the last test cannot reach the network.
  beforeAll(() => interceptor.listen({ onUnhandledRequest: 'error' }));
  beforeEach(() => {
    interceptor.resetHandlers();
    server.reset();
  });

  return Object.assign(server, {
    /** Overrides routes for the current test. A handler that returns nothing falls through to the default one. */
    use: (...handlers: RequestHandler[]) => interceptor.use(...handlers),
  });
}

export type FakeApi = ReturnType<typeof setUpFakeApi>;
