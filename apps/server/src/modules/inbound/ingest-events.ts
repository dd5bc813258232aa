import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import { batchCalls } from '../../batch-calls';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { InboundEvent } from '../../channels/inbound-event';
import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../database/database';
import { applyEvents } from './apply-events';
import { orderEvents } from './event-order';
import { runIngestTransaction } from './ingest-transaction';

/** Bounds the time for which a transaction keeps conversations locked, and blocks the event loop. */
const MAX_EVENTS_PER_TRANSACTION = 100;
/** Below PostgreSQL's `deadlock_timeout`, so that in a deadlock the shared transaction is the one to roll back. */
const SHARED_LOCK_TIMEOUT_MS = 250;

/** Events of one webhook. */
interface Submission {
  channel: ConnectedChannel;
  events: InboundEvent[];
}

const trySharedCommit = batchCalls(commitTogether, ({ channel }) => channel.id);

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
  for (const events of chunk(orderEvents(webhookEvents), MAX_EVENTS_PER_TRANSACTION)) {
    const isCommitted = await trySharedCommit(context, { channel, events });
    if (!isCommitted) {
      await commitSeparately(context, { channel, events });
    }
  }
}

/** `submissions` are of one channel. Returns, for each, whether its events are certain to be committed. */
async function commitTogether(context: ServerContext, submissions: readonly Submission[]): Promise<boolean[]> {
  const { channel, events } = submissions.reduce(mergeSubmissions);
  try {
    for (const transactionEvents of chunk(orderEvents(events), MAX_EVENTS_PER_TRANSACTION)) {
      await runIngestTransaction(context, channel, async (scope) => {
        if (events.length > 1) {
          await sql`set local lock_timeout = ${sql.lit(SHARED_LOCK_TIMEOUT_MS)}`.execute(scope.transaction);
        }
        await applyEvents(scope, transactionEvents);
      });
    }
    return submissions.map(() => true);
  } catch (error) {
    context.logger.info({ error, eventCount: events.length }, 'Shared ingest transaction rolled back');
    return submissions.map(() => false);
  }
}

function mergeSubmissions(earlier: Submission, later: Submission): Submission {
  return { channel: later.channel, events: [...earlier.events, ...later.events] };
}

async function commitSeparately(context: ServerContext, { channel, events }: Submission): Promise<void> {
  for (const event of events) {
    try {
      await runIngestTransaction(context, channel, (scope) => applyEvents(scope, [event]));
    } catch (error) {
      // A status can report a provider ID that another message already has. Repeating the webhook cannot resolve that.
      if (!isUniqueViolation(error, 'messages_provider_message_id_key')) {
        throw error;
      }
    }
  }
}
