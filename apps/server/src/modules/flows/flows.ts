import {
  storableTextSchema,
  validateFlowSteps,
  type Flow,
  type FlowInput,
  type Page,
  type PageQuery,
} from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Database, type Transaction } from '../../database/database';
import { createPage, decodeCursor } from '../../database/pagination';
import type { FlowRow } from '../../database/tables/flows';
import { ConflictError, NotFoundError } from '../../http/api-errors';
import { publishChannelsChange } from '../channels/channel-health';
import { publishChanges } from '../realtime/publish-changes';
import { assertStepReferences, createInvalidFlowError } from './flow-references';

const sortKeySchema = z.tuple([storableTextSchema]);

export async function listFlows(database: Database, workspaceId: string, { limit, cursor }: PageQuery): Promise<Page<Flow>> {
  const [afterName] = cursor === undefined ? [''] : decodeCursor(cursor, sortKeySchema);
  const rows = await database
    .selectFrom('flows')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('name', '>', afterName)
    .orderBy('name')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toFlow), limit, (flow) => [flow.name]);
}

export async function createFlow({ database, clock }: ServerContext, workspaceId: string, input: FlowInput): Promise<Flow> {
  await assertValidFlow(database, workspaceId, input);
  return changeFlows(database, workspaceId, (transaction) =>
    transaction
      .insertInto('flows')
      .values({ ...input, workspaceId, steps: JSON.stringify(input.steps), updatedAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function updateFlow(
  { database, clock }: ServerContext,
  workspaceId: string,
  flowId: string,
  input: FlowInput,
): Promise<Flow> {
  await assertValidFlow(database, workspaceId, input);
  return changeFlows(database, workspaceId, (transaction) =>
    transaction
      .updateTable('flows')
      .set({ ...input, steps: JSON.stringify(input.steps), updatedAt: clock.now() })
      .where('id', '=', flowId)
      .where('workspaceId', '=', workspaceId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createFlowNotFoundError(flowId)),
  );
}

export async function deleteFlow(database: Database, workspaceId: string, flowId: string): Promise<void> {
  await changeFlows(database, workspaceId, async (transaction) => {
    // The foreign key clears `defaultFlowId` on the channels that use the flow.
    await publishChannelsChange(transaction, workspaceId);
    return transaction
      .deleteFrom('flows')
      .where('id', '=', flowId)
      .where('workspaceId', '=', workspaceId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createFlowNotFoundError(flowId));
  });
}

export function createFlowNotFoundError(flowId: string): NotFoundError {
  return new NotFoundError('not_found', `Flow not found: flowId=${flowId}`);
}

async function assertValidFlow(database: Database, workspaceId: string, { steps }: FlowInput): Promise<void> {
  const [firstError] = validateFlowSteps(steps);
  if (firstError !== undefined) {
    throw createInvalidFlowError(firstError.stepIndex, firstError.code);
  }
  await assertStepReferences(database, workspaceId, steps);
}

async function changeFlows(
  database: Database,
  workspaceId: string,
  applyChange: (transaction: Transaction) => Promise<FlowRow>,
): Promise<Flow> {
  try {
    return await database.transaction().execute(async (transaction) => {
      await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'flows' }]);
      return toFlow(await applyChange(transaction));
    });
  } catch (error) {
    if (isUniqueViolation(error, 'flows_name_key')) {
      throw new ConflictError('duplicate_name', `name is already used by a flow in workspaceId=${workspaceId}`);
    }
    throw error;
  }
}

function toFlow({ id, name, keywords, steps, updatedAt }: FlowRow): Flow {
  return { id, name, keywords, steps, updatedAt: updatedAt.toISOString() };
}
