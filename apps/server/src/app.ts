import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from './context';
import { NotFoundError } from './http/api-errors';
import type { ApiServer } from './http/api-server';
import { ignoreContentTypeWithoutBody } from './http/empty-body';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { registerAccessControl } from './http/route-access';
import { registerMetrics } from './modules/operations/metrics';
import { serverModules } from './modules/server-modules';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_SOCKET_FRAME_BYTES = 4096;

export async function createApp(context: ServerContext): Promise<ApiServer> {
  const app = fastify({
    loggerInstance: context.logger,
    trustProxy: context.configuration.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('onRequest', ignoreContentTypeWithoutBody);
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
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  registerAccessControl(app, context);
  registerMetrics(app, context);
  await registerOpenApi(app);

  for (const { registerRoutes } of serverModules) {
    await app.register(async (scope: ApiServer) => registerRoutes?.(scope, context));
  }
  return app;
}
