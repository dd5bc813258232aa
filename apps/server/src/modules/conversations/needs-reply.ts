import type { ConversationStatus } from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';

export function isClosedStatus(status: ConversationStatus): boolean {
  return status === 'resolved' || status === 'archived';
}

/** Derives `needsReplySince` from the message history, for when a reply fails or staff reopen the conversation. */
export async function findNeedsReplySince(
  transaction: Transaction,
  conversation: ConversationRow,
): Promise<Date | null> {
  if (isClosedStatus(conversation.status)) {
    return null;
  }

  // The conversation is not closed, so staff have undone any closing that no customer message followed.
  const clearsNeedsReply = sql<SqlBool>`(
    (sender_type in ('user', 'external_app') and kind <> 'note' and status <> 'failed')
    or (content -> 'event' ->> 'status' in ('resolved', 'archived') and inbound_count < ${conversation.inboundCount})
    or content -> 'event' ->> 'type' = 'block_changed'
  )`;
  const historyQuery = transaction.selectFrom('messages').where('conversationId', '=', conversation.id).limit(1);
  const clearingMessage = await historyQuery
    .select(['sequence', 'inboundCount'])
    .where(clearsNeedsReply)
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
