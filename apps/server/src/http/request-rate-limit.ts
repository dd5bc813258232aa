import rateLimit from '@fastify/rate-limit';
import { RateLimitError } from './api-errors';
import type { ApiServer } from './api-server';

/** Limits the requests of each client address. Counters are in memory, so a refused request runs no query. */
export async function registerRequestRateLimit(app: ApiServer, maxRequestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: maxRequestsPerMinute,
    timeWindow: '1 minute',
    // A provider sends every customer's messages from a few addresses, and unsubscribes an endpoint that refuses them.
    allowList: ({ routeOptions }) => routeOptions.url?.startsWith('/webhooks/') ?? false,
  });

  // The plugin's global mode adds a hook to each route, which would run after authentication.
  app.addHook('onRequest', async (request) => {
    const result = await countRequest(request);
    if (!result.isAllowed && result.isExceeded) {
      throw new RateLimitError(result.ttlInSeconds);
    }
  });
}
