import { chunk } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sql } from 'kysely';
import { batchCalls } from '../../batch-calls';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { InboundEvent } from '../../channels/inbound-event';
import type { ServerContext } from '../../context';
import { applyEvents } from './apply-events';
import { orderEvents } from './event-order';
import { runIngestAttempt, runIngestTransaction } from './ingest-transaction';

/** Bounds the time for which one webhook keeps conversations locked. */
const MAX_EVENTS_PER_SUBMISSION = 100;
/** Below PostgreSQL's `deadlock_timeout`, so that in a deadlock the shared transaction is the one to roll back. */
const SHARED_LOCK_TIMEOUT_MS = 250;

/** Events of one webhook. */
interface Submission {
  channel: ConnectedChannel;
  events: InboundEvent[];
}

const trySharedCommit = batchCalls(commitSubmissions);

/**
 * Resolves when every event is committed. A repeated event has no effect.
 * The concurrent webhooks of a channel share a transaction. If that fails, each event gets its own, so that one event
 * cannot block or fail the others.
 */
export async function ingestEvents(
  context: ServerContext,
  channel: ConnectedChannel,
  webhookEvents: InboundEvent[],
): Promise<void> {
  for (const events of chunk(orderEvents(webhookEvents), MAX_EVENTS_PER_SUBMISSION)) {
    const isCommitted = await trySharedCommit(context, { channel, events });
    if (!isCommitted) {
      await commitSeparately(context, { channel, events });
    }
  }
}

/** Returns, for each submission, whether it was committed. */
async function commitSubmissions(context: ServerContext, submissions: readonly Submission[]): Promise<boolean[]> {
  const commitOnce = memoize((channel: ConnectedChannel) => tryCommitChannel(context, channel, submissions), {
    getCacheKey: (channel) => channel.id,
  });
  return Promise.all(submissions.map(({ channel }) => commitOnce(channel)));
}

async function tryCommitChannel(
  context: ServerContext,
  channel: ConnectedChannel,
  submissions: readonly Submission[],
): Promise<boolean> {
  const events = submissions.flatMap((submission) => (submission.channel.id === channel.id ? submission.events : []));
  try {
    await runIngestAttempt(context, channel, async (scope) => {
      await sql`set local lock_timeout = ${sql.lit(SHARED_LOCK_TIMEOUT_MS)}`.execute(scope.transaction);
      await applyEvents(scope, orderEvents(events));
    });
    return true;
  } catch (error) {
    context.logger.info({ error, eventCount: events.length }, 'Shared ingest transaction rolled back');
    return false;
  }
}

async function commitSeparately(context: ServerContext, { channel, events }: Submission): Promise<void> {
  for (const event of events) {
    await runIngestTransaction(context, channel, (scope) => applyEvents(scope, [event]));
  }
}
