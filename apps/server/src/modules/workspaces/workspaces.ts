import type { Page, PageQuery, UpdateMembershipRequest, UpdateWorkspaceRequest, Workspace } from '@inbox/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { isAfterNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';
import { NotFoundError } from '../../http/api-errors';
import { countUnreadConversations } from '../conversations/unread';
import { publishChanges } from '../realtime/publish-changes';
import { selectActiveMemberships, updateMembership, type MembershipKey } from './memberships';

type WorkspaceRow = Omit<Workspace, 'unreadCount' | 'createdAt'> & MembershipKey & { createdAt: Date };

const sortColumns = sql`name, id`;

export async function listWorkspaces(
  database: Database,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Workspace>> {
  const rows = await selectWorkspaces(database, userId)
    .where(isAfterNameCursor(sortColumns, cursor))
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute();
  const page = createPage(rows, limit, (row) => [row.name, row.id]);
  return { ...page, items: await Promise.all(page.items.map((row) => addUnreadCount(database, row))) };
}

/** The number on the app's icon. */
export async function countUnreadInAllWorkspaces(database: Database, userId: string): Promise<number> {
  let unreadCount = 0;
  for (const row of await selectWorkspaces(database, userId).execute()) {
    unreadCount += await countUnreadConversations(database, row);
  }
  return unreadCount;
}

export async function getWorkspaceName(database: Database, workspaceId: string): Promise<string> {
  const { name } = await database
    .selectFrom('workspaces')
    .select('name')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return name;
}

export async function updateWorkspace(
  database: Database,
  member: MembershipKey,
  changes: UpdateWorkspaceRequest,
): Promise<Workspace> {
  const { workspaceId } = member;
  if (Object.keys(changes).length > 0) {
    await database.transaction().execute(async (transaction) => {
      await transaction.updateTable('workspaces').set(changes).where('id', '=', workspaceId).execute();
      if (changes.agentVisibility !== undefined) {
        await publishChanges(transaction, [{ type: 'access.changed', workspaceId }]);
      }
      await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'workspace' }]);
    });
  }
  return getWorkspace(database, member);
}

export async function updateNotificationSettings(
  database: Database,
  member: MembershipKey,
  changes: UpdateMembershipRequest,
): Promise<Workspace> {
  const { workspaceId, userId } = member;
  if (Object.keys(changes).length > 0) {
    await database.transaction().execute(async (transaction) => {
      await updateMembership(transaction, member, changes);
      await publishChanges(transaction, [
        { type: 'resource.changed', workspaceId, resource: 'workspace', recipientUserId: userId },
      ]);
    });
  }
  return getWorkspace(database, member);
}

async function getWorkspace(database: Database, { workspaceId, userId }: MembershipKey): Promise<Workspace> {
  const row = await selectWorkspaces(database, userId)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('workspace_not_found', `Workspace not found: workspaceId=${workspaceId}`),
    );
  return addUnreadCount(database, row);
}

function selectWorkspaces(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'workspaces', WorkspaceRow> {
  return selectActiveMemberships(database)
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .selectAll('workspaces')
    .select(['workspaceId', 'userId', 'role', 'notifyNewMessage', 'notifyAssigned'])
    .where('userId', '=', userId);
}

async function addUnreadCount(database: Database, row: WorkspaceRow): Promise<Workspace> {
  return { ...row, createdAt: row.createdAt.toISOString(), unreadCount: await countUnreadConversations(database, row) };
}
