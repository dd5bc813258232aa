import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../test/empty-database';
import { dropLocalDatabase } from '../../test/local-databases';
import { createLogger } from '../logger';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate-database';

async function createAsciiDatabase() {
  const databaseName = `inbox_test_${randomUUID()}`;
  const databaseUrl = new URL(await createEmptyDatabase());
  const database = createDatabase(databaseUrl.href, createLogger('error'));
  onTestFinished(() => Promise.all([database.destroy(), dropLocalDatabase(databaseName)]));
  await sql`create database ${sql.id(databaseName)} template template0 encoding 'SQL_ASCII' locale 'C'`.execute(
    database,
  );
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

describe('migrateDatabase', () => {
  it('succeeds on each of four replicas that start together', async () => {
    const databaseUrl = await createEmptyDatabase();

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => migrateDatabase(databaseUrl, createLogger('error'))),
    );

    expect(results).toEqual(Array(4).fill({ status: 'fulfilled', value: undefined }));
  });

  it('refuses a database whose encoding is not UTF8', async () => {
    const databaseUrl = await createAsciiDatabase();

    await expect(migrateDatabase(databaseUrl, createLogger('error'))).rejects.toThrow('has encoding SQL_ASCII');
  });
});
