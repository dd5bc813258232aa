import pMap from 'p-map';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { InboundEvent } from '../../channels/inbound-event';
import type { ServerContext } from '../../context';
import { enqueueTemplateSync } from '../templates/sync-templates';
import { enqueueTapAcknowledgement } from './button-taps';
import { applyIdentityChange } from './customers/customer-identity';
import { planEventStages } from './event-order';
import { runIngestTransaction, type IngestScope } from './ingest-transaction';
import { applyMessageUpdate } from './message-updates';
import { applyStatus, applyWatermark } from './receipts';
import { storeCustomerMessage, storeEcho } from './store-messages';
import { storeUnparsedItem } from './unparsed-items';

/** Half of the database pool, so that a large batch leaves connections for other requests. */
const MAX_CONCURRENT_TRANSACTIONS = 8;

/** Resolves when every event is committed. Each has its own transaction, and a repeated event has no effect. */
export async function ingestEvents(
  context: ServerContext,
  channel: ConnectedChannel,
  events: InboundEvent[],
): Promise<void> {
  async function ingestSequence(sequence: InboundEvent[]): Promise<void> {
    for (const event of sequence) {
      await runIngestTransaction(context, channel, (scope) => applyEvent(scope, event));
    }
  }

  for (const stage of planEventStages(events)) {
    await pMap(stage, ingestSequence, { concurrency: MAX_CONCURRENT_TRANSACTIONS });
  }
}

function applyEvent(scope: IngestScope, event: InboundEvent): Promise<unknown> {
  const { transaction, channel, now } = scope;
  switch (event.type) {
    case 'message':
      return storeCustomerMessage(scope, event);
    case 'echo':
      return storeEcho(scope, event);
    case 'edit':
    case 'unsend':
    case 'reaction':
      return applyMessageUpdate(transaction, { channelId: channel.id, event }, now);
    case 'status':
      return applyStatus(scope, event);
    case 'watermark':
      return applyWatermark(scope, event);
    case 'identity_change':
      return applyIdentityChange(transaction, channel.id, event, now);
    case 'templates_change':
      return enqueueTemplateSync(transaction, channel.id);
    case 'button_tap':
      return enqueueTapAcknowledgement(transaction, { channelId: channel.id, tapId: event.tapId });
    case 'unparsed':
      return storeUnparsedItem(scope, event.rawJson);
  }
}
