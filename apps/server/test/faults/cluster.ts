import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';
import { backOff } from 'exponential-backoff';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { createDatabase } from '../../src/database/database';
import { createLogger } from '../../src/logger';
import { createLocalDatabase, dropLocalDatabase } from '../local-databases';
import { DISABLED_SERVICE_VARIABLES } from '../production-server';
import { REPLICA_COUNT } from './fault-plan';
import { startReplica } from './replica';

const REQUEST_RETRY_OPTIONS = { numOfAttempts: 100, startingDelay: 10, maxDelay: 500 };
const STARTUP_OPTIONS = { timeout: 90_000, interval: 100 };

/** Starts replicas together on one new, unmigrated database. */
export async function startCluster(environment) {
  const databaseName = `inbox_test_${randomUUID()}`;
  const replicaEnvironment = {
    ...environment,
    ...DISABLED_SERVICE_VARIABLES,
    DATABASE_URL: await createLocalDatabase(databaseName),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'inbox-media-')),
    SECRET_KEY: randomBytes(32).toString('hex'),
  };
  const database = createDatabase(replicaEnvironment.DATABASE_URL, createLogger('silent'));
  const replicas = await Promise.all(range(REPLICA_COUNT).map(() => startReplica(replicaEnvironment)));
  let requestCount = 0;
  let isStopped = false;

  const getNextUrl = () => replicas[requestCount++ % REPLICA_COUNT].url;

  async function attemptRequest(path, init) {
    const response = await fetch(`${getNextUrl()}${path}`, init);
    const body = await response.text();
    if (!response.ok) {
      const error = new Error(`Request failed: path=${path}, status=${response.status}, body=${body}`);
      throw Object.assign(error, { isPermanent: response.status < 500 });
    }
    return body;
  }

  /** Like the app and the providers, repeats a request after a network error or a 5xx status. */
  function sendRequest(path, init) {
    const shouldRetry = (error) => !error.isPermanent && !isStopped;
    return backOff(() => attemptRequest(path, init), { ...REQUEST_RETRY_OPTIONS, retry: shouldRetry });
  }

  /** A replica serves requests before its job workers listen. */
  async function isClusterReady() {
    const healthResults = await Promise.all(replicas.map((replica) => replica.isHealthy()));
    const { rows: jobListeners } = await sql`
      select from pg_stat_activity where datname = current_database() and query like 'LISTEN "jobs:insert"%'
    `.execute(database);
    return healthResults.every(Boolean) && jobListeners.length === REPLICA_COUNT;
  }

  const waitUntilReady = () => vi.waitUntil(isClusterReady, STARTUP_OPTIONS);

  return {
    database,
    getNextUrl,
    sendRequest,
    getJson: async (member, path) => JSON.parse(await sendRequest(path, { headers: member.headers })),
    waitUntilReady,

    /** Sends SIGKILL, then starts the replica again. */
    async crashReplica(replicaIndex) {
      const replica = replicas[replicaIndex];
      replica.assertRunning();
      await replica.killProcess();
      replica.spawnProcess();
      await waitUntilReady();
    },

    async terminateConnections() {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
      `.execute(database);
    },

    async stop() {
      isStopped = true;
      await Promise.all(replicas.map((replica) => replica.killProcess()));
      await database.destroy();
      await dropLocalDatabase(databaseName);
      await rm(replicaEnvironment.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
