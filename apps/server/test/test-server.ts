import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, inject } from 'vitest';
import { createChannelAdapters } from '../src/channels/create-channel-adapters';
import { parseConfiguration } from '../src/configuration';
import { createDatabase } from '../src/database/database';
import { createLogger } from '../src/logger';
import { createMediaServices } from '../src/modules/media/media-services';
import { serverModules } from '../src/modules/server-modules';
import { startServer } from '../src/start-server';
import { createApiClient } from './api-client';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { FakePushSender } from './fake-push-sender';
import { createLocalDatabase, dropLocalDatabase } from './local-databases';

/**
 * Starts a server with its workers on a new database, for the tests of one file.
 * `environment` overrides configuration variables, and `dependencies` overrides members of `ServerContext`.
 */
export async function setUpTestServer({ environment = {}, dependencies = {} } = {}) {
  const databaseName = `inbox_test_${randomUUID()}`;
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const configuration = parseConfiguration({
    DATABASE_URL: await createLocalDatabase(databaseName, inject('templateDatabaseName')),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'inbox-media-')),
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: url,
    PORT: String(port),
    META_GRAPH_URL: url,
    INSTAGRAM_GRAPH_URL: url,
    TELEGRAM_API_URL: url,
    ...environment,
  });

  const logger = dependencies.logger ?? createLogger('error');
  const clock = new FakeClock();
  const mailer = new FakeMailer();
  const pushSender = new FakePushSender();
  const database = createDatabase(configuration.DATABASE_URL, logger);
  const context = {
    configuration,
    logger,
    clock,
    database,
    mailer,
    pushSenders: { ios: pushSender, android: pushSender },
    channelAdapters: createChannelAdapters(configuration, logger),
    ...(await createMediaServices(configuration, logger)),
    ...dependencies,
  };
  const runningServer = await startServer(context);

  afterEach(() => {
    clock.offsetMs = 0;
  });
  afterAll(async () => {
    await runningServer.stop();
    await dropLocalDatabase(databaseName);
    await rm(configuration.MEDIA_DIRECTORY, { recursive: true });
  });

  /** Resolves when no job is running or due. */
  async function waitForJobs() {
    const dueJobsQuery = sql`
      select task_identifier from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
    await expect.poll(async () => (await dueJobsQuery.execute(database)).rows).toEqual([]);
  }

  /** Moves the clock forward until the end of the test, and runs the periodic tasks and the jobs that become due. */
  async function advanceClock(durationMs) {
    clock.offsetMs += durationMs;
    await sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at <= now() + ${durationMs} * interval '1 millisecond'),
        run_at => now()
      )`.execute(database);
    for (const runTask of serverModules.flatMap(({ periodicTasks = {} }) => Object.values(periodicTasks))) {
      await runTask(context);
    }
    await waitForJobs();
  }

  return {
    url,
    app: runningServer.app,
    context,
    database,
    clock,
    mailer,
    pushSender,
    anonymous: createApiClient(url),
    waitForJobs,
    advanceClock,
  };
}
