import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { createWorkerLogger } from '../jobs/worker-logger';
import type { Logger } from '../logger';
import { StartupError } from '../startup-error';
import { checkDatabaseConnection } from './check-connection';
import { createDatabase, type Database } from './database';
import * as accounts from './migrations/0001-accounts';
import * as contacts from './migrations/0002-contacts';
import * as channels from './migrations/0003-channels';
import * as conversations from './migrations/0004-conversations';
import * as media from './migrations/0005-media';
import * as flows from './migrations/0006-flows';
import * as webchat from './migrations/0007-webchat';
import * as arabicContactOrder from './migrations/0008-arabic-contact-order';
import * as snoozedConversations from './migrations/0009-snoozed-conversations';

const migrations = {
  '0001-accounts': accounts,
  '0002-contacts': contacts,
  '0003-channels': channels,
  '0004-conversations': conversations,
  '0005-media': media,
  '0006-flows': flows,
  '0007-webchat': webchat,
  '0008-arabic-contact-order': arabicContactOrder,
  '0009-snoozed-conversations': snoozedConversations,
};

const MIGRATION_LOCK_ID = 7_406_001;

/** Applies pending migrations. An advisory lock serializes replicas that start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await checkDatabaseConnection(databaseUrl);
  const database = createDatabase(databaseUrl, logger);
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  try {
    await checkEncoding(database);
    await database.transaction().execute(async (lockTransaction) => {
      // This transaction is idle while the migrations run on other connections.
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(lockTransaction);
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockTransaction);
      const { error } = await migrator.migrateToLatest();
      if (error !== undefined) {
        const reason = error instanceof Error ? error.message : 'unknown error';
        throw new StartupError(`Cannot migrate the database in DATABASE_URL: ${reason}`);
      }
      await runJobQueueMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
    });
    await checkSearchLocale(database, logger);
  } finally {
    await database.destroy();
  }
}

async function checkEncoding(database: Database): Promise<void> {
  const { encoding } = await database
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') {
    throw new StartupError(`The database in DATABASE_URL has encoding ${encoding}. Create it with encoding UTF8.`);
  }
}

/** With `LC_CTYPE=C`, pg_trgm treats Arabic letters as punctuation and indexes none of them. */
async function checkSearchLocale(database: Database, logger: Logger): Promise<void> {
  const { trigramCount } = await database
    .selectNoFrom(sql<number>`cardinality(show_trgm('مرحبا'))`.as('trigramCount'))
    .executeTakeFirstOrThrow();
  if (trigramCount === 0) {
    logger.warn('Arabic search is not indexed: the database needs a UTF-8 LC_CTYPE (see docs/deployment.md)');
  }
}
