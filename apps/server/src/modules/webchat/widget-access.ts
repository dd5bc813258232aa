import type { WidgetConfiguration } from '@inbox/domain';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/api-errors';
import { createChannelNotFoundError, findConnectedChannel } from '../channels/connected-channels';
import { getWorkspaceName } from '../workspaces/workspaces';

/** `origin` is the request's `Origin` header. A channel without allowed origins refuses every page. */
export async function getWidgetChannel(
  context: ServerContext,
  channelId: string,
  origin: string | undefined,
): Promise<ConnectedChannel> {
  const channel = await findConnectedChannel(context, channelId);
  if (channel?.type !== 'webchat') {
    throw createChannelNotFoundError(channelId);
  }
  if (origin === undefined || !channel.settings.allowedOrigins?.includes(origin)) {
    throw new ForbiddenError('origin_not_allowed', `Origin is not in allowedOrigins of channelId=${channelId}`);
  }
  if (!channel.active) {
    throw new ConflictError('channel_inactive', `Channel is deactivated: channelId=${channelId}`);
  }
  return channel;
}

export async function getWidgetConfiguration(
  context: ServerContext,
  channelId: string,
  origin: string | undefined,
): Promise<WidgetConfiguration> {
  const { workspaceId } = await getWidgetChannel(context, channelId, origin);
  return { businessName: await getWorkspaceName(context.database, workspaceId) };
}
