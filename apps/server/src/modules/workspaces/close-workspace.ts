import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const ERASE_WORKSPACE_JOB = 'erase_workspace';
const ERASE_BATCH_SIZE = 500;

const eraseJobSchema = z.object({ workspaceId: idSchema });

/** Ends all access at once. A job erases the data, because millions of rows would exceed the request timeout. */
export async function closeWorkspace(transaction: Transaction, workspaceId: string, now: Date): Promise<void> {
  await transaction.updateTable('memberships').set({ removedAt: now }).where('workspaceId', '=', workspaceId).execute();
  await transaction.deleteFrom('invitations').where('workspaceId', '=', workspaceId).execute();
  await enqueueJob(transaction, ERASE_WORKSPACE_JOB, { workspaceId });
}

/** Each job erases one batch of contacts with their messages, so that it ends within the job lock timeout. */
export async function eraseWorkspace({ database }: ServerContext, payload: unknown): Promise<void> {
  const { workspaceId } = eraseJobSchema.parse(payload);
  const contactIds = database
    .selectFrom('contacts')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .limit(ERASE_BATCH_SIZE);
  const { numDeletedRows } = await database.deleteFrom('contacts').where('id', 'in', contactIds).executeTakeFirst();

  if (numDeletedRows > 0) {
    await enqueueJob(database, ERASE_WORKSPACE_JOB, { workspaceId });
  } else {
    await database.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
  }
}
