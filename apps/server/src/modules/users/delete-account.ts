import type { AccountDeletionPlan, DeleteAccountRequest } from '@inbox/domain';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import { ConflictError } from '../../http/api-errors';
import { revokeUserSessions } from '../auth/auth-sessions';
import { closeWorkspace } from '../workspaces/close-workspace';
import {
  changeRole,
  listWorkspaceIds,
  lockWorkspace,
  removeMembership,
  selectActiveMemberships,
} from '../workspaces/memberships';
import { getWorkspaceName } from '../workspaces/workspaces';
import { lockUser } from './users';

type WorkspacePlan = AccountDeletionPlan['workspaces'][number];

export async function getDeletionPlan(database: Database, userId: string): Promise<AccountDeletionPlan> {
  const workspaces: WorkspacePlan[] = [];
  for (const workspaceId of await listWorkspaceIds(database, userId)) {
    workspaces.push(await getWorkspacePlan(database, workspaceId, userId));
  }
  return { workspaces };
}

export async function deleteAccount(
  { database, clock }: ServerContext,
  userId: string,
  successors: DeleteAccountRequest['successors'],
): Promise<void> {
  const now = clock.now();

  await database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    for (const workspaceId of await listWorkspaceIds(transaction, userId)) {
      await lockWorkspace(transaction, workspaceId);
      const plan = await getWorkspacePlan(transaction, workspaceId, userId);
      if (plan.outcome === 'close') {
        await closeWorkspace(transaction, workspaceId, now);
        continue;
      }
      if (plan.outcome === 'successor_required') {
        await changeRole(transaction, { workspaceId, userId: getSuccessorId(plan, successors) }, 'admin');
      }
      await removeMembership(transaction, { workspaceId, userId }, { actorUserId: userId, now });
    }
    await eraseUser(transaction, user, now);
  });
}

async function getWorkspacePlan(database: Database, workspaceId: string, userId: string): Promise<WorkspacePlan> {
  const workspace = { id: workspaceId, name: await getWorkspaceName(database, workspaceId) };
  const otherMembers = await selectActiveMemberships(database)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'role'])
    .where('workspaceId', '=', workspaceId)
    .where('userId', '!=', userId)
    .orderBy('displayName')
    .$narrowType<{ displayName: NotNull }>()
    .execute();

  if (otherMembers.length === 0) {
    return { ...workspace, outcome: 'close', successorCandidates: [] };
  }
  if (otherMembers.some(({ role }) => role === 'admin')) {
    return { ...workspace, outcome: 'leave', successorCandidates: [] };
  }
  return { ...workspace, outcome: 'successor_required', successorCandidates: otherMembers };
}

function getSuccessorId(
  { id: workspaceId, successorCandidates }: WorkspacePlan,
  successors: DeleteAccountRequest['successors'],
): string {
  const requestedUserId = successors.find((successor) => successor.workspaceId === workspaceId)?.userId;
  const successor = successorCandidates.find(({ userId }) => userId === requestedUserId);
  if (successor === undefined) {
    throw new ConflictError(
      'successor_required',
      `successors must name another active member of workspaceId=${workspaceId}`,
      { workspaceId },
    );
  }
  return successor.userId;
}

/** The row remains, because messages and notes refer to it. Clients show it as "Deleted user". */
async function eraseUser(transaction: Transaction, user: UserRow, now: Date): Promise<void> {
  await revokeUserSessions(transaction, user.id);
  await transaction.deleteFrom('passwordResetCodes').where('userId', '=', user.id).execute();
  await transaction.deleteFrom('invitations').where('email', '=', user.email).execute();
  await transaction
    .updateTable('users')
    .set({ email: null, displayName: null, avatarUrl: null, passwordHash: null, emailVerifiedAt: null, deletedAt: now })
    .where('id', '=', user.id)
    .execute();
}
