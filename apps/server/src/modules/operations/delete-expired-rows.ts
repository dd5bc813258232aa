import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';

const FAILED_JOB_RETENTION_DAYS = 7;

const expiringTables = [
  'accessTokens',
  'authSessions',
  'passwordResetCodes',
  'invitations',
  'rateLimitCounters',
] as const;

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  for (const table of expiringTables) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }

  // graphile-worker keeps a job that has used all its attempts. `complete_jobs` deletes it.
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and updated_at < ${subDays(now, FAILED_JOB_RETENTION_DAYS)}
    ))
  `.execute(database);
}
