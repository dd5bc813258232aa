import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../test/empty-database';
import { createLogger } from '../logger';
import { closePool, createDatabase, createPool } from './database';

describe('a database connection', () => {
  it('limits how long an idle transaction keeps its locks', async () => {
    const database = createDatabase(await createEmptyDatabase(), createLogger('error'));
    onTestFinished(() => database.destroy());

    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);

    expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
  });

  it('reads a timestamp when the default DateStyle is not ISO', async () => {
    const databaseUrl = new URL(await createEmptyDatabase());
    databaseUrl.searchParams.set('options', '--datestyle=german');
    const database = createDatabase(databaseUrl.href, createLogger('error'));
    onTestFinished(() => database.destroy());
    const createdAt = new Date('2026-03-01T21:05:00.000Z');

    const { rows } = await sql`select ${createdAt}::timestamptz as created_at`.execute(database);

    expect(rows).toEqual([{ createdAt }]);
  });
});

describe('closePool', () => {
  it('runs the queries that are waiting for a connection', async () => {
    const pool = createPool(await createEmptyDatabase(), 1, createLogger('error'));
    const queries = [pool.query('select 1 as value'), pool.query('select 2 as value')];

    await closePool(pool);

    expect(await Promise.all(queries)).toMatchObject([{ rows: [{ value: 1 }] }, { rows: [{ value: 2 }] }]);
  });
});
