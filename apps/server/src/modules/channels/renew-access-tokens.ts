import { addHours } from 'date-fns/addHours';
import { getFailureCode, getProviderFailure } from '../../channels/provider-error';
import type { ServerContext } from '../../context';
import type { ChannelRow } from '../../database/tables/channels';
import { toCredentialColumns } from './channel-configuration';
import { recordChannelHealth } from './channel-health';
import { toConnectedChannel } from './connected-channels';

const RETRY_DELAY_HOURS = 1;

export async function renewAccessTokens(context: ServerContext): Promise<void> {
  const { database, clock, logger } = context;
  // Scheduling the retry first covers a crash during the provider call as well as a failure.
  const dueChannels = await database
    .updateTable('channels')
    .set({ tokenRenewalAt: addHours(clock.now(), RETRY_DELAY_HOURS) })
    .where('tokenRenewalAt', '<=', clock.now())
    .returningAll()
    .execute();

  for (const row of dueChannels) {
    try {
      await renewAccessToken(context, row);
    } catch (error) {
      const errorCode = getFailureCode(getProviderFailure(error));
      logger.warn({ channelId: row.id, errorCode }, 'Access token renewal failed');
      await recordChannelHealth(database, row.id, errorCode, clock.now());
    }
  }
}

async function renewAccessToken(context: ServerContext, row: ChannelRow): Promise<void> {
  const channel = toConnectedChannel(context.configuration, row);
  const accessToken = (await context.channelAdapters[channel.type]?.renewAccessToken?.(channel)) ?? null;
  const changes =
    accessToken === null
      ? { tokenRenewalAt: null }
      : toCredentialColumns(context, channel.type, { ...channel.credentials, accessToken });

  // Credentials that an administrator replaced during the call take precedence.
  await context.database
    .updateTable('channels')
    .set(changes)
    .where('id', '=', row.id)
    .where('encryptedCredentials', '=', row.encryptedCredentials)
    .execute();
}
