import pg from 'pg';
import { StartupError } from '../startup-error';

const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';

/** Throws a `StartupError` that says what to fix when `databaseUrl` does not accept connections. */
export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(describeConnectionError(error, client));
  } finally {
    await client.end();
  }
}

function describeConnectionError(error: unknown, { host, port, user = '', database = '' }: pg.Client): string {
  if (!(error instanceof pg.DatabaseError)) {
    return `Cannot reach PostgreSQL at ${host}:${port}. Start it, or set DATABASE_URL to its address.`;
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return `PostgreSQL at ${host}:${port} refused the login of role "${user}". Create the role as the README shows, or correct DATABASE_URL.`;
  }
  if (error.code === INVALID_CATALOG_NAME) {
    return `PostgreSQL at ${host}:${port} has no database "${database}". Create it, or correct DATABASE_URL.`;
  }
  return `PostgreSQL at ${host}:${port} refused the connection: ${error.message}`;
}
