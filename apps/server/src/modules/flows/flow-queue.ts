import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const FLOW_RUN_JOB = 'advance_flow_run';
export const flowRunPayloadSchema = z.object({ conversationId: idSchema });

export async function enqueueFlowRun(database: Database, conversationId: string, delayMs = 0): Promise<void> {
  await enqueueJob(database, FLOW_RUN_JOB, { conversationId }, { delayMs });
}

/** Covers questions that have timed out, and runs whose job was locked by a worker that crashed. */
export async function enqueueDueFlowRuns({ database, clock }: ServerContext): Promise<void> {
  const dueRuns = await database
    .selectFrom('flowRuns')
    .select('conversationId')
    .where('state', '=', 'running')
    .where('resumeAt', '<=', clock.now())
    .execute();
  for (const { conversationId } of dueRuns) {
    await enqueueFlowRun(database, conversationId);
  }
}
