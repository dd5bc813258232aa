import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { publishChanges } from '../realtime/publish-changes';
import { createVisibilityPredicate, type WorkspaceViewer } from './conversation-access';

/** Clients show this count as "99+". */
const MAX_UNREAD_CONVERSATION_COUNT = 100;

/** The SQL form of `getUnreadCount(…) > 0`, for a query on `conversations`. */
export function createUnreadPredicate(userId: string): RawBuilder<SqlBool> {
  // `not exists` lets the planner choose between an index probe per row and one anti-join.
  return sql`(
    not exists (
      select from read_states
      where conversation_id = conversations.id and user_id = ${userId}
        and read_inbound_count >= conversations.inbound_count and not forced_unread
    )
    and (
      conversations.inbound_count > 0
      or conversations.id in (select conversation_id from read_states where user_id = ${userId} and forced_unread)
    )
  )`;
}

export async function countUnreadConversations(database: Database, viewer: WorkspaceViewer): Promise<number> {
  const unreadRows = await database
    .selectFrom('conversations')
    .select('conversations.id')
    .where(createVisibilityPredicate(viewer))
    .where('conversations.status', '!=', 'archived')
    .where(createUnreadPredicate(viewer.userId))
    .limit(MAX_UNREAD_CONVERSATION_COUNT)
    .execute();
  return unreadRows.length;
}

export async function markAllConversationsRead(database: Database, viewer: WorkspaceViewer): Promise<void> {
  const { workspaceId, userId } = viewer;
  await database.transaction().execute(async (transaction) => {
    await markConversationsRead(transaction, userId, createVisibilityPredicate(viewer));
    await publishChanges(transaction, [
      { type: 'resource.changed', workspaceId, resource: 'conversations', recipientUserId: userId },
    ]);
  });
}

/** A new member starts with the resolved and archived history read. */
export async function markClosedConversationsRead(
  database: Database,
  { workspaceId, userId }: { workspaceId: string; userId: string },
): Promise<void> {
  await markConversationsRead(
    database,
    userId,
    sql`conversations.workspace_id = ${workspaceId} and conversations.status in ('resolved', 'archived')`,
  );
}

async function markConversationsRead(
  database: Database,
  userId: string,
  conversationPredicate: RawBuilder<SqlBool>,
): Promise<void> {
  await sql`
    insert into read_states (conversation_id, user_id, last_read_sequence, read_inbound_count)
    select conversations.id, ${userId}::uuid, conversations.last_sequence, conversations.inbound_count
    from conversations
    where ${conversationPredicate} and ${createUnreadPredicate(userId)}
    order by conversations.id
    on conflict (conversation_id, user_id) do update set
      last_read_sequence = greatest(read_states.last_read_sequence, excluded.last_read_sequence),
      read_inbound_count = greatest(read_states.read_inbound_count, excluded.read_inbound_count),
      forced_unread = false,
      version = read_states.version + 1
  `.execute(database);
}
