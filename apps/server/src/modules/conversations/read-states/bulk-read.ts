import { agentVisibilitySchema, idSchema, roleSchema, timestampSchema } from '@inbox/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import type { Database, Transaction } from '../../../database/database';
import { enqueueJob } from '../../../jobs/job-queue';
import { publishChanges } from '../../realtime/publish-changes';
import type { MembershipKey } from '../../workspaces/memberships';
import { createVisibilityPredicate, type WorkspaceViewer } from '../conversation-access';
import { loadUnreadPredicate } from './unread-predicate';
import { refreshUnreadSnapshot } from './unread-snapshots';

export const BULK_READ_JOB = 'continue_bulk_read';
/** A request marks this many conversations, newest first. Jobs mark the older ones, one batch each. */
export const BULK_READ_BATCH_SIZE = 1000;

const bulkReadSchema = z.object({
  viewer: z.object({
    workspaceId: idSchema,
    userId: idSchema,
    role: roleSchema,
    agentVisibility: agentVisibilitySchema,
  }),
  isClosedOnly: z.boolean(),
  /** Where the previous batch ended. A conversation that has received a message since then stays unread. */
  maxLastMessageAt: timestampSchema.optional(),
});
type BulkRead = z.infer<typeof bulkReadSchema>;

export async function markAllConversationsRead(database: Database, viewer: WorkspaceViewer): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await markNextBatchRead(transaction, { viewer, isClosedOnly: false });
    await publishConversationsChange(transaction, viewer);
  });
}

/** A new member starts with the resolved and archived history read, including the part that they cannot see yet. */
export async function markClosedConversationsRead(transaction: Transaction, member: MembershipKey): Promise<void> {
  const viewer: WorkspaceViewer = { ...member, role: 'agent', agentVisibility: 'all' };
  await markNextBatchRead(transaction, { viewer, isClosedOnly: true });
}

export async function continueBulkRead(context: ServerContext, payload: unknown): Promise<void> {
  const { database } = context;
  const bulkRead = bulkReadSchema.parse(payload);
  const isComplete = await database.transaction().execute((transaction) => markNextBatchRead(transaction, bulkRead));
  if (isComplete) {
    await refreshUnreadSnapshot(context, bulkRead.viewer);
    await publishConversationsChange(database, bulkRead.viewer);
  }
}

/** Returns true when no conversation remains. Otherwise it enqueues the next batch. */
async function markNextBatchRead(transaction: Transaction, bulkRead: BulkRead): Promise<boolean> {
  const maxLastMessageAt = await storeReadStates(transaction, bulkRead);
  if (maxLastMessageAt === undefined) {
    return true;
  }
  await enqueueJob(transaction, BULK_READ_JOB, { ...bulkRead, maxLastMessageAt });
  return false;
}

/** Returns the oldest `lastMessageAt` of the batch, or undefined when the batch was not full. */
async function storeReadStates(
  transaction: Transaction,
  { viewer, isClosedOnly, maxLastMessageAt = 'infinity' }: BulkRead,
): Promise<Date | undefined> {
  const { rows } = await sql<{ lastMessageAt: Date }>`
    with batch as (
      select id, last_sequence, inbound_count, last_message_at
      from conversations
      where ${createVisibilityPredicate(viewer)} and ${await loadUnreadPredicate(transaction, viewer)}
        and (not ${isClosedOnly} or status in ('resolved', 'archived'))
        and last_message_at <= ${maxLastMessageAt}
      order by last_message_at desc
      limit ${BULK_READ_BATCH_SIZE}
    ), stored as (
      insert into read_states (conversation_id, user_id, last_read_sequence, read_inbound_count)
      select id, ${viewer.userId}::uuid, last_sequence, inbound_count from batch
      -- A conversation that is deleted concurrently would violate the foreign key.
      where exists (select from conversations where conversations.id = batch.id for key share)
      order by id
      on conflict (conversation_id, user_id) do update set
        last_read_sequence = greatest(read_states.last_read_sequence, excluded.last_read_sequence),
        read_inbound_count = greatest(read_states.read_inbound_count, excluded.read_inbound_count),
        forced_unread = false,
        version = read_states.version + 1
    )
    select min(last_message_at) as last_message_at from batch having count(*) = ${BULK_READ_BATCH_SIZE}
  `.execute(transaction);
  return rows[0]?.lastMessageAt;
}

async function publishConversationsChange(database: Database, { workspaceId, userId }: MembershipKey): Promise<void> {
  await publishChanges(database, [
    { type: 'resource.changed', workspaceId, resource: 'conversations', recipientUserId: userId },
  ]);
}
