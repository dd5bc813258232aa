import { detectTextDirection, type FlowStep } from '@inbox/domain';
import type { MessageRow } from '../../../database/tables/conversations';
import { saveFlowAnswer } from '../../contacts/flow-contact-changes';
import { findChoice } from '../text-matching';
import { trySendBotMessage } from './bot-messages';
import type { RunState, StepResult } from './run-state';

const MAX_INVALID_ANSWER_COUNT = 2;

/** A flow has no language setting, so the direction of the question selects the prompt. */
const retryPrompts = {
  ltr: 'Sorry, I didn’t understand that. Please try again.',
  rtl: 'عذرًا، لم أفهم الإجابة. يُرجى المحاولة مرة أخرى.',
};

type QuestionStep = Extract<FlowStep, { type: 'question' }>;

interface AskedQuestion {
  askedAt: Date;
  invalidAnswerCount: number;
  lastHandledSequence: number;
}

export async function askQuestion(state: RunState, step: QuestionStep, invalidAnswerCount = 0): Promise<StepResult> {
  const text = invalidAnswerCount === 0 ? step.text : retryPrompts[detectTextDirection(step.text) ?? 'ltr'];
  const labels = step.choices.map(({ label }) => label);
  const isSent = await trySendBotMessage(state, text, labels);
  return isSent
    ? { type: 'await_answer', askedAt: state.now, invalidAnswerCount }
    : { type: 'hand_off', outcome: 'failed' };
}

/** Takes the first valid answer among the customer messages that the run has not handled yet. */
export async function processAnswers(
  state: RunState,
  step: QuestionStep,
  question: AskedQuestion,
): Promise<StepResult> {
  const answers = await loadAnswers(state, question);
  for (const { body } of answers) {
    const result = body === null ? undefined : await acceptAnswer(state, step, body);
    if (result !== undefined) {
      return result;
    }
  }

  const invalidAnswerCount = question.invalidAnswerCount + answers.length;
  if (invalidAnswerCount >= MAX_INVALID_ANSWER_COUNT) {
    return { type: 'hand_off', outcome: 'not_understood' };
  }
  if (answers.length === 0) {
    return { type: 'await_answer', askedAt: question.askedAt, invalidAnswerCount };
  }
  return askQuestion(state, step, invalidAnswerCount);
}

async function loadAnswers(
  { transaction, conversation }: RunState,
  { askedAt, lastHandledSequence }: AskedQuestion,
): Promise<Pick<MessageRow, 'body'>[]> {
  const messages = await transaction
    .selectFrom('messages')
    .select(['kind', 'body', 'providerTimestamp', 'createdAt'])
    .where('conversationId', '=', conversation.id)
    .where('sequence', '>', lastHandledSequence)
    .where('direction', '=', 'in')
    .orderBy('sequence')
    .execute();
  // The photos of one album arrive as separate messages, so some follow the question that the first one triggered.
  return messages.filter(({ kind, providerTimestamp, createdAt }) => {
    return kind === 'text' || (providerTimestamp ?? createdAt) > askedAt;
  });
}

/** Returns undefined when `answer` matches no choice, or is invalid for the field that it is saved to. */
async function acceptAnswer(
  { transaction, conversation, now }: RunState,
  { choices, saveTo }: QuestionStep,
  answer: string,
): Promise<StepResult | undefined> {
  const choice = findChoice(choices, answer);
  if (choices.length > 0 && choice === undefined) {
    return undefined;
  }
  if (saveTo) {
    const { contactId } = conversation;
    const isValid = await saveFlowAnswer(transaction, {
      contactId,
      target: saveTo,
      answer: choice?.label ?? answer,
      now,
    });
    // A choice that does not fit the field is an error in the flow, which asking again cannot correct.
    if (!isValid && choice === undefined) {
      return undefined;
    }
  }
  return { type: 'continue', nextStepId: choice?.nextStepId };
}
