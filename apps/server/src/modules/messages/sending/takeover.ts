import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { changeAssignee } from '../../conversations/actions/assignment';
import type { ConversationChanges } from '../../conversations/conversation-changes';
import { stopBot } from '../../flows/stop-bot';

/** Applied when a staff reply is queued. `failMessage` reverses both when the reply fails. */
export const staffReplyChanges: ConversationChanges = { needsReplySince: null, hasFailedMessage: false };

/** A manual send turns the bot off, and assigns an unassigned conversation to the sender. */
export async function takeOverConversation(
  transaction: Transaction,
  conversation: ConversationRow,
  senderUserId: string,
  now: Date,
): Promise<ConversationRow> {
  const source = { actorUserId: senderUserId, now };
  const updatedConversation = await stopBot(transaction, conversation, { ...source, event: { type: 'bot_takeover' } });
  if (updatedConversation.assigneeId !== null) {
    return updatedConversation;
  }
  return changeAssignee(transaction, updatedConversation, senderUserId, source);
}
