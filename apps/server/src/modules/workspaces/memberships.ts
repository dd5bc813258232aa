import type { Role } from '@inbox/domain';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Database, Tables, Transaction } from '../../database/database';
import { ConflictError } from '../../http/api-errors';
import { unassignMemberConversations } from '../conversations/actions/bulk-unassign';
import type { ChangeSource } from '../conversations/conversation-changes';
import { markClosedConversationsRead } from '../conversations/read-states/bulk-read';
import { publishChanges } from '../realtime/publish-changes';

export interface MembershipKey {
  workspaceId: string;
  userId: string;
}

export function selectActiveMemberships(database: Database): SelectQueryBuilder<Tables, 'memberships', object> {
  return database.selectFrom('memberships').where('memberships.removedAt', 'is', null);
}

/** Sorted, so that transactions lock several workspaces in the same order. */
export async function listWorkspaceIds(database: Database, userId: string): Promise<string[]> {
  const memberships = await selectActiveMemberships(database)
    .select('workspaceId')
    .where('userId', '=', userId)
    .orderBy('workspaceId')
    .execute();
  return memberships.map(({ workspaceId }) => workspaceId);
}

/** Serializes changes to the workspace's members. It does not block inserts that reference the workspace. */
export async function lockWorkspace(transaction: Transaction, workspaceId: string): Promise<void> {
  await transaction.selectFrom('workspaces').select('id').where('id', '=', workspaceId).forNoKeyUpdate().execute();
}

/** Adds an existing user to the workspace, or restores their removed membership. */
export async function addMembership(
  transaction: Transaction,
  { workspaceId, userId }: MembershipKey,
  role: Role,
): Promise<void> {
  await transaction
    .insertInto('memberships')
    .values({ workspaceId, userId, role })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'userId'])
        .doUpdateSet({ role, removedAt: null })
        .where('memberships.removedAt', 'is not', null),
    )
    .returning('userId')
    .executeTakeFirstOrThrow(
      () => new ConflictError('already_member', `userId=${userId} is already a member of workspaceId=${workspaceId}`),
    );
  await markClosedConversationsRead(transaction, { workspaceId, userId });
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'members' }]);
}

export async function changeRole(transaction: Transaction, member: MembershipKey, role: Role): Promise<void> {
  const { workspaceId, userId } = member;
  await updateMembership(transaction, member, { role });
  await publishChanges(transaction, [
    { type: 'access.changed', workspaceId },
    { type: 'resource.changed', workspaceId, resource: 'workspace', recipientUserId: userId },
    { type: 'resource.changed', workspaceId, resource: 'members' },
  ]);
}

export async function removeMembership(
  transaction: Transaction,
  member: MembershipKey,
  { actorUserId, now }: ChangeSource,
): Promise<void> {
  const { workspaceId, userId } = member;
  await updateMembership(transaction, member, { removedAt: now });
  // Published first, so that the member's sockets close before the conversation events reach them.
  await publishChanges(transaction, [
    { type: 'membership.removed', workspaceId, userId },
    { type: 'resource.changed', workspaceId, resource: 'members' },
  ]);
  await unassignMemberConversations(transaction, { workspaceId, userId, actorUserId }, now);
}

export async function updateMembership(
  transaction: Transaction,
  { workspaceId, userId }: MembershipKey,
  changes: Updateable<Tables['memberships']>,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set(changes)
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
}
