import type { InboundEvent } from '../../channels/inbound-event';
import { enqueueTemplateSync } from '../templates/sync-templates';
import { enqueueTapAcknowledgement } from './button-taps';
import { applyIdentityChange } from './customers/customer-identity';
import { groupIntoSteps, type IngestStep } from './event-order';
import type { IngestScope } from './ingest-transaction';
import { applyMessageUpdate } from './messages/message-updates';
import { storeEcho } from './messages/store-echo';
import { storeCustomerMessages } from './messages/store-messages';
import { applyStatuses, applyWatermark } from './receipts';
import { storeUnparsedItem } from './unparsed-items';

/** Applies `events` in order. A repeated event has no effect. */
export async function applyEvents(scope: IngestScope, events: InboundEvent[]): Promise<void> {
  for (const step of groupIntoSteps(events)) {
    await applyStep(scope, step);
  }
}

function applyStep(scope: IngestScope, step: IngestStep): Promise<unknown> {
  const { transaction, channel, now } = scope;
  switch (step.type) {
    case 'messages':
      return storeCustomerMessages(scope, step.events);
    case 'echo':
      return storeEcho(scope, step);
    case 'edit':
    case 'unsend':
    case 'reaction':
      return applyMessageUpdate(transaction, { channelId: channel.id, event: step }, now);
    case 'statuses':
      return applyStatuses(scope, step.events);
    case 'watermark':
      return applyWatermark(scope, step);
    case 'identity_change':
      return applyIdentityChange(transaction, channel.id, step, now);
    case 'templates_change':
      return enqueueTemplateSync(transaction, channel.id);
    case 'button_tap':
      return enqueueTapAcknowledgement(transaction, { channelId: channel.id, tapId: step.tapId });
    case 'unparsed':
      return storeUnparsedItem(scope, step.rawJson);
  }
}
