import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// `@fastify/helmet` would build this middleware again for every request.
const applyHelmet = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  applyHelmet(request.raw, reply.raw, () => done());
};
