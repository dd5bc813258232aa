import { MAX_REPORTED_COUNT, type Member, type Page, type PageQuery } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { isAfterNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';

const sortColumns = sql`coalesce(display_name, ''), user_id`;

const openConversationCount = sql<number>`(
  select count(*)::integer from (
    select from conversations
    where workspace_id = memberships.workspace_id and assignee_id = memberships.user_id and status = 'open'
    limit ${MAX_REPORTED_COUNT}
  ) as open_conversations
)`;

export async function listMembers(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Member>> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'avatarUrl', 'role'])
    .select([sql<boolean>`removed_at is null`.as('active'), openConversationCount.as('openConversationCount')])
    .where('workspaceId', '=', workspaceId)
    .where(isAfterNameCursor(sortColumns, cursor))
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.displayName ?? '', row.userId]);
}
