import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { publishChanges } from '../realtime/publish-changes';
import { createVisibilityPredicate, type WorkspaceViewer } from './conversation-access';

/** Clients show this count as "99+". */
const MAX_UNREAD_CONVERSATION_COUNT = 100;

/** The SQL form of `getUnreadCount(…) > 0`, for `conversations` left-joined with one user's `read_states`. */
export const unreadPredicate = sql<SqlBool>`(
  conversations.inbound_count > coalesce(read_states.read_inbound_count, 0) or read_states.forced_unread
)`;

export async function countUnreadConversations(database: Database, viewer: WorkspaceViewer): Promise<number> {
  const unreadRows = await database
    .selectFrom('conversations')
    .leftJoin('readStates', (join) =>
      join.onRef('readStates.conversationId', '=', 'conversations.id').on('readStates.userId', '=', viewer.userId),
    )
    .select('conversations.id')
    .where(createVisibilityPredicate(viewer))
    .where('conversations.status', '!=', 'archived')
    .where(unreadPredicate)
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
    left join read_states on read_states.conversation_id = conversations.id and read_states.user_id = ${userId}
    where ${conversationPredicate} and ${unreadPredicate}
    order by conversations.id
    on conflict (conversation_id, user_id) do update set
      last_read_sequence = greatest(read_states.last_read_sequence, excluded.last_read_sequence),
      read_inbound_count = greatest(read_states.read_inbound_count, excluded.read_inbound_count),
      forced_unread = false,
      version = read_states.version + 1
  `.execute(database);
}
