import { setTimeout as delay } from 'node:timers/promises';
import fastify from 'fastify';

/** Receives the simulator's webhooks, and passes each to `sendRequest` with the next delay and duplication. */
export async function startWebhookProxy(webhookFaults, sendRequest) {
  const app = fastify({ forceCloseConnections: true });
  const duplicateRequests = [];
  let webhookCount = 0;

  async function forwardWebhook({ url, headers, body }, delayMs) {
    const signatureHeaders = Object.entries(headers).filter(([name]) => name.startsWith('x-'));
    await delay(delayMs);
    await sendRequest(url, { method: 'POST', headers: signatureHeaders, body });
  }

  // The signature covers the exact bytes.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.post('/webhooks/*', async (request) => {
    const { delayMs, isDuplicated, duplicateDelayMs } = webhookFaults[webhookCount++ % webhookFaults.length];
    if (isDuplicated) {
      duplicateRequests.push(forwardWebhook(request, delayMs + duplicateDelayMs));
    }
    await forwardWebhook(request, delayMs);
    return {};
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    getCounts: () => ({ webhookCount, duplicateWebhookCount: duplicateRequests.length }),
    waitForDuplicates: () => Promise.all(duplicateRequests),
    async stop() {
      await app.close();
      await Promise.allSettled(duplicateRequests);
    },
  };
}
