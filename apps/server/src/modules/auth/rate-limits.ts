import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { RateLimitError } from '../../http/api-errors';
import { computeKeyedHash } from './tokens';

/** A fixed-window counter in PostgreSQL, shared by every replica. */
export interface RateLimit {
  key: string;
  maxAttempts: number;
  windowMinutes: number;
}

/** Counts one attempt against each limit in order. One statement checks and increments, so attempts cannot race. */
export async function consumeAttempt(context: ServerContext, limits: RateLimit[]): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql<boolean>`rate_limit_counters.expires_at <= ${now}`;

  for (const limit of limits) {
    const counter = await context.database
      .insertInto('rateLimitCounters')
      .values({ keyHash: hashKey(context, limit), attemptCount: 1, expiresAt: addMinutes(now, limit.windowMinutes) })
      .onConflict((conflict) =>
        conflict
          .column('keyHash')
          .doUpdateSet({
            attemptCount: sql`case when ${isExpired} then 1 else rate_limit_counters.attempt_count + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
          })
          .where(sql<boolean>`${isExpired} or rate_limit_counters.attempt_count < ${limit.maxAttempts}`),
      )
      .returning('attemptCount')
      .executeTakeFirst();
    if (counter === undefined) {
      throw new RateLimitError(await getRetryAfterSec(context, limit));
    }
  }
}

/** Counts the attempt before `runAttempt` starts, so that parallel attempts count too, and subtracts it on success. */
export async function limitFailedAttempts<Result>(
  context: ServerContext,
  limits: RateLimit[],
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(context, limits);
  const result = await runAttempt();
  for (const limit of limits) {
    await context.database
      .updateTable('rateLimitCounters')
      .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
      .where('keyHash', '=', hashKey(context, limit))
      .execute();
  }
  return result;
}

export async function resetRateLimit(context: ServerContext, limit: RateLimit): Promise<void> {
  await context.database.deleteFrom('rateLimitCounters').where('keyHash', '=', hashKey(context, limit)).execute();
}

/** An IPv6 client controls a whole /64 network, so the network counts as one address. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return clientAddress;
  }
  const address = ipaddr.process(clientAddress).toString();
  return ipaddr.IPv6.isValid(address) ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}

async function getRetryAfterSec(context: ServerContext, limit: RateLimit): Promise<number> {
  const now = context.clock.now();
  const counter = await context.database
    .selectFrom('rateLimitCounters')
    .select('expiresAt')
    .where('keyHash', '=', hashKey(context, limit))
    .executeTakeFirst();
  return Math.max(differenceInSeconds(counter?.expiresAt ?? now, now, { roundingMethod: 'ceil' }), 1);
}

/** Keys contain email and IP addresses, which must not be stored. */
function hashKey({ configuration }: ServerContext, { key }: RateLimit): Buffer {
  return computeKeyedHash(configuration, 'rate-limit-key', key);
}
