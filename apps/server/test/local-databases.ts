import pg from 'pg';
import { checkDatabaseConnection } from '../src/database/check-connection';
import { StartupError } from '../src/startup-error';

const DEFAULT_DATABASE_URL = 'postgres://inbox:inbox@127.0.0.1:5432/postgres';
const DUPLICATE_DATABASE = '42P04';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Development, tests and benchmarks connect here only to create and drop their own databases. */
const maintenanceDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function createLocalDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
  await checkDatabaseConnection(maintenanceDatabaseUrl);
  try {
    await executeStatement(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  } catch (error) {
    const errorCode = error instanceof pg.DatabaseError ? error.code : undefined;
    if (errorCode === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError('The role in DATABASE_URL cannot create databases. Run: ALTER ROLE <role> CREATEDB');
    }
    if (errorCode !== DUPLICATE_DATABASE) {
      throw error;
    }
  }

  const databaseUrl = new URL(maintenanceDatabaseUrl);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

/** `drop database … with (force)` fails while autovacuum runs, unless the role is a superuser. */
export async function dropLocalDatabase(databaseName: string): Promise<void> {
  await executeStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${pg.escapeLiteral(databaseName)} and usename = current_user
  `);
  await executeStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}

async function executeStatement(statement: string): Promise<void> {
  const client = new pg.Client(maintenanceDatabaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
