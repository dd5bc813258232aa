import { idSchema } from '@inbox/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import type { MessageRow } from '../../database/tables/conversations';
import { enqueueJob } from '../../jobs/job-queue';

export const DELIVERY_JOB = 'deliver_next_message';
/** A burst of inbound messages queues many notifications, which must not delay replies. */
const DELIVERY_PRIORITY = -1;
export const deliveryPayloadSchema = z.object({ conversationId: idSchema });

/** The job names the conversation and sends its oldest pending message, so the order of jobs does not matter. */
export async function enqueueDelivery(database: Database, conversationId: string, delayMs = 0): Promise<void> {
  await enqueueJob(database, DELIVERY_JOB, { conversationId }, { delayMs, priority: DELIVERY_PRIORITY });
}

export async function findOldestPendingMessage(
  database: Database,
  conversationId: string,
): Promise<MessageRow | undefined> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('status', '=', sql.lit('pending'))
    .orderBy('sequence')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/** Call this when a message leaves the status `pending`, because later messages were waiting for it. */
export async function resumeDelivery(database: Database, conversationId: string): Promise<void> {
  if ((await findOldestPendingMessage(database, conversationId)) !== undefined) {
    await enqueueDelivery(database, conversationId);
  }
}
