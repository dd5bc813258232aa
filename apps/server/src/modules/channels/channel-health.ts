import type { DeliveryErrorCode } from '@inbox/domain';
import type { Database } from '../../database/database';
import { publishChanges } from '../realtime/publish-changes';

/** Errors that stop every message of a channel, not only the message that reported them. */
const CHANNEL_ERROR_CODES: DeliveryErrorCode[] = ['channel_unauthorized', 'channel_restricted'];

/** Records the outcome of a provider call: null for success. An error that concerns one message changes nothing. */
export async function recordChannelHealth(
  database: Database,
  channelId: string,
  errorCode: DeliveryErrorCode | null,
  now: Date,
): Promise<void> {
  if (errorCode !== null && !CHANNEL_ERROR_CODES.includes(errorCode)) {
    return;
  }

  const update = database.updateTable('channels').where('id', '=', channelId).returning('workspaceId');
  const query =
    errorCode === null
      ? update.set({ errorCode }).where('errorCode', 'is not', null)
      : update.set({ errorCode, lastErrorAt: now });
  const changedChannel = await query.executeTakeFirst();
  if (changedChannel !== undefined) {
    await publishChannelsChange(database, changedChannel.workspaceId);
  }
}

export async function publishChannelsChange(database: Database, workspaceId: string): Promise<void> {
  await publishChanges(database, [{ type: 'resource.changed', workspaceId, resource: 'channels' }]);
}
