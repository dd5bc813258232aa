import { getNextStepIndex, type FlowStep } from '@inbox/domain';
import type { QuestionStep } from '../step-types';

interface Simulation {
  executedSteps: { step: FlowStep; answer?: string }[];
  /** Null when the flow has handed off. */
  openQuestion: QuestionStep | null;
}

/** Follows `steps` until a question has no valid answer. `answers` is keyed by step ID. */
export function simulateFlow(steps: FlowStep[], answers: Record<string, string>): Simulation {
  const executedSteps: Simulation['executedSteps'] = [];
  let nextStepIndex = 0;

  // One forward pass also ends on the backward jumps of a flow that is being edited.
  for (const [stepIndex, step] of steps.entries()) {
    if (stepIndex !== nextStepIndex) {
      continue;
    }
    if (step.type === 'handoff') {
      break;
    }
    const answer = answers[step.id];
    const choice = step.type === 'question' ? step.choices.find(({ label }) => label === answer) : undefined;
    if (step.type === 'question' && (step.choices.length > 0 ? choice : answer) === undefined) {
      return { executedSteps: [...executedSteps, { step }], openQuestion: step };
    }
    executedSteps.push({ step, answer });
    nextStepIndex = getNextStepIndex(steps, stepIndex, choice?.nextStepId ?? step.nextStepId);
  }
  return { executedSteps, openQuestion: null };
}
