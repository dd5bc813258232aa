import { idSchema } from '@inbox/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ConnectedChannel, ProviderTemplate } from '../../channels/channel-adapter';
import { getFailureCode, getProviderFailure } from '../../channels/provider-error';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { BadGatewayError, InvalidRequestError } from '../../http/api-errors';
import { enqueueJob } from '../../jobs/job-queue';
import { recordChannelHealth } from '../channels/channel-health';
import { findConnectedChannel } from '../channels/connected-channels';
import { publishChanges } from '../realtime/publish-changes';

export const TEMPLATE_SYNC_JOB = 'sync_templates';

const templateSyncSchema = z.object({ channelId: idSchema });

/** Requests for one channel that wait at the same time run once. */
export async function enqueueTemplateSync(database: Database, channelId: string): Promise<void> {
  await enqueueJob(database, TEMPLATE_SYNC_JOB, { channelId }, { jobKey: `${TEMPLATE_SYNC_JOB}:${channelId}` });
}

export async function runTemplateSyncJob(context: ServerContext, payload: unknown): Promise<void> {
  const channel = await findConnectedChannel(context, templateSyncSchema.parse(payload).channelId);
  if (channel !== undefined) {
    await syncTemplates(context, channel);
  }
}

/** Makes the channel's templates equal to the provider's. A template that remains keeps its ID. */
export async function syncTemplates(context: ServerContext, channel: ConnectedChannel): Promise<void> {
  const { id: channelId, workspaceId } = channel;
  const templates = await fetchTemplates(context, channel);

  await context.database.transaction().execute(async (transaction) => {
    const templateIds = await upsertTemplates(transaction, channelId, templates);
    await transaction
      .deleteFrom('templates')
      .where('channelId', '=', channelId)
      .where(sql<boolean>`id <> all(${templateIds})`)
      .execute();
    await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'templates' }]);
  });
}

async function fetchTemplates(context: ServerContext, channel: ConnectedChannel): Promise<ProviderTemplate[]> {
  const adapter = context.channelAdapters[channel.type];
  if (adapter?.fetchTemplates === undefined) {
    throw new InvalidRequestError('kind_not_supported', `A channel of type=${channel.type} has no templates`);
  }

  try {
    return await adapter.fetchTemplates(channel);
  } catch (error) {
    const errorCode = getFailureCode(getProviderFailure(error));
    await recordChannelHealth(context.database, channel.id, errorCode, context.clock.now());
    const message = `Template listing failed: channelId=${channel.id}, errorCode=${errorCode}`;
    throw new BadGatewayError('provider_error', message, { errorCode });
  }
}

async function upsertTemplates(
  transaction: Transaction,
  channelId: string,
  templates: ProviderTemplate[],
): Promise<string[]> {
  const templateIds: string[] = [];
  for (const { name, language, category, status, ...components } of templates) {
    const { id } = await transaction
      .insertInto('templates')
      .values({ channelId, name, language, category, status, components })
      .onConflict((conflict) =>
        conflict.columns(['channelId', 'name', 'language']).doUpdateSet({ category, status, components }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    templateIds.push(id);
  }
  return templateIds;
}
