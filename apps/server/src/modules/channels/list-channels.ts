import type { AdminChannel, Channel, Page, PageQuery } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { loadPageInCreationOrder } from '../../database/creation-order';
import type { Database } from '../../database/database';
import type { ChannelRow } from '../../database/tables/channels';
import { getSetupValues } from './channel-setup';

const RECENT_CONVERSATION_COUNT = 500;

export async function listChannels(database: Database, workspaceId: string, query: PageQuery): Promise<Page<Channel>> {
  const { items, nextCursor } = await listChannelRows(database, workspaceId, query);
  return { items: items.map(toChannel), nextCursor };
}

export async function listAdminChannels(
  context: ServerContext,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<AdminChannel>> {
  const { items, nextCursor } = await listChannelRows(context.database, workspaceId, query);
  return { items: await Promise.all(items.map((row) => toAdminChannel(context, row))), nextCursor };
}

/** The caller must have authorized `channelId`. */
export async function getAdminChannel(context: ServerContext, channelId: string): Promise<AdminChannel> {
  const row = await context.database
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', channelId)
    .executeTakeFirstOrThrow();
  return toAdminChannel(context, row);
}

function listChannelRows(database: Database, workspaceId: string, query: PageQuery): Promise<Page<ChannelRow>> {
  const channels = database.selectFrom('channels').selectAll().where('workspaceId', '=', workspaceId);
  return loadPageInCreationOrder(channels, query);
}

function toChannel(row: ChannelRow): Channel {
  const { id, workspaceId, type, name, externalId, address, active, errorCode, defaultFlowId } = row;
  return { id, workspaceId, type, name, externalId, address, active, errorCode, defaultFlowId };
}

async function toAdminChannel({ configuration, database }: ServerContext, row: ChannelRow): Promise<AdminChannel> {
  const lastInboundAt = await findLastInboundAt(database, row.id);
  return {
    ...toChannel(row),
    ...getSetupValues(configuration, row),
    settings: row.settings,
    lastInboundAt: lastInboundAt?.toISOString() ?? null,
    lastErrorAt: row.lastErrorAt?.toISOString() ?? null,
  };
}

/** Reads the most recently active conversations, because a column on the channel would serialize its webhooks. */
async function findLastInboundAt(database: Database, channelId: string): Promise<Date | null> {
  const recentConversations = database
    .selectFrom('conversations')
    .select('lastInboundAt')
    .where('channelId', '=', channelId)
    .where('lastInboundAt', 'is not', null)
    .orderBy('lastMessageAt', 'desc')
    .limit(RECENT_CONVERSATION_COUNT);
  const { lastInboundAt } = await database
    .selectFrom(recentConversations.as('recent'))
    .select(({ fn }) => fn.max('lastInboundAt').as('lastInboundAt'))
    .executeTakeFirstOrThrow();
  return lastInboundAt;
}
