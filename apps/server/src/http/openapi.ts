import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ApiServer } from './api-server';
import { allowPublicAccess, getRouteAccess, type RouteAccess } from './route-access';

const securityByAccess: Record<RouteAccess, Record<string, string[]>[]> = {
  public: [],
  user: [{ accessToken: [] }],
  member: [{ accessToken: [], workspaceId: [] }],
  admin: [{ accessToken: [], workspaceId: [] }],
};

/** Serves the API reference at `/documentation` and the OpenAPI document at `/documentation/json`. */
export async function registerOpenApi(app: ApiServer): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Business Multichannel Inbox API', version: '1' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          workspaceId: { type: 'apiKey', in: 'header', name: 'X-Workspace-Id' },
        },
      },
    },
    transform: (document) => {
      const { url, schema } = jsonSchemaTransform(document);
      return { url, schema: { ...schema, security: securityByAccess[getRouteAccess(url, document.route.config)] } };
    },
  });

  await app.register(async (scope: ApiServer) => {
    allowPublicAccess(scope);
    await scope.register(swaggerUi, { routePrefix: '/documentation' });
  });
}
