import { sql } from 'kysely';
import { afterEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { enqueueJob } from '../../jobs/job-queue';
import { SEND_RESET_CODE_JOB } from '../auth/password-reset';
import { DELIVERY_JOB } from '../delivery/delivery-queue';
import { operationsModule } from './module';

const REPLICA_ID = 'other-replica';
const server = await setUpTestServer();

afterEach(() =>
  sql`delete from graphile_worker._private_jobs where locked_by = ${REPLICA_ID}`.execute(server.database),
);

/** Adds a job that another replica locked `elapsedMinutes` ago. */
function enqueueLockedJob(jobName, payload, elapsedMinutes) {
  return server.database.transaction().execute(async (transaction) => {
    await enqueueJob(transaction, jobName, payload, { jobKey: REPLICA_ID });
    await sql`
      update graphile_worker._private_jobs
      set attempts = 1, locked_by = ${REPLICA_ID}, locked_at = now() - ${elapsedMinutes} * interval '1 minute'
      where key = ${REPLICA_ID}`.execute(transaction);
  });
}

describe('a job that another replica has locked', () => {
  it('runs again after the lock timeout', async () => {
    const { agent } = await createTestWorkspace(server);
    await enqueueLockedJob(SEND_RESET_CODE_JOB, { userId: agent.userId, language: 'en' }, 3);

    await operationsModule.periodicTasks.unlock_abandoned_jobs(server.context);

    await server.waitForJobs();
    expect(server.mailer.sentMails).toMatchObject([{ to: agent.email }]);
  });

  it.each([
    [SEND_RESET_CODE_JOB, 1],
    [DELIVERY_JOB, 3],
  ])('stays locked for %s after %i minutes', async (jobName, elapsedMinutes) => {
    await enqueueLockedJob(jobName, {}, elapsedMinutes);

    await operationsModule.periodicTasks.unlock_abandoned_jobs(server.context);

    const { rows } = await sql`select from graphile_worker.jobs where locked_by = ${REPLICA_ID}`.execute(
      server.database,
    );
    expect(rows).toHaveLength(1);
  });
});
