import type { FlowStep } from '@inbox/domain';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { addContactTag } from '../../contacts/flow-contact-changes';
import { changeAssignee, tryLockMembership } from '../../conversations/actions/assignment';
import { changeStatus } from '../../conversations/actions/status';
import { enqueueNotification } from '../../push/notify-members';
import { trySendBotMessage } from './bot-messages';
import { askQuestion } from './questions';
import type { RunState, StepResult } from './run-state';

export async function executeStep(state: RunState, step: FlowStep): Promise<StepResult> {
  const { transaction, conversation, now } = state;
  switch (step.type) {
    case 'message':
      return (await trySendBotMessage(state, step.text))
        ? { type: 'continue' }
        : { type: 'hand_off', outcome: 'failed' };
    case 'question':
      return askQuestion(state, step);
    case 'add_tag':
      await addContactTag(transaction, { contactId: conversation.contactId, tagId: step.tagId, now });
      return { type: 'continue' };
    case 'assign':
      return assignMember(state, step.assigneeId);
    case 'set_status':
      state.conversation = await changeStatus(transaction, conversation, step.status, { actorUserId: null, now });
      return { type: 'continue' };
    case 'wait':
      return { type: 'continue', delayMs: secondsToMilliseconds(step.durationSec) };
    case 'handoff':
      return { type: 'hand_off', outcome: 'done' };
  }
}

/** A flow takes a conversation from its assignee only when that member started the run. */
async function assignMember(state: RunState, assigneeId: string): Promise<StepResult> {
  const { transaction, conversation, now } = state;
  const isReassignable = conversation.assigneeId === null || conversation.assigneeId === state.startedBy;
  if (!isReassignable || conversation.assigneeId === assigneeId) {
    return { type: 'continue' };
  }
  if (!(await tryLockMembership(transaction, { workspaceId: conversation.workspaceId, userId: assigneeId }))) {
    return { type: 'hand_off', outcome: 'failed' };
  }

  state.conversation = await changeAssignee(transaction, conversation, assigneeId, { actorUserId: null, now });
  await enqueueNotification(transaction, {
    type: 'assigned',
    conversationId: conversation.id,
    recipientUserIds: [assigneeId],
  });
  return { type: 'continue' };
}
