import { canChangeAssignee, type Conversation, type UpdateConversationRequest } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { ConflictError } from '../../../http/api-errors';
import { stopBot } from '../../flows/stop-bot';
import { appendSystemMessage } from '../../messages/append-message';
import { appendNote } from '../../messages/sending/notes';
import { enqueueNotification } from '../../push/notify-members';
import { lockAuthorizedConversation, type WorkspaceViewer } from '../conversation-access';
import { updateConversation, type ChangeSource } from '../conversation-changes';
import { getChangedConversation } from '../conversation-details';
import { changeAssignee } from './assignment';
import { changeSnooze } from './snooze';
import { changeStatus } from './status';

/** A field that already has the requested value changes nothing, so the request is safe to repeat. */
export async function patchConversation(
  { database, clock }: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
  { status, assigneeId, botActive, tracked, snoozedUntil, handoverNote }: UpdateConversationRequest,
): Promise<Conversation> {
  return database.transaction().execute(async (transaction) => {
    let conversation = await lockAuthorizedConversation(transaction, viewer, conversationId);
    const source = { actorUserId: viewer.userId, now: clock.now() };

    const isReassigned = assigneeId !== undefined && assigneeId !== conversation.assigneeId;
    if (isReassigned) {
      assertAssigneeChangeable(viewer, conversation);
      conversation = await changeAssignee(transaction, conversation, assigneeId, source);
    }
    if (status !== undefined) {
      conversation = await changeStatus(transaction, conversation, status, source);
    }
    if (snoozedUntil !== undefined) {
      const snoozeEnd = snoozedUntil === null ? null : new Date(snoozedUntil);
      conversation = await changeSnooze(transaction, conversation, snoozeEnd, source);
    }
    if (botActive !== undefined && botActive !== conversation.botActive) {
      conversation = await switchBot(transaction, conversation, botActive, source);
    }
    if (tracked !== undefined && tracked !== conversation.tracked) {
      conversation = await updateConversation(transaction, conversation, { tracked });
    }

    let messageId: string | undefined;
    if (handoverNote !== undefined) {
      const note = { senderUserId: viewer.userId, body: handoverNote, createdAt: source.now };
      messageId = await appendNote(transaction, conversation, note);
    }
    if (isReassigned && assigneeId !== null) {
      await enqueueNotification(transaction, {
        type: 'assigned',
        conversationId,
        messageId,
        actorUserId: viewer.userId,
        recipientUserIds: [assigneeId],
      });
    }
    return getChangedConversation(transaction, viewer, conversationId);
  });
}

function assertAssigneeChangeable(viewer: WorkspaceViewer, conversation: ConversationRow): void {
  const { id, assigneeId } = conversation;
  if (assigneeId !== null && !canChangeAssignee(viewer, conversation)) {
    throw new ConflictError('assignment_conflict', `conversationId=${id} has assigneeId=${assigneeId}`, { assigneeId });
  }
}

async function switchBot(
  transaction: Transaction,
  conversation: ConversationRow,
  botActive: boolean,
  source: ChangeSource,
): Promise<ConversationRow> {
  const systemMessage = { ...source, event: { type: 'bot_changed', botActive } } as const;
  if (!botActive) {
    return stopBot(transaction, conversation, systemMessage);
  }
  return appendSystemMessage(transaction, conversation, systemMessage, { botActive, isBotStoppedByStaff: false });
}
