import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { setUpMessagingServer } from '../messaging-server';

/** Starts a messaging server, and also returns every route that it registers, as `METHOD /path`. */
export async function setUpServerWithRouteTable() {
  const routesByHttpServer = new Map();

  function recordRoutes({ fastify }) {
    const routes = [];
    routesByHttpServer.set(fastify.server, routes);
    fastify.addHook('onRoute', ({ method, url, schema }) => {
      // Fastify derives each HEAD route from a GET route.
      const methods = [method].flat().filter((name) => name !== 'HEAD');
      routes.push(...methods.map((name) => ({ name: `${name} ${url}`, schema })));
    });
  }

  subscribe('fastify.initialization', recordRoutes);
  const messagingServer = await setUpMessagingServer();
  unsubscribe('fastify.initialization', recordRoutes);
  return { ...messagingServer, routes: routesByHttpServer.get(messagingServer.server.app.server) };
}
