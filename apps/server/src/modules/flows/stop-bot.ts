import type { FlowRunState } from '@inbox/domain';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import { appendSystemMessage, type SystemMessage } from '../messages/append-message';
import { updateMessage } from '../messages/message-changes';
import { enqueueNotification } from '../push/notify-members';

export type HandoffOutcome = 'done' | 'failed' | 'not_understood';

/** Turns the bot off on behalf of staff, and cancels its run and unsent messages. Has no effect when it is off. */
export async function stopBot(
  transaction: Transaction,
  conversation: ConversationRow,
  systemMessage: SystemMessage,
): Promise<ConversationRow> {
  if (!conversation.botActive) {
    return conversation;
  }
  await endFlowRun(transaction, conversation, 'cancelled');
  const changes = { botActive: false, isBotStoppedByStaff: true, runningFlowName: null };
  return appendSystemMessage(transaction, conversation, systemMessage, changes);
}

/** Ends the running flow, turns the bot off and notifies staff. Has no effect when no flow is running. */
export async function handOffToStaff(
  transaction: Transaction,
  conversation: ConversationRow,
  { outcome, now }: { outcome: HandoffOutcome; now: Date },
): Promise<ConversationRow> {
  const flowName = conversation.runningFlowName;
  if (flowName === null) {
    return conversation;
  }
  await endFlowRun(transaction, conversation, outcome === 'done' ? 'done' : 'failed');
  await enqueueNotification(transaction, { type: 'bot_handoff', conversationId: conversation.id });
  return appendSystemMessage(
    transaction,
    conversation,
    { event: { type: 'flow_ended', flowName, outcome }, actorUserId: null, now },
    { botActive: false, runningFlowName: null },
  );
}

/** The last messages of a completed run are still sent. Those of any other run are cancelled. */
export async function endFlowRun(
  transaction: Transaction,
  conversation: ConversationRow,
  state: Exclude<FlowRunState, 'running'>,
): Promise<void> {
  await transaction
    .updateTable('flowRuns')
    .set({ state })
    .where('conversationId', '=', conversation.id)
    .where('state', '=', 'running')
    .execute();
  if (state !== 'done') {
    await cancelUnsentBotMessages(transaction, conversation);
  }
}

async function cancelUnsentBotMessages(transaction: Transaction, conversation: ConversationRow): Promise<void> {
  const unsentMessages = await transaction
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversation.id)
    .where('status', '=', 'pending')
    .where('senderType', '=', 'bot')
    .where('leaseExpiresAt', 'is', null)
    .execute();
  for (const message of unsentMessages) {
    await updateMessage(transaction, { conversation, message }, { status: 'failed', errorCode: 'cancelled' });
  }
}
