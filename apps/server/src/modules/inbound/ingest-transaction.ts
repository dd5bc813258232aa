import { min as getEarliestDate } from 'date-fns/min';
import pg from 'pg';
import type { ChannelAdapter, ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Transaction } from '../../database/database';

const MAX_ATTEMPTS = 4;
/** PostgreSQL's codes for a unique violation and a deadlock. */
const CONFLICT_ERROR_CODES = ['23505', '40P01'];

/** The transaction in which inbound events of one channel are applied. */
export interface IngestScope {
  transaction: Transaction;
  channel: ConnectedChannel;
  adapter: ChannelAdapter | undefined;
  now: Date;
}

/** Unique indexes decide every race. A customer that another request has just created makes the transaction run again. */
export async function runIngestTransaction(
  context: ServerContext,
  channel: ConnectedChannel,
  applyEvent: (scope: IngestScope) => Promise<void>,
): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      await runIngestAttempt(context, channel, applyEvent);
      return;
    } catch (error) {
      if (isUniqueViolation(error, 'messages_provider_message_id_key')) {
        // Another request has stored the same message.
        return;
      }
      if (!isConflict(error) || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
}

export async function runIngestAttempt(
  { database, channelAdapters, clock }: ServerContext,
  channel: ConnectedChannel,
  applyEvents: (scope: IngestScope) => Promise<void>,
): Promise<void> {
  const adapter = channelAdapters[channel.type];
  await database
    .transaction()
    .execute((transaction) => applyEvents({ transaction, channel, adapter, now: clock.now() }));
}

/** A timestamp in the future would extend the reply window, so it counts as `now`. */
export function resolveEventTime(timestamp: Date | undefined, now: Date): Date {
  return getEarliestDate([timestamp ?? now, now]);
}

function isConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_ERROR_CODES.includes(error.code ?? '');
}
