import type { onSendHookHandler } from 'fastify';

/** A phone's HTTP cache would keep responses on disk after sign-out. A route that allows caching sets its own header. */
export const preventCachingByDefault: onSendHookHandler = (_request, reply, _payload, done) => {
  if (!reply.hasHeader('Cache-Control')) {
    reply.header('Cache-Control', 'no-store');
  }
  done();
};
