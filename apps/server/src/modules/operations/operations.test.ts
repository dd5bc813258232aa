import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import { createUserClient, generateEmail, signIn } from '../../../test/account-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { enqueueJob } from '../../jobs/job-queue';
import { createLogger } from '../../logger';
import { NOTIFY_MEMBERS_JOB } from '../push/notify-members';

const METRICS_TOKEN = 'metrics-token-for-tests';
const server = await setUpTestServer({
  environment: { METRICS_TOKEN },
  dependencies: { logger: createLogger('silent') },
});

async function getMetrics() {
  return (await createUserClient(server, METRICS_TOKEN).get('/metrics')).body;
}

describe('GET /health', () => {
  it('needs no token', async () => {
    expect(await server.anonymous.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });
});

describe('GET /metrics', () => {
  it('refuses a request without a token', async () => {
    expect((await server.anonymous.get('/metrics')).status).toBe(401);
  });

  it('refuses an administrator’s access token', async () => {
    const { admin } = await createTestWorkspace(server);

    expect((await admin.get('/metrics')).status).toBe(401);
  });

  it('labels requests with the route pattern', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    await admin.delete(`/admin/users/${agent.userId}`);

    expect(await getMetrics()).toContain('_seconds_count{method="DELETE",route="/admin/users/:id",status="204"} 1');
  });

  it('counts open sockets', async () => {
    const { agent } = await createTestWorkspace(server);

    await subscribeSocket(server, agent);

    expect(await getMetrics()).toMatch(/^inbox_websocket_connections 1$/m);
  });
});

describe('cleanup', () => {
  it.each(['accessTokens', 'authSessions', 'passwordResetCodes', 'invitations', 'rateLimitCounters'])(
    'deletes expired %s',
    async (table) => {
      const { admin } = await createTestWorkspace(server);
      await admin.post('/admin/users', { email: generateEmail(), displayName: 'Noor', role: 'agent' });
      await admin.post('/auth/reset', { email: admin.email });
      await server.waitForJobs();

      await server.advanceClock(milliseconds({ years: 2 }));

      expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
    },
  );

  it('keeps a session whose access token has expired', async () => {
    const { agent } = await createTestWorkspace(server);
    const { refreshToken } = (await signIn(server, agent.email)).body;

    await server.advanceClock(milliseconds({ days: 1 }));

    expect((await server.anonymous.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });

  it.each([
    [6, 1],
    [8, 0],
  ])('after %i days leaves %i failed jobs', async (days, expectedCount) => {
    await enqueueJob(server.database, NOTIFY_MEMBERS_JOB, { type: 'invalid' }, { maxAttempts: 1 });
    await server.waitForJobs();

    await server.advanceClock(milliseconds({ days }));

    expect(await getMetrics()).toContain(`\ninbox_failed_jobs ${expectedCount}`);
  });
});
