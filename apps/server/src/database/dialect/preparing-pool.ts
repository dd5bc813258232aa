import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { toCamelCase } from './column-names';
import { getStatementName } from './statement-names';

/** PostgreSQL's code for "cached plan must not change result type". */
const STALE_STATEMENT_ERROR_CODE = '0A000';

/** Runs Kysely's queries as named statements, which PostgreSQL parses once for each connection. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return { connect: async () => createPreparingClient(await pool.connect()), end: () => pool.end() };
}

function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;

  async function executeQuery(text: string, values: unknown[]): Promise<object> {
    try {
      const result = await client.query({ name: getStatementName(text, values), text, values, rowMode: 'array' });
      // A migration with several statements has one result for each.
      return Array.isArray(result) ? {} : { command: result.command, rowCount: result.rowCount, rows: toRows(result) };
    } catch (error) {
      // A newer replica's migration has changed the statement's columns. It works again on a new connection.
      hasStaleStatement ||= error instanceof pg.DatabaseError && error.code === STALE_STATEMENT_ERROR_CODE;
      throw error;
    }
  }

  return {
    query: executeQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(hasStaleStatement || shouldDestroy),
  };
}

function toRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): object[] {
  const keys = fields.map(({ name }) => toCamelCase(name));
  // Copies of one object share a hidden class. Adding keys one by one would make each row a slow hash table.
  const emptyRow = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
