import { describe, expect, it } from 'vitest';
import { validateFlowSteps } from './flow-validation';

const createMessage = (id, nextStepId) => ({ id, type: 'message', text: 'Hello', nextStepId });
const createQuestion = (id, choices) => ({ id, type: 'question', text: 'Which one?', choices });

describe('validateFlowSteps', () => {
  it('accepts forward jumps', () => {
    const steps = [createQuestion('a', [{ label: 'Skip', nextStepId: 'c' }]), createMessage('b'), createMessage('c')];

    expect(validateFlowSteps(steps)).toEqual([]);
  });

  it.each([
    ['a repeated step ID', [createMessage('a'), createMessage('a')], ['duplicate_step_id', 1, null]],
    ['a jump to a missing step', [createMessage('a', 'z')], ['unknown_next_step', 0, null]],
    ['a jump to the same step', [createMessage('a', 'a')], ['backward_jump', 0, null]],
    [
      'a choice that jumps to an earlier step',
      [createMessage('a'), createQuestion('b', [{ label: 'Again', nextStepId: 'a' }])],
      ['backward_jump', 1, 0],
    ],
    [
      'choices that differ only in spelling',
      [createQuestion('a', [{ label: 'إرجاع' }, { label: 'ارجاع' }])],
      ['duplicate_choice', 0, 1],
    ],
  ])('reports %s', (_title, steps, [code, stepIndex, choiceIndex]) => {
    expect(validateFlowSteps(steps)).toEqual([{ code, stepIndex, choiceIndex }]);
  });
});
