import { setTimeout } from 'node:timers/promises';
import { Kysely, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { createDialect } from './dialect/create-dialect';
import type { AccountTables } from './tables/accounts';
import type { ChannelTables } from './tables/channels';
import type { ContactTables } from './tables/contacts';
import type { ConversationTables } from './tables/conversations';
import type { FlowTables } from './tables/flows';
import type { MediaTables } from './tables/media';
import type { WebchatTables } from './tables/webchat';

const MAX_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const POOL_DRAIN_CHECK_INTERVAL_MS = 10;
const UNIQUE_VIOLATION = '23505';

export type Tables = AccountTables &
  ContactTables &
  ChannelTables &
  ConversationTables &
  MediaTables &
  FlowTables &
  WebchatTables;
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return new Kysely<Tables>({ dialect: createDialect(createPool(databaseUrl, MAX_POOL_SIZE, logger)) });
}

export function createPool(databaseUrl: string, maxSize: number, logger: Logger): pg.Pool {
  const poolOptions = {
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    onConnect: configureSession,
  };
  const pool = new pg.Pool(poolOptions);

  // Without these listeners, a connection that PostgreSQL terminates would crash the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** `pool.end()` alone would abandon the queries that are still waiting for a connection. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) {
    await setTimeout(POOL_DRAIN_CHECK_INTERVAL_MS);
  }
  await pool.end();
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

async function configureSession(client: pg.ClientBase): Promise<void> {
  await client.query(`
    -- A replica whose host becomes unreachable would keep its row locks until TCP keepalive ends the connection.
    set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
    -- The driver parses a timestamp in any other style as null.
    set datestyle = iso;
  `);
}
