import { backOff } from 'exponential-backoff';
import type { SendResult } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { toConnectedChannel } from '../channels/connected-channels';
import { leaseNextMessage, type DeliveryLease } from './delivery-lease';
import { deliveryPayloadSchema } from './delivery-queue';
import { createOutboundMessage, UndeliverableMessageError } from './outbound-message';
import { recordSendResult } from './send-result';

/** The delays total 25 seconds, which is within the lease. */
const RESULT_RETRY_OPTIONS = { numOfAttempts: 9, startingDelay: 100 };

/** The lease commits before the provider call, so a crash during the call cannot cause a second call. */
export async function deliverNextMessage(context: ServerContext, payload: unknown): Promise<void> {
  const { conversationId } = deliveryPayloadSchema.parse(payload);
  const lease = await context.database
    .transaction()
    .execute((transaction) => leaseNextMessage(transaction, conversationId, context.clock.now()));
  if (lease === null) {
    return;
  }

  const result = await callProvider(context, lease);
  // A repeated job cannot obtain `result` again, so a database error would fail a delivered message as unconfirmed.
  await backOff(() => recordSendResult(context, lease, result), RESULT_RETRY_OPTIONS);
}

async function callProvider(context: ServerContext, lease: DeliveryLease): Promise<SendResult> {
  const adapter = context.channelAdapters[lease.target.channel.type];
  if (adapter === undefined) {
    return { outcome: 'rejected', errorCode: 'channel_inactive' };
  }

  const signal = AbortSignal.timeout(lease.sendTimeoutMs);
  let hasCallStarted = false;
  try {
    const channel = toConnectedChannel(context.configuration, lease.target.channel);
    const outboundMessage = await createOutboundMessage(context, lease);
    hasCallStarted = true;
    return await adapter.sendMessage(channel, outboundMessage, signal);
  } catch (error) {
    if (error instanceof UndeliverableMessageError) {
      return { outcome: 'rejected', errorCode: error.errorCode };
    }
    context.logger.error({ error, messageId: lease.message.id, hasCallStarted }, 'Sending a message failed');
    return { outcome: hasCallStarted ? 'unknown' : 'retryable' };
  }
}
