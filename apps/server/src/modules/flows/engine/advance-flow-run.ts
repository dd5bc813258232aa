import { getNextStepIndex } from '@inbox/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import type { Updateable } from 'kysely';
import type { ServerContext } from '../../../context';
import type { Tables, Transaction } from '../../../database/database';
import type { FlowRunRow } from '../../../database/tables/flows';
import { lockConversation } from '../../conversations/conversation-access';
import { getDeliveryTarget } from '../../delivery/delivery-target';
import { enqueueFlowRun, flowRunPayloadSchema } from '../flow-queue';
import { handOffToStaff } from '../stop-bot';
import { executeStep } from './execute-step';
import { processAnswers } from './questions';
import type { RunState, StepResult } from './run-state';

/** A running flow suppresses notifications, so staff are told about a customer who does not answer. */
const ANSWER_TIMEOUT_MINUTES = 60;

/** The effects of the steps and the run's new position commit together, so no step is repeated or skipped. */
export async function advanceFlowRun({ database, clock }: ServerContext, payload: unknown): Promise<void> {
  const { conversationId } = flowRunPayloadSchema.parse(payload);
  await database.transaction().execute(async (transaction) => {
    await lockConversationContact(transaction, conversationId);
    const conversation = await lockConversation(transaction, conversationId);
    const run = await transaction
      .selectFrom('flowRuns')
      .selectAll()
      .where('conversationId', '=', conversationId)
      .where('state', '=', 'running')
      .executeTakeFirst();
    if (conversation === undefined || run === undefined) {
      return;
    }

    const now = clock.now();
    if (run.askedAt === null && run.resumeAt > now) {
      // The database's clock schedules jobs, and it can be ahead of this replica's.
      await enqueueFlowRun(transaction, conversationId, run.resumeAt.getTime() - now.getTime());
      return;
    }
    const target = await getDeliveryTarget(transaction, conversation);
    await executeSteps({ transaction, target, now, conversation, startedBy: run.startedBy }, run);
  });
}

/** Steps can change the contact, and a contact is always locked before its conversation. */
async function lockConversationContact(transaction: Transaction, conversationId: string): Promise<void> {
  await transaction
    .selectFrom('contacts')
    .select('id')
    .where('id', '=', transaction.selectFrom('conversations').select('contactId').where('id', '=', conversationId))
    .forNoKeyUpdate()
    .execute();
}

async function executeSteps(state: RunState, run: FlowRunRow): Promise<void> {
  const { transaction, now } = state;
  const result = await executeCurrentStep(state, run);
  if (result.type === 'hand_off') {
    await handOffToStaff(transaction, state.conversation, { outcome: result.outcome, now });
    return;
  }

  if (result.type === 'await_answer') {
    const { askedAt, invalidAnswerCount } = result;
    const resumeAt = addMinutes(askedAt, ANSWER_TIMEOUT_MINUTES);
    if (resumeAt <= now) {
      await handOffToStaff(transaction, state.conversation, { outcome: 'done', now });
      return;
    }
    const lastHandledSequence = state.conversation.lastSequence;
    await saveRun(transaction, run, { askedAt, invalidAnswerCount, lastHandledSequence, resumeAt });
    return;
  }

  const nextStepId = result.nextStepId ?? run.steps[run.stepIndex]?.nextStepId;
  const nextRun = { ...run, askedAt: null, stepIndex: getNextStepIndex(run.steps, run.stepIndex, nextStepId) };
  if (result.delayMs === undefined) {
    await executeSteps(state, nextRun);
    return;
  }
  await saveRun(transaction, nextRun, { askedAt: null, resumeAt: addMilliseconds(now, result.delayMs) });
  await enqueueFlowRun(transaction, run.conversationId, result.delayMs);
}

async function executeCurrentStep(state: RunState, run: FlowRunRow): Promise<StepResult> {
  const step = run.steps[run.stepIndex];
  if (step === undefined) {
    return { type: 'hand_off', outcome: 'done' };
  }
  if (step.type === 'question' && run.askedAt !== null) {
    return processAnswers(state, step, { ...run, askedAt: run.askedAt });
  }
  return executeStep(state, step);
}

async function saveRun(
  transaction: Transaction,
  { id, stepIndex }: FlowRunRow,
  changes: Updateable<Tables['flowRuns']>,
): Promise<void> {
  await transaction
    .updateTable('flowRuns')
    .set({ ...changes, stepIndex })
    .where('id', '=', id)
    .execute();
}
