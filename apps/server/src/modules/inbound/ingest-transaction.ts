import { min as getEarliestDate } from 'date-fns/min';
import pg from 'pg';
import type { ChannelAdapter, ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Transaction } from '../../database/database';

const MAX_ATTEMPTS = 4;
/** PostgreSQL's codes for a unique violation and a deadlock. */
const CONFLICT_ERROR_CODES = ['23505', '40P01'];

/** The transaction in which one inbound event is applied. */
export interface IngestScope {
  transaction: Transaction;
  channel: ConnectedChannel;
  adapter: ChannelAdapter | undefined;
  now: Date;
}

/**
 * Unique indexes decide every race, so the common case needs no lookup before its inserts. A message that is already
 * stored rolls the transaction back. A customer that another request has just created makes it run again.
 */
export async function runIngestTransaction(
  { database, channelAdapters, clock }: ServerContext,
  channel: ConnectedChannel,
  applyEvent: (scope: IngestScope) => Promise<unknown>,
): Promise<void> {
  const adapter = channelAdapters[channel.type];
  for (let attempt = 1; ; attempt++) {
    try {
      await database
        .transaction()
        .execute((transaction) => applyEvent({ transaction, channel, adapter, now: clock.now() }));
      return;
    } catch (error) {
      if (isUniqueViolation(error, 'messages_provider_message_id_key')) {
        return;
      }
      if (!isConflict(error) || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/** A timestamp in the future would extend the reply window, so it counts as `now`. */
export function resolveEventTime(timestamp: Date | undefined, now: Date): Date {
  return getEarliestDate([timestamp ?? now, now]);
}

function isConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_ERROR_CODES.includes(error.code ?? '');
}
