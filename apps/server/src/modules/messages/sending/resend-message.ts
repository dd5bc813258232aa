import type { Message } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import { ConflictError } from '../../../http/api-errors';
import type { WorkspaceViewer } from '../../conversations/conversation-access';
import { enqueueDelivery } from '../../delivery/delivery-queue';
import { assertSendable, getDeliveryTarget } from '../../delivery/delivery-target';
import { getMessage } from '../load-messages';
import { lockAuthorizedMessage } from '../message-access';
import { updateMessage, type MessageChanges } from '../message-changes';
import { staffReplyChanges, takeOverConversation } from './takeover';

export async function resendMessage(
  context: ServerContext,
  viewer: WorkspaceViewer,
  messageId: string,
): Promise<Message> {
  return context.database.transaction().execute(async (transaction) => {
    const { conversation, message } = await lockAuthorizedMessage(transaction, viewer, messageId);
    const { status, senderType } = message;
    if (status !== 'failed') {
      throw new ConflictError('message_not_failed', `Cannot resend messageId=${messageId}: status=${status}`);
    }
    if (senderType !== 'user') {
      throw new ConflictError('kind_not_supported', `Cannot resend messageId=${messageId}: senderType=${senderType}`);
    }
    const now = context.clock.now();
    assertSendable(await getDeliveryTarget(transaction, conversation), message, now);

    const changes: MessageChanges = {
      status: 'pending',
      errorCode: null,
      providerMessageId: null,
      deliveryAttempt: message.deliveryAttempt + 1,
      retryCount: 0,
      nextAttemptAt: null,
    };
    const takenConversation = await takeOverConversation(transaction, conversation, viewer.userId, now);
    await updateMessage(transaction, { conversation: takenConversation, message }, changes, staffReplyChanges);
    await enqueueDelivery(transaction, conversation.id);
    return getMessage({ ...context, database: transaction }, messageId);
  });
}
