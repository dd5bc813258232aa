import type { AgentVisibility, Country } from '@inbox/domain';
import type { Transaction } from '../../database/database';
import { addMembership } from './memberships';

interface NewWorkspace {
  name: string;
  country: Country;
  agentVisibility?: AgentVisibility;
}

/** Returns the new workspace's ID. */
export async function createWorkspace(
  transaction: Transaction,
  newWorkspace: NewWorkspace,
  adminUserId: string,
): Promise<string> {
  const { id: workspaceId } = await transaction
    .insertInto('workspaces')
    .values(newWorkspace)
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMembership(transaction, { workspaceId, userId: adminUserId }, 'admin');
  return workspaceId;
}
