import { timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../../context';
import { UnauthorizedError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';
import { getBearerToken } from '../../http/route-access';
import { hashToken } from '../auth/tokens';

/** Every replica reports the same value for these. */
const rowCountGauges = [
  {
    name: 'inbox_pending_messages',
    help: 'Outbound messages that no provider has accepted yet',
    rows: sql`messages where status = 'pending'`,
  },
  {
    name: 'inbox_due_jobs',
    help: 'Jobs that wait for a free worker',
    rows: sql`graphile_worker.jobs where locked_at is null and attempts < max_attempts and run_at <= now()`,
  },
  {
    name: 'inbox_failed_jobs',
    help: 'Jobs that have used all their attempts',
    rows: sql`graphile_worker.jobs where locked_at is null and attempts >= max_attempts`,
  },
];

/** Serves `GET /metrics` when `METRICS_TOKEN` is set. `app` must be the root scope, so that every route is measured. */
export function registerMetrics(app: ApiServer, context: ServerContext): void {
  const { METRICS_TOKEN } = context.configuration;
  if (METRICS_TOKEN === undefined) {
    return;
  }

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(app, registry);
  registerGauges(app, context, registry);

  app.get('/metrics', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: async (request, reply) => {
      if (!timingSafeEqual(hashToken(getBearerToken(request)), hashToken(METRICS_TOKEN))) {
        throw new UnauthorizedError('invalid_access_token', 'The Bearer token must equal METRICS_TOKEN');
      }
      const metrics = await registry.metrics();
      return reply.type(registry.contentType).send(metrics);
    },
  });
}

function measureRequests(app: ApiServer, registry: Registry): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function registerGauges(app: ApiServer, { database }: ServerContext, registry: Registry): void {
  new Gauge({
    name: 'inbox_websocket_connections',
    help: 'Open WebSocket connections of this replica',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });

  for (const { name, help, rows } of rowCountGauges) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        const { rowCount } = await database
          .selectNoFrom(sql<number>`(select count(*)::integer from ${rows})`.as('rowCount'))
          .executeTakeFirstOrThrow();
        this.set(rowCount);
      },
    });
  }
}
