import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { SendResult } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { MessageRow } from '../../database/tables/conversations';
import { recordChannelHealth } from '../channels/channel-health';
import { storeNewIdentifiers } from '../inbound/customers/customer-identity';
import { lockMessage, type LockedMessage } from '../messages/message-changes';
import { CONFIRMATION_TIMEOUT_MS, type DeliveryLease } from './delivery-lease';
import { enqueueDelivery } from './delivery-queue';
import { advanceMessageStatus, failMessage } from './status-transitions';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000, 32_000, 64_000];

export async function recordSendResult(
  { database, clock }: ServerContext,
  { message: { id: messageId, channelId, deliveryAttempt }, target }: DeliveryLease,
  result: SendResult,
): Promise<void> {
  const now = clock.now();
  const conversation = await database.transaction().execute(async (transaction) => {
    const locked = await lockMessage(transaction, messageId);
    // A failure status and a resend can both happen while the provider call is in progress.
    if (locked?.message.deliveryAttempt === deliveryAttempt) {
      await applySendResult(transaction, locked, result, now);
    }
    return locked?.conversation;
  });

  if (result.outcome === 'rejected') {
    await recordChannelHealth(database, channelId, result.errorCode, now);
  }
  if (result.outcome === 'accepted' && target.channel.errorCode !== null) {
    await recordChannelHealth(database, channelId, null, now);
  }
  if (result.outcome === 'accepted' && result.recipient !== undefined && conversation !== undefined) {
    await storeNewIdentifiers(database, { id: conversation.contactChannelId, ...target.recipient }, result.recipient);
  }
}

async function applySendResult(
  transaction: Transaction,
  locked: LockedMessage,
  result: SendResult,
  now: Date,
): Promise<void> {
  switch (result.outcome) {
    case 'accepted':
      return advanceMessageStatus(transaction, locked, { status: 'sent', providerMessageId: result.providerMessageId });
    case 'rejected':
      return failMessage(transaction, locked, { errorCode: result.errorCode, now });
    case 'retryable':
      return scheduleRetry(transaction, locked, result.minRetryDelayMs ?? 0, now);
    case 'unknown':
      return scheduleConfirmationTimeout(transaction, locked.message, now);
  }
}

async function scheduleRetry(
  transaction: Transaction,
  locked: LockedMessage,
  minRetryDelayMs: number,
  now: Date,
): Promise<void> {
  const { id, conversationId, status, retryCount, deliveryAttempt } = locked.message;
  if (status !== 'pending') {
    return;
  }
  const backoffDelayMs = RETRY_DELAYS_MS[retryCount];
  if (backoffDelayMs === undefined) {
    await failMessage(transaction, locked, { errorCode: 'provider_unavailable', now });
    return;
  }

  const retryDelayMs = Math.max(backoffDelayMs, minRetryDelayMs);
  await transaction
    .updateTable('messages')
    .set({
      retryCount: retryCount + 1,
      deliveryAttempt: deliveryAttempt + 1,
      nextAttemptAt: addMilliseconds(now, retryDelayMs),
      leaseExpiresAt: null,
    })
    .where('id', '=', id)
    .execute();
  await enqueueDelivery(transaction, conversationId, retryDelayMs);
}

/** The lease stays, so later messages wait until a status webhook arrives or the lease expires. */
async function scheduleConfirmationTimeout(transaction: Transaction, message: MessageRow, now: Date): Promise<void> {
  await transaction
    .updateTable('messages')
    .set({ leaseExpiresAt: addMilliseconds(now, CONFIRMATION_TIMEOUT_MS) })
    .where('id', '=', message.id)
    .where('status', '=', 'pending')
    .execute();
  await enqueueDelivery(transaction, message.conversationId, CONFIRMATION_TIMEOUT_MS);
}
