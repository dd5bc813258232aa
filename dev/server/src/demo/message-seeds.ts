import type { ConversationStatus, FlowInput } from '@inbox/domain';
import type { MemberReference, MessageSeed } from '../seeding/seeds';

/** Multipliers for `minutesAgo`. */
export const HOURS = 60;
export const DAYS = 24 * HOURS;

export function createAssignment(actor: MemberReference, assignee = actor): MessageSeed {
  return { from: actor, event: { type: 'assignee_changed', assigneeId: assignee.userId } };
}

export function createStatusChange(
  actor: MemberReference,
  status: ConversationStatus,
  minutesAgo: number,
): MessageSeed {
  return { from: actor, event: { type: 'status_changed', status }, minutesAgo };
}

export function createPrivateNote(
  author: MemberReference,
  body: string,
  mentionedMembers: MemberReference[] = [],
): MessageSeed {
  return {
    from: author,
    body,
    content: { type: 'note', mentionedUserIds: mentionedMembers.map(({ userId }) => userId) },
  };
}

export function createBotQuestion(flow: FlowInput, stepId: string): MessageSeed {
  const step = flow.steps.find(({ id }) => id === stepId);
  if (step?.type !== 'question') {
    throw new Error(`Flow name=${flow.name} has no question with stepId=${stepId}`);
  }
  return { from: 'bot', body: step.text, content: { type: 'choices', labels: step.choices.map(({ label }) => label) } };
}
