import { once } from 'es-toolkit/function';
import type { ProviderMessage } from '../../../channels/inbound-event';
import type { ConversationRow } from '../../../database/tables/conversations';
import { listKeywordFlows, triggerFlows, type KeywordFlow } from '../../flows/flow-triggers';
import { handOffToStaff } from '../../flows/stop-bot';
import { enqueueNotifications, type Notification } from '../../push/notify-members';
import type { CustomerRecord } from '../customers/customer-conversations';
import type { IngestScope } from '../ingest-transaction';

export interface CustomerMessage extends ProviderMessage {
  id: string;
  conversationId: string;
  /** The customer's rows as they were before their new messages were stored. */
  sender: CustomerRecord;
  isStandby: boolean;
}

/** Passes stored messages to the bot, and notifies staff of those that it does not handle. */
export async function routeMessages(
  scope: IngestScope,
  conversations: ConversationRow[],
  messages: CustomerMessage[],
): Promise<void> {
  const loadKeywordFlows = once(() => listKeywordFlows(scope.transaction, scope.channel.workspaceId));
  const unblockedMessages = messages.filter(({ sender }) => !sender.contact.blocked);

  const notifications: Notification[] = [];
  for (let conversation of conversations) {
    const conversationId = conversation.id;
    const ownMessages = unblockedMessages.filter((message) => message.conversationId === conversationId);
    for (const [index, message] of ownMessages.entries()) {
      const { lastMessage, status } = message.sender.conversation;
      const isNewOrReopened = index === 0 && (lastMessage === null || status !== 'open');
      const result = await passToBot(scope, conversation, message, { loadKeywordFlows, isNewOrReopened });
      conversation = result.conversation;
      if (!result.isHandled) {
        notifications.push({ type: 'new_message', conversationId, messageId: message.id });
      }
    }
  }
  await enqueueNotifications(scope.transaction, notifications);
}

/** `isHandled` is true when a flow has the conversation. Staff are then notified when it hands off. */
async function passToBot(
  { transaction, channel, now }: IngestScope,
  conversation: ConversationRow,
  { body, isStandby }: CustomerMessage,
  conditions: { loadKeywordFlows: () => Promise<KeywordFlow[]>; isNewOrReopened: boolean },
): Promise<{ conversation: ConversationRow; isHandled: boolean }> {
  if (isStandby || !channel.active) {
    const isHandled = conversation.runningFlowName !== null;
    return { conversation: await handOffToStaff(transaction, conversation, { outcome: 'failed', now }), isHandled };
  }

  const trigger = { body: body ?? null, defaultFlowId: channel.defaultFlowId, now, ...conditions };
  const updatedConversation = await triggerFlows(transaction, conversation, trigger);
  return { conversation: updatedConversation, isHandled: updatedConversation.runningFlowName !== null };
}
