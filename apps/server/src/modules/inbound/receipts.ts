import type { StatusEvent, WatermarkEvent } from '../../channels/inbound-event';
import { recordChannelHealth } from '../channels/channel-health';
import { applyDeliveryStatuses, applyDeliveryWatermark } from '../delivery/delivery-receipts';
import { lockCustomer } from './customers/customer-conversations';
import type { IngestScope } from './ingest-transaction';
import { findProviderMessage } from './messages/provider-messages';

export async function applyStatuses({ transaction, channel, now }: IngestScope, events: StatusEvent[]): Promise<void> {
  const reports = events.map(({ type, ...report }) => ({ channelId: channel.id, ...report }));
  await applyDeliveryStatuses(transaction, reports, now);
  for (const { errorCode } of events) {
    if (errorCode !== null) {
      await recordChannelHealth(transaction, channel.id, errorCode, now);
    }
  }
}

export async function applyWatermark(scope: IngestScope, { customer, status, upTo }: WatermarkEvent): Promise<void> {
  const { transaction, channel } = scope;
  const conversation = (await lockCustomer(transaction, channel.id, customer))?.conversation;
  if (conversation === undefined) {
    return;
  }
  if ('timestamp' in upTo) {
    await applyDeliveryWatermark(transaction, conversation, { status, until: { sentAt: upTo.timestamp } });
    return;
  }

  const message = await findProviderMessage(transaction, conversation, upTo.providerMessageId);
  if (message === undefined) {
    // The receipt precedes the send response. A status waits for the message's provider ID to be stored.
    await applyStatuses(scope, [{ type: 'status', ...upTo, status, callbackData: null, errorCode: null }]);
  } else {
    await applyDeliveryWatermark(transaction, conversation, { status, until: { sequence: message.sequence } });
  }
}
