import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { Configuration } from '../../configuration';
import type { ServerContext } from '../../context';
import type { ChannelRow } from '../../database/tables/channels';
import { NotFoundError } from '../../http/api-errors';
import { decryptCredentials } from './credential-encryption';

/** Inside a transaction, pass the transaction as `database`. */
type ChannelContext = Pick<ServerContext, 'configuration' | 'database'>;

export async function findConnectedChannel(
  { configuration, database }: ChannelContext,
  channelId: string,
): Promise<ConnectedChannel | undefined> {
  const row = await database.selectFrom('channels').selectAll().where('id', '=', channelId).executeTakeFirst();
  return row && toConnectedChannel(configuration, row);
}

export async function getConnectedChannel(context: ChannelContext, channelId: string): Promise<ConnectedChannel> {
  const channel = await findConnectedChannel(context, channelId);
  if (channel === undefined) {
    throw createChannelNotFoundError(channelId);
  }
  return channel;
}

export async function getAuthorizedChannel(
  context: ChannelContext,
  workspaceId: string,
  channelId: string,
): Promise<ConnectedChannel> {
  const channel = await findConnectedChannel(context, channelId);
  if (channel?.workspaceId !== workspaceId) {
    throw createChannelNotFoundError(channelId);
  }
  return channel;
}

export function toConnectedChannel(configuration: Configuration, row: ChannelRow): ConnectedChannel {
  const { id, workspaceId, type, externalId, active, defaultFlowId, settings } = row;
  const credentials = decryptCredentials(configuration, row.encryptedCredentials);
  return { id, workspaceId, type, externalId, active, defaultFlowId, settings, credentials };
}

export function createChannelNotFoundError(channelId: string): NotFoundError {
  return new NotFoundError('not_found', `Channel not found: channelId=${channelId}`);
}
