import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import { isAnyOf } from '../../../database/key-lookup';
import { enqueueJob } from '../../../jobs/job-queue';
import { appendMessages, createSystemMessage } from '../../messages/append-message';
import { publishChanges } from '../../realtime/publish-changes';

export const BULK_UNASSIGN_JOB = 'continue_bulk_unassign';
/** A request unassigns this many conversations, newest first. Jobs unassign the older ones, one batch each. */
export const BULK_UNASSIGN_BATCH_SIZE = 200;

const bulkUnassignSchema = z.object({ workspaceId: idSchema, userId: idSchema, actorUserId: idSchema.nullable() });
type BulkUnassign = z.infer<typeof bulkUnassignSchema>;

/** Unassigns the conversations of a removed member. It stops if the member is added again. */
export async function unassignMemberConversations(
  transaction: Transaction,
  { workspaceId, userId, actorUserId }: BulkUnassign,
  now: Date,
): Promise<void> {
  const removedMembership = transaction
    .selectFrom('memberships')
    .select('userId')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .where('removedAt', 'is not', null);
  const newestRows = await transaction
    .selectFrom('conversations')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('assigneeId', '=', userId)
    .where((where) => where.exists(removedMembership))
    .orderBy('lastMessageAt', 'desc')
    .limit(BULK_UNASSIGN_BATCH_SIZE)
    .execute();
  const conversationIds = newestRows.map(({ id }) => id);

  const conversations = await transaction
    .selectFrom('conversations')
    .selectAll()
    .where(isAnyOf('id', conversationIds))
    .orderBy('contactId')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const messages = [createSystemMessage({ event: { type: 'assignee_changed', assigneeId: null }, actorUserId, now })];
  const appends = conversations
    .filter(({ assigneeId }) => assigneeId === userId)
    .map((conversation) => ({ conversation, messages, changes: { assigneeId: null } }));
  if (appends.length > 0) {
    await appendMessages(transaction, appends, { shouldPublish: false });
  }

  if (conversationIds.length === BULK_UNASSIGN_BATCH_SIZE) {
    await enqueueJob(transaction, BULK_UNASSIGN_JOB, { workspaceId, userId, actorUserId });
  } else {
    // A member can have thousands of conversations, so clients refetch once instead of receiving an event for each.
    await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'conversations' }]);
  }
}

export async function continueBulkUnassign({ database, clock }: ServerContext, payload: unknown): Promise<void> {
  const bulkUnassign = bulkUnassignSchema.parse(payload);
  await database
    .transaction()
    .execute((transaction) => unassignMemberConversations(transaction, bulkUnassign, clock.now()));
}
