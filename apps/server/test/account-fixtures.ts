import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createApiClient } from './api-client';
import { TEST_PASSWORD } from './test-workspace';

export const NEW_PASSWORD = 'a-new-password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function signIn(server, email, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/sign-in', { email, password });
}

export function createUserClient(server, accessToken) {
  return createApiClient(server.url, { Authorization: `Bearer ${accessToken}` });
}

/** Returns the code in the newest mail that the fake mailer received for `email`. */
export function getEmailedCode(server, email) {
  return server.mailer.sentMails.findLast(({ to }) => to === email).text.match(/^\d{8}$/m)[0];
}

/** Registers a push token for the session of `member`. */
export async function registerTestDevice(server, member, overrides = {}) {
  const device = { token: randomUUID(), platform: 'android', locale: 'en', ...overrides };
  await member.post('/devices', device);

  const getNotifications = () =>
    server.pushSender.sentPushes.filter(({ token }) => token === device.token).map(({ notification }) => notification);
  return { token: device.token, getNotifications };
}

/** Returns the names of the tables, those of the job queue included, in which some row contains `text`. */
export async function findTablesContaining({ database }, text) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`.execute(database);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} as table_row
      where strpos(table_row::text, ${text}) > 0`.execute(database);
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
