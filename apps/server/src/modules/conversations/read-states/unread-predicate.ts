import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../database/database';
import type { MembershipKey } from '../../workspaces/memberships';

/**
 * Returns the SQL form of `getUnreadCount(…) > 0`, for a query on `conversations`.
 * The member's unread snapshot, if there is one, narrows the rows to examine without changing the result.
 */
export async function loadUnreadPredicate(
  database: Database,
  { workspaceId, userId }: MembershipKey,
): Promise<RawBuilder<SqlBool>> {
  // A scalar subquery is one primary key lookup for each row, even when the member's statistics are out of date.
  const isUnread = sql<SqlBool>`coalesce(
    (
      select forced_unread or read_inbound_count < conversations.inbound_count
      from read_states where conversation_id = conversations.id and user_id = ${userId}
    ),
    conversations.inbound_count > 0
  )`;

  const forcedUnreadIds = sql`(select conversation_id from read_states where user_id = ${userId} and forced_unread)`;
  const snapshot = await database
    .selectFrom('unreadSnapshots')
    .select(['completeUntil', sql<string[]>`conversation_ids || array${forcedUnreadIds}`.as('candidateIds')])
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (snapshot === undefined) {
    return isUnread;
  }
  const { completeUntil, candidateIds } = snapshot;
  return sql`(${isUnread} and (last_message_at >= ${completeUntil} or conversations.id = any(${candidateIds})))`;
}
