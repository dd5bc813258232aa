import { channelCapabilities, type ConnectionTestResult } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { enqueueTemplateSync } from '../templates/sync-templates';
import { publishChannelsChange, recordChannelHealth } from './channel-health';
import { getAuthorizedChannel } from './connected-channels';
import { getAdminChannel } from './list-channels';

/** A channel that has no provider always passes. */
export async function testConnection(
  context: ServerContext,
  workspaceId: string,
  channelId: string,
): Promise<ConnectionTestResult> {
  const channel = await getAuthorizedChannel(context, workspaceId, channelId);
  const result = await context.channelAdapters[channel.type]?.testConnection?.(channel);
  const errorCode = result?.outcome === 'failed' ? result.errorCode : null;

  await context.database.transaction().execute(async (transaction) => {
    await recordChannelHealth(transaction, channelId, errorCode, context.clock.now());
    if (result?.outcome !== 'connected') {
      return;
    }
    await transaction.updateTable('channels').set({ address: result.address }).where('id', '=', channelId).execute();
    await publishChannelsChange(transaction, workspaceId);
    if (channelCapabilities[channel.type].supportsTemplates) {
      await enqueueTemplateSync(transaction, channelId);
    }
  });
  return { errorCode, channel: await getAdminChannel(context, channelId) };
}
