import type { WorkspaceResource } from '@inbox/domain';
import { isUniqueViolation, type Database, type Transaction } from '../../database/database';
import { ConflictError } from '../../http/api-errors';
import { publishChanges } from './publish-changes';

/** A collection that administrators edit, whose items have a name that is unique in the workspace. */
export interface NamedResource {
  resource: WorkspaceResource;
  nameField: string;
  nameConstraint: string;
}

/** Runs `applyChange` and notifies the workspace's clients in one transaction. A duplicate name gives 409. */
export async function changeResource<Result>(
  database: Database,
  workspaceId: string,
  { resource, nameField, nameConstraint }: NamedResource,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const result = await applyChange(transaction);
      await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource }]);
      return result;
    });
  } catch (error) {
    if (isUniqueViolation(error, nameConstraint)) {
      throw new ConflictError('duplicate_name', `${nameField} is already used in workspaceId=${workspaceId}`);
    }
    throw error;
  }
}
