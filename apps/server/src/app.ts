import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from './context';
import { NotFoundError } from './http/api-errors';
import type { ApiServer } from './http/api-server';
import { preventCachingByDefault } from './http/cache-control';
import { ignoreContentTypeWithoutBody } from './http/empty-body';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { RequestLogController } from './http/request-log';
import { registerRequestRateLimit } from './http/request-rate-limit';
import { compileResponseSerializer } from './http/response-serializer';
import { registerAccessControl } from './http/route-access';
import { setSecurityHeaders } from './http/security-headers';
import { registerMetrics } from './modules/operations/metrics';
import { serverModules } from './modules/server-modules';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_SOCKET_FRAME_BYTES = 4096;
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

export async function createApp(context: ServerContext): Promise<ApiServer> {
  const app = fastify({
    loggerInstance: context.logger,
    logController: new RequestLogController(),
    trustProxy: context.configuration.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);
  app.addHook('onRequest', ignoreContentTypeWithoutBody);
  app.addHook('onSend', preventCachingByDefault);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new NotFoundError('not_found', `No route matches the path for method=${request.method}`);
  });

  // Every origin is allowed, because credentials are sent only in the Authorization header and never as cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Date', 'Retry-After', 'Content-Disposition'],
    maxAge: 7200,
  });
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  await registerRequestRateLimit(app, context.configuration.MAX_REQUESTS_PER_MINUTE);
  registerAccessControl(app, context);
  registerMetrics(app, context);
  await registerOpenApi(app);

  for (const { registerRoutes } of serverModules) {
    await app.register(async (scope: ApiServer) => registerRoutes?.(scope, context));
  }
  return app;
}
