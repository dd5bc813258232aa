import type { Transaction } from '../../database/database';
import type { FlowRow } from '../../database/tables/flows';
import { NotFoundError } from '../../http/api-errors';

/** The lock blocks only the flow's deletion, so that `transaction` can store a reference to it. */
export async function lockAuthorizedFlow(
  transaction: Transaction,
  workspaceId: string,
  flowId: string,
): Promise<FlowRow> {
  return transaction
    .selectFrom('flows')
    .selectAll()
    .where('id', '=', flowId)
    .where('workspaceId', '=', workspaceId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createFlowNotFoundError(flowId));
}

export function createFlowNotFoundError(flowId: string): NotFoundError {
  return new NotFoundError('not_found', `Flow not found: flowId=${flowId}`);
}
