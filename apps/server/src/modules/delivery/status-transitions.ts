import type { DeliveryErrorCode, MessageStatus } from '@inbox/domain';
import type { Transaction } from '../../database/database';
import type { MessageRow } from '../../database/tables/conversations';
import { updateConversation } from '../conversations/conversation-changes';
import { findNeedsReplySince } from '../conversations/needs-reply';
import { handOffToStaff } from '../flows/stop-bot';
import { updateMessage, type LockedMessage } from '../messages/message-changes';
import { enqueueNotification } from '../push/notify-members';
import { resumeDelivery } from './delivery-queue';

export type SuccessStatus = 'sent' | 'delivered' | 'read';

/** Statuses arrive in any order. `delivered` and `read` prove receipt, so they also replace `failed`. */
const replaceableStatuses: Record<SuccessStatus | 'failed', MessageStatus[]> = {
  sent: ['pending'],
  failed: ['pending', 'sent'],
  delivered: ['pending', 'sent', 'failed'],
  read: ['pending', 'sent', 'failed', 'delivered'],
};

/** Has no effect on the status when the message already has a later one. */
export async function advanceMessageStatus(
  transaction: Transaction,
  locked: LockedMessage,
  { status, providerMessageId }: { status: SuccessStatus; providerMessageId: string },
): Promise<void> {
  const { message } = locked;
  if (!canChangeStatus(message, status)) {
    return;
  }

  const changes = { status, providerMessageId, errorCode: null, leaseExpiresAt: null };
  const { conversation } = await updateMessage(transaction, locked, changes);
  if (message.status === 'pending') {
    await resumeDelivery(transaction, conversation.id);
  }
  if (message.status === 'failed' && message.senderType === 'user') {
    const needsReplySince = await findNeedsReplySince(transaction, conversation);
    const hasFailedMessage = conversation.hasFailedMessage && (await hasLaterFailure(transaction, message));
    await updateConversation(transaction, conversation, { hasFailedMessage, needsReplySince });
  }
}

/** Has no effect when the message is known to have reached the customer, or has already failed. */
export async function failMessage(
  transaction: Transaction,
  locked: LockedMessage,
  { errorCode, now }: { errorCode: DeliveryErrorCode; now: Date },
): Promise<void> {
  const { message } = locked;
  if (!canChangeStatus(message, 'failed')) {
    return;
  }

  const { conversation } = await updateMessage(transaction, locked, {
    status: 'failed',
    errorCode,
    leaseExpiresAt: null,
  });
  if (message.status === 'failed') {
    // Only the reason has changed. The failure was reported when the message became unconfirmed.
    return;
  }

  if (message.senderUserId === null) {
    await handOffToStaff(transaction, conversation, { outcome: 'failed', now });
  } else {
    const needsReplySince = await findNeedsReplySince(transaction, conversation);
    await updateConversation(transaction, conversation, { hasFailedMessage: true, needsReplySince });
    await enqueueNotification(transaction, {
      type: 'send_failed',
      conversationId: conversation.id,
      messageId: message.id,
      recipientUserIds: [message.senderUserId],
    });
  }
  await resumeDelivery(transaction, conversation.id);
}

export function canChangeStatus(message: MessageRow, status: SuccessStatus | 'failed'): boolean {
  return message.errorCode === 'delivery_unconfirmed' || replaceableStatuses[status].includes(message.status);
}

async function hasLaterFailure(transaction: Transaction, { conversationId, sequence }: MessageRow): Promise<boolean> {
  const failedMessage = await transaction
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', conversationId)
    .where('sequence', '>', sequence)
    .where('senderType', '=', 'user')
    .where('status', '=', 'failed')
    .limit(1)
    .executeTakeFirst();
  return failedMessage !== undefined;
}
