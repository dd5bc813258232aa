import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { MessageRow } from '../../database/tables/conversations';
import { lockConversation } from '../conversations/conversation-access';
import { enqueueDelivery, findOldestPendingMessage } from './delivery-queue';
import { findSendRestriction, getDeliveryTarget, type DeliveryTarget } from './delivery-target';
import { failMessage } from './status-transitions';

const TEXT_SEND_TIMEOUT_MS = 30_000;
const ATTACHMENT_SEND_TIMEOUT_MS = 240_000;
/** How long a status webhook has to confirm a provider call whose outcome is unknown. */
export const CONFIRMATION_TIMEOUT_MS = 60_000;

/** The exclusive right to make one provider call for `message`. */
export interface DeliveryLease {
  message: MessageRow;
  target: DeliveryTarget;
  sendTimeoutMs: number;
}

/**
 * Leases only the oldest pending message, so that order survives retries. Returns null when nothing can be sent now.
 * An expired lease fails its message, because the provider may have received it.
 */
export async function leaseNextMessage(
  transaction: Transaction,
  conversationId: string,
  now: Date,
): Promise<DeliveryLease | null> {
  const conversation = await lockConversation(transaction, conversationId);
  const message = await findOldestPendingMessage(transaction, conversationId);
  if (conversation === undefined || message === undefined) {
    return null;
  }

  if (message.leaseExpiresAt !== null) {
    if (message.leaseExpiresAt <= now) {
      await failMessage(transaction, { conversation, message }, { errorCode: 'delivery_unconfirmed', now });
    }
    return null;
  }
  if (message.senderType === 'bot' && conversation.isBotStoppedByStaff) {
    await failMessage(transaction, { conversation, message }, { errorCode: 'cancelled', now });
    return null;
  }
  if (message.nextAttemptAt !== null && message.nextAttemptAt > now) {
    await enqueueDelivery(transaction, conversationId, message.nextAttemptAt.getTime() - now.getTime());
    return null;
  }

  const target = await getDeliveryTarget(transaction, conversation);
  const restriction = findSendRestriction(target, message, now);
  if (restriction !== null) {
    await failMessage(transaction, { conversation, message }, { errorCode: restriction, now });
    return null;
  }

  const sendTimeoutMs = message.kind === 'text' ? TEXT_SEND_TIMEOUT_MS : ATTACHMENT_SEND_TIMEOUT_MS;
  await transaction
    .updateTable('messages')
    .set({ attemptedAt: now, leaseExpiresAt: addMilliseconds(now, sendTimeoutMs + CONFIRMATION_TIMEOUT_MS) })
    .where('id', '=', message.id)
    .execute();
  return { message, target, sendTimeoutMs };
}

/** Covers expired leases, and messages whose job was locked by a worker that crashed. */
export async function recoverStalledDeliveries({ database }: ServerContext): Promise<void> {
  const pendingRows = await database
    .selectFrom('messages')
    .select('conversationId')
    .distinct()
    .where('status', '=', 'pending')
    .execute();
  for (const { conversationId } of pendingRows) {
    await enqueueDelivery(database, conversationId);
  }
}
