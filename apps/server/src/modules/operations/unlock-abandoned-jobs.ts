import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { DELIVERY_JOB } from '../delivery/delivery-queue';
import { DOWNLOAD_MEDIA_JOB } from '../media/inbound/download-job';

const JOB_LOCK_TIMEOUT_MINUTES = 2;
/** These jobs can run for longer than the timeout. Their modules recover them through leases. */
const LEASED_JOB_NAMES = [DELIVERY_JOB, DOWNLOAD_MEDIA_JOB];

/**
 * graphile-worker keeps the jobs of a killed replica locked for four hours. It can only unlock all jobs of a replica,
 * so if that replica is still running, its other jobs in progress are repeated.
 */
export async function unlockAbandonedJobs({ database }: ServerContext): Promise<void> {
  await sql`
    select from graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - ${JOB_LOCK_TIMEOUT_MINUTES} * interval '1 minute'
        and attempts < max_attempts
        and task_identifier <> all(${LEASED_JOB_NAMES})
    ))
  `.execute(database);
}
