import type { Role } from '@inbox/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables, Transaction } from '../../database/database';
import { ConflictError } from '../../http/api-errors';
import { publishChanges } from '../realtime/publish-changes';

export interface MembershipKey {
  workspaceId: string;
  userId: string;
}

export function selectActiveMemberships(database: Database): SelectQueryBuilder<Tables, 'memberships', object> {
  return database.selectFrom('memberships').where('memberships.removedAt', 'is', null);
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
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'members' }]);
}
