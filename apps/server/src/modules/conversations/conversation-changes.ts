import type { MessageContent } from '@inbox/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import { createPublishExpression, publishChanges, type Change } from '../realtime/publish-changes';

export type ConversationChanges = Partial<Omit<ConversationRow, 'id' | 'workspaceId' | 'lastSequence' | 'version'>>;

/** Who makes a change, and when. `actorUserId` is null for the bot and the server. */
export interface ChangeSource {
  actorUserId: string | null;
  now: Date;
}

/** `conversation` must be locked by `transaction`. */
export async function updateConversation(
  transaction: Transaction,
  conversation: ConversationRow,
  changes: ConversationChanges,
): Promise<ConversationRow> {
  return transaction
    .updateTable('conversations')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', conversation.id)
    .returningAll()
    .returning(createPublishExpression([createConversationChange(conversation)]).as('publishedCount'))
    .executeTakeFirstOrThrow();
}

/** Takes the row as it was before the change, so that members who lose access can be told. */
export function createConversationChange({
  id,
  workspaceId,
  assigneeId,
}: Pick<ConversationRow, 'id' | 'workspaceId' | 'assigneeId'>): Change {
  return { type: 'conversation.updated', workspaceId, conversationId: id, previousAssigneeId: assigneeId };
}

/** Uses one statement and one event, because a member can have thousands of conversations. */
export async function unassignMemberConversations(
  transaction: Transaction,
  { workspaceId, userId, actorUserId, now }: { workspaceId: string; userId: string } & ChangeSource,
): Promise<void> {
  const content: MessageContent = { type: 'system', event: { type: 'assignee_changed', assigneeId: null } };
  await sql`
    with unassigned as (
      update conversations set assignee_id = null, last_sequence = last_sequence + 1, version = version + 1
      where workspace_id = ${workspaceId} and assignee_id = ${userId}
      returning id, workspace_id, channel_id, last_sequence, inbound_count
    )
    insert into messages (
      conversation_id, workspace_id, channel_id, sequence, inbound_count,
      direction, sender_type, sender_user_id, kind, content, status, created_at
    )
    select
      id, workspace_id, channel_id, last_sequence, inbound_count,
      'out', 'system', ${actorUserId}::uuid, 'system', ${content}::jsonb, 'sent', ${now}::timestamptz
    from unassigned
  `.execute(transaction);
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'conversations' }]);
}
