import { min as getEarliestDate } from 'date-fns/min';
import { backOff } from 'exponential-backoff';
import pg from 'pg';
import type { ChannelAdapter, ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';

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

/**
 * Unique indexes decide every race. When another request has just stored the same customer or message, the transaction
 * runs again and finds it.
 */
export async function runIngestTransaction(
  { database, channelAdapters, clock }: ServerContext,
  channel: ConnectedChannel,
  applyEvents: (scope: IngestScope) => Promise<void>,
): Promise<void> {
  const adapter = channelAdapters[channel.type];
  await backOff(
    () =>
      database.transaction().execute((transaction) => applyEvents({ transaction, channel, adapter, now: clock.now() })),
    { numOfAttempts: MAX_ATTEMPTS, startingDelay: 0, retry: isConflict },
  );
}

/** A timestamp in the future would extend the reply window, so it counts as `now`. */
export function resolveEventTime(timestamp: Date | undefined, now: Date): Date {
  return getEarliestDate([timestamp ?? now, now]);
}

function isConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_ERROR_CODES.includes(error.code ?? '');
}
