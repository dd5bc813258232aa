import { channelCapabilities, type AdminChannel } from '@inbox/domain';
import { createChannel } from '@inbox/server/modules/channels/create-channel';
import { testConnection } from '@inbox/server/modules/channels/test-connection';
import { syncTemplates } from '@inbox/server/modules/templates/sync-templates';
import type { SimulatedAccount } from '@inbox/simulator';
import type { LocalStack } from '../local-stack';
import type { ChannelSeed } from './seeds';

export interface SeededChannel extends AdminChannel {
  /** The provider's side in the simulator. Undefined for website chat, which has no provider. */
  account: SimulatedAccount | undefined;
}

export async function seedChannel(
  { context, simulator }: LocalStack,
  workspaceId: string,
  { type, name, address, settings = {}, defaultFlowId }: ChannelSeed,
): Promise<SeededChannel> {
  const account = type === 'webchat' ? undefined : simulator.createAccount({ type, name, address, ...settings });
  const request = account?.channelInput ?? { type, name: name ?? 'Website chat', credentials: {}, settings };
  const connectedChannel = await createChannel(context, workspaceId, request);
  if (defaultFlowId) {
    await context.database
      .updateTable('channels')
      .set({ defaultFlowId })
      .where('id', '=', connectedChannel.id)
      .execute();
  }
  if (channelCapabilities[type].supportsTemplates) {
    await syncTemplates(context, connectedChannel);
  }

  const { channel, errorCode } = await testConnection(context, workspaceId, connectedChannel.id);
  if (errorCode !== null) {
    throw new Error(`Connection test against the simulator failed: type=${type}, errorCode=${errorCode}`);
  }
  if (account) {
    account.webhookUrl = channel.webhookUrl;
  }
  return { ...channel, account };
}
