import type { ConversationStatus } from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';

/** Matches a staff reply that has not failed, and the system message for resolving, archiving or blocking. */
const clearsNeedsReplyPredicate = sql<SqlBool>`(
  (sender_type in ('user', 'external_app') and kind <> 'note' and status <> 'failed')
  or content -> 'event' ->> 'status' in ('resolved', 'archived')
  or content -> 'event' ->> 'type' = 'block_changed'
)`;

export function isClosedStatus(status: ConversationStatus): boolean {
  return status === 'resolved' || status === 'archived';
}

/** Derives `needsReplySince` from the message history, to restore it after a reply has failed. */
export async function findNeedsReplySince(
  transaction: Transaction,
  conversation: ConversationRow,
): Promise<Date | null> {
  const historyQuery = transaction.selectFrom('messages').where('conversationId', '=', conversation.id).limit(1);
  const clearingMessage = await historyQuery
    .select(['sequence', 'inboundCount'])
    .where(clearsNeedsReplyPredicate)
    .orderBy('sequence', 'desc')
    .executeTakeFirst();

  // Comparing `inboundCount` skips the messages of a blocked contact, which do not increase it.
  const firstUnansweredMessage = await historyQuery
    .select('createdAt')
    .where('sequence', '>', clearingMessage?.sequence ?? 0)
    .where('inboundCount', '>', clearingMessage?.inboundCount ?? 0)
    .orderBy('sequence')
    .executeTakeFirst();
  return firstUnansweredMessage?.createdAt ?? null;
}
