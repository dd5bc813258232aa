import {
  channelCapabilities,
  type AdminChannel,
  type ChannelCredentials,
  type UpdateChannelRequest,
} from '@inbox/domain';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { ChannelRow } from '../../database/tables/channels';
import { InvalidRequestError } from '../../http/api-errors';
import { lockAuthorizedFlow } from '../flows/flow-access';
import { publishChanges } from '../realtime/publish-changes';
import { getBotId, normalizeSettings, toCredentialColumns } from './channel-configuration';
import { publishChannelsChange } from './channel-health';
import { createChannelNotFoundError } from './connected-channels';
import { decryptCredentials } from './credential-encryption';
import { getAdminChannel } from './list-channels';

export async function updateChannel(
  context: ServerContext,
  workspaceId: string,
  channelId: string,
  { credentials, settings, ...columns }: UpdateChannelRequest,
): Promise<AdminChannel> {
  await context.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('channels')
      .selectAll()
      .where('id', '=', channelId)
      .where('workspaceId', '=', workspaceId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createChannelNotFoundError(channelId));
    if (typeof columns.defaultFlowId === 'string') {
      await lockAuthorizedFlow(transaction, workspaceId, columns.defaultFlowId);
    }

    const isConnectionChanged = credentials !== undefined || settings !== undefined;
    await transaction
      .updateTable('channels')
      .set({
        ...columns,
        ...(isConnectionChanged ? getConnectionColumns(context, row, credentials) : {}),
        settings: { ...row.settings, ...normalizeSettings(context.configuration, settings ?? {}) },
      })
      .where('id', '=', channelId)
      .execute();
    await publishChannelsChange(transaction, workspaceId);

    if (settings?.humanAgent !== undefined && settings.humanAgent !== (row.settings.humanAgent ?? false)) {
      await refreshReplyWindows(transaction, row, context.clock.now());
    }
  });
  return getAdminChannel(context, channelId);
}

/** Clears the channel's error, which described the previous credentials and settings. */
function getConnectionColumns(
  context: ServerContext,
  row: ChannelRow,
  changedCredentials: ChannelCredentials = {},
): Partial<ChannelRow> {
  // Message IDs are unique per bot, so another bot's messages would be discarded as duplicates.
  const botId = getBotId(changedCredentials);
  if (botId !== undefined && botId !== row.externalId) {
    throw new InvalidRequestError('invalid_request', `botToken must belong to the bot externalId=${row.externalId}`);
  }
  const credentials = { ...decryptCredentials(context.configuration, row.encryptedCredentials), ...changedCredentials };
  return { ...toCredentialColumns(context, row.type, credentials), errorCode: null };
}

/** `replyWindowExpiresAt` depends on `humanAgent`, so conversations whose window can be open need a new version. */
async function refreshReplyWindows(transaction: Transaction, channel: ChannelRow, now: Date): Promise<void> {
  const { humanAgentWindowHours } = channelCapabilities[channel.type];
  if (humanAgentWindowHours === null) {
    return;
  }
  await transaction
    .updateTable('conversations')
    .set({ version: sql`version + 1` })
    .where('channelId', '=', channel.id)
    .where('lastMessageAt', '>', subHours(now, humanAgentWindowHours))
    .execute();
  const { workspaceId } = channel;
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'conversations' }]);
}
