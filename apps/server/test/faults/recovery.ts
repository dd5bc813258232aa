import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { enqueueJob } from '../../src/jobs/job-queue';
import { DELIVERY_JOB } from '../../src/modules/delivery/delivery-queue';

/** Resolves when no reply is pending and no job is due or abandoned. */
export async function waitForRecovery(database, { recoveryTimeoutMs, shortensRecoveryDelays }) {
  async function assertRecovered() {
    if (shortensRecoveryDelays) {
      await shortenRecoveryDelays(database);
    }
    // A new job replaces an abandoned delivery job, so its message shows whether work remains.
    const { rows: unfinishedWork } = await sql`
      select body as name from messages where status = 'pending'
      union all
      select task_identifier from graphile_worker.jobs
      where run_at <= now() and attempts < max_attempts and task_identifier <> ${DELIVERY_JOB}
    `.execute(database);
    expect(unfinishedWork).toEqual([]);
  }

  await vi.waitFor(assertRecovered, { timeout: recoveryTimeoutMs, interval: 1000 });
}

/**
 * Recovery from a crash takes up to three minutes. This ends a lease or a job lock once it is older than the send
 * timeout, when no provider call can be in progress, and starts the periodic tasks ahead of their schedule.
 */
async function shortenRecoveryDelays(database) {
  const sendTimeoutAgo = sql`now() - interval '31 seconds'`;
  await sql`
    update messages set lease_expires_at = attempted_at
    where lease_expires_at is not null and attempted_at < ${sendTimeoutAgo}
  `.execute(database);
  await sql`
    update graphile_worker._private_jobs set locked_at = now() - interval '3 minutes' where locked_at < ${sendTimeoutAgo}
  `.execute(database);

  for (const taskName of ['recover_stalled_deliveries', 'unlock_abandoned_jobs']) {
    await enqueueJob(database, taskName, {}, { maxAttempts: 1 });
  }
}
