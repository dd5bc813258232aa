import { validateFlowSteps, type Flow, type FlowInput, type Page, type PageQuery } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { isAfterUniqueNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';
import type { FlowRow } from '../../database/tables/flows';
import { publishChannelsChange } from '../channels/channel-health';
import { changeResource, type NamedResource } from '../realtime/change-resource';
import { createFlowNotFoundError } from './flow-access';
import { assertStepReferences, createInvalidFlowError } from './flow-references';

const flowResource: NamedResource = { resource: 'flows', nameField: 'name', nameConstraint: 'flows_name_key' };

export async function listFlows(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Flow>> {
  const rows = await database
    .selectFrom('flows')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(isAfterUniqueNameCursor('name', cursor))
    .orderBy('name')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toFlow), limit, (flow) => [flow.name]);
}

export async function createFlow(
  { database, clock }: ServerContext,
  workspaceId: string,
  input: FlowInput,
): Promise<Flow> {
  await assertValidFlow(database, workspaceId, input);
  const row = await changeResource(database, workspaceId, flowResource, (transaction) =>
    transaction
      .insertInto('flows')
      .values({ ...input, workspaceId, steps: JSON.stringify(input.steps), updatedAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  return toFlow(row);
}

export async function updateFlow(
  { database, clock }: ServerContext,
  workspaceId: string,
  flowId: string,
  input: FlowInput,
): Promise<Flow> {
  await assertValidFlow(database, workspaceId, input);
  const row = await changeResource(database, workspaceId, flowResource, (transaction) =>
    transaction
      .updateTable('flows')
      .set({ ...input, steps: JSON.stringify(input.steps), updatedAt: clock.now() })
      .where('id', '=', flowId)
      .where('workspaceId', '=', workspaceId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createFlowNotFoundError(flowId)),
  );
  return toFlow(row);
}

export async function deleteFlow(database: Database, workspaceId: string, flowId: string): Promise<void> {
  await changeResource(database, workspaceId, flowResource, async (transaction) => {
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

async function assertValidFlow(database: Database, workspaceId: string, { steps }: FlowInput): Promise<void> {
  const [firstError] = validateFlowSteps(steps);
  if (firstError !== undefined) {
    throw createInvalidFlowError(firstError.stepIndex, firstError.code);
  }
  await assertStepReferences(database, workspaceId, steps);
}

function toFlow({ id, name, keywords, steps, updatedAt }: FlowRow): Flow {
  return { id, name, keywords, steps, updatedAt: updatedAt.toISOString() };
}
