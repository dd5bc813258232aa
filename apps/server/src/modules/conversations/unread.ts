import { MAX_REPORTED_COUNT } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { createVisibilityPredicate, type WorkspaceViewer } from './conversation-access';
import { loadUnreadPredicate } from './read-states/unread-predicate';

export async function countUnreadConversations(database: Database, viewer: WorkspaceViewer): Promise<number> {
  // The newest conversations are the most likely to be unread, so this order reaches the limit soonest.
  const unreadConversations = database
    .selectFrom('conversations')
    .select('conversations.id')
    .where(createVisibilityPredicate(viewer))
    .where('conversations.status', '!=', 'archived')
    .where(await loadUnreadPredicate(database, viewer))
    .orderBy('lastMessageAt', 'desc')
    .limit(MAX_REPORTED_COUNT);
  const { unreadCount } = await database
    .selectFrom(unreadConversations.as('unreadConversations'))
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .executeTakeFirstOrThrow();
  return unreadCount;
}
