import { sql } from 'kysely';
import type { Database } from '../database/database';

interface JobOptions {
  delayMs?: number;
  /** A job replaces a waiting job that has the same key. */
  jobKey?: string;
  /** A handler that throws is retried with exponential backoff, up to this many attempts in total. */
  maxAttempts?: number;
  /** Of the jobs that are due, those with a lower value run first. */
  priority?: number;
}

const DEFAULT_MAX_ATTEMPTS = 10;

/** Inside a transaction, the job exists only if the transaction commits. Handlers must tolerate a repeated run. */
export async function enqueueJob(
  database: Database,
  jobName: string,
  payload: object,
  { delayMs = 0, jobKey, maxAttempts = DEFAULT_MAX_ATTEMPTS, priority = 0 }: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${jobName},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${maxAttempts},
      priority => ${priority},
      job_key => ${jobKey ?? null}
    )
  `.execute(database);
}
