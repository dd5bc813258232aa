import type { FlowStep } from '../schemas/flows';
import { normalizeSearchText } from './search-normalization';

export interface FlowStepError {
  code: 'duplicate_step_id' | 'unknown_next_step' | 'backward_jump' | 'duplicate_choice';
  stepIndex: number;
  /** Null when the error concerns the step itself. */
  choiceIndex: number | null;
}

/** Jumps may only go forward, so a valid flow has no loop and every run ends. */
export function validateFlowSteps(steps: FlowStep[]): FlowStepError[] {
  const errors: FlowStepError[] = [];

  function validateJump(nextStepId: FlowStep['nextStepId'], stepIndex: number, choiceIndex: number | null): void {
    const nextStepIndex = getNextStepIndex(steps, stepIndex, nextStepId);
    if (nextStepIndex <= stepIndex) {
      errors.push({ code: nextStepIndex === -1 ? 'unknown_next_step' : 'backward_jump', stepIndex, choiceIndex });
    }
  }

  for (const [stepIndex, step] of steps.entries()) {
    if (steps.findIndex(({ id }) => id === step.id) !== stepIndex) {
      errors.push({ code: 'duplicate_step_id', stepIndex, choiceIndex: null });
    }
    validateJump(step.nextStepId, stepIndex, null);

    const choices = step.type === 'question' ? step.choices : [];
    const normalizedLabels = choices.map(({ label }) => normalizeSearchText(label));
    for (const [choiceIndex, choice] of choices.entries()) {
      if (normalizedLabels.indexOf(normalizeSearchText(choice.label)) !== choiceIndex) {
        errors.push({ code: 'duplicate_choice', stepIndex, choiceIndex });
      }
      validateJump(choice.nextStepId, stepIndex, choiceIndex);
    }
  }
  return errors;
}

/** Returns `steps.length` after the last step, and -1 for an unknown `nextStepId`. */
export function getNextStepIndex(steps: FlowStep[], stepIndex: number, nextStepId: FlowStep['nextStepId']): number {
  return nextStepId ? steps.findIndex(({ id }) => id === nextStepId) : stepIndex + 1;
}
