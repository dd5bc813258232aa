import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../database/database';

/** Returns the flows that have a step with all properties of `stepPattern`. */
export async function findFlowNamesByStep(
  database: Database,
  workspaceId: string,
  stepPattern: object,
): Promise<string[]> {
  const flows = await database
    .selectFrom('flows')
    .select('name')
    .where('workspaceId', '=', workspaceId)
    .where(sql<SqlBool>`steps @> ${JSON.stringify([stepPattern])}::jsonb`)
    .orderBy('name')
    .execute();
  return flows.map(({ name }) => name);
}
