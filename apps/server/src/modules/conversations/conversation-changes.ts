import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import { createPublishExpression, type Change } from '../realtime/publish-changes';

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
