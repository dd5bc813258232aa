import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import type { DeliveryTarget } from '../../delivery/delivery-target';
import type { HandoffOutcome } from '../stop-bot';

/** What the steps of one transaction share. A step that changes the conversation replaces `conversation`. */
export interface RunState {
  readonly transaction: Transaction;
  readonly target: DeliveryTarget;
  /** The member who started the run, or null when a customer message triggered it. */
  readonly startedBy: string | null;
  readonly now: Date;
  conversation: ConversationRow;
}

export type StepResult =
  | { type: 'continue'; nextStepId?: string | null; delayMs?: number }
  | { type: 'await_answer'; askedAt: Date; invalidAnswerCount: number }
  | { type: 'hand_off'; outcome: HandoffOutcome };
