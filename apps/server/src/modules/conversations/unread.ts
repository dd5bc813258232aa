import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { publishChanges } from '../realtime/publish-changes';
import type { MembershipKey } from '../workspaces/memberships';
import { createVisibilityPredicate, type WorkspaceViewer } from './conversation-access';
import { loadUnreadPredicate } from './read-states/unread-predicate';

/** Clients show this count as "99+". */
const MAX_UNREAD_CONVERSATION_COUNT = 100;

export async function countUnreadConversations(database: Database, viewer: WorkspaceViewer): Promise<number> {
  const unreadRows = await database
    .selectFrom('conversations')
    .select('conversations.id')
    .where(createVisibilityPredicate(viewer))
    .where('conversations.status', '!=', 'archived')
    .where(await loadUnreadPredicate(database, viewer))
    .limit(MAX_UNREAD_CONVERSATION_COUNT)
    .execute();
  return unreadRows.length;
}

export async function markAllConversationsRead(database: Database, viewer: WorkspaceViewer): Promise<void> {
  const { workspaceId, userId } = viewer;
  await database.transaction().execute(async (transaction) => {
    await markConversationsRead(transaction, viewer, createVisibilityPredicate(viewer));
    await publishChanges(transaction, [
      { type: 'resource.changed', workspaceId, resource: 'conversations', recipientUserId: userId },
    ]);
  });
}

/** A new member starts with the resolved and archived history read. */
export async function markClosedConversationsRead(database: Database, member: MembershipKey): Promise<void> {
  await markConversationsRead(
    database,
    member,
    sql`conversations.workspace_id = ${member.workspaceId} and conversations.status in ('resolved', 'archived')`,
  );
}

async function markConversationsRead(
  database: Database,
  member: MembershipKey,
  conversationPredicate: RawBuilder<SqlBool>,
): Promise<void> {
  await sql`
    insert into read_states (conversation_id, user_id, last_read_sequence, read_inbound_count)
    select conversations.id, ${member.userId}::uuid, conversations.last_sequence, conversations.inbound_count
    from conversations
    where ${conversationPredicate} and ${await loadUnreadPredicate(database, member)}
    order by conversations.id
    on conflict (conversation_id, user_id) do update set
      last_read_sequence = greatest(read_states.last_read_sequence, excluded.last_read_sequence),
      read_inbound_count = greatest(read_states.read_inbound_count, excluded.read_inbound_count),
      forced_unread = false,
      version = read_states.version + 1
  `.execute(database);
}
