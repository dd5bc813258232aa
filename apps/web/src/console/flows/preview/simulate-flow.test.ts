import { expect, it } from 'vitest';
import { simulateFlow } from './simulate-flow';

const choices = [{ label: 'Delivery' }, { label: 'Returns', nextStepId: 'returns' }];
const steps = [
  { id: 'topic', type: 'question', text: 'Topic?', choices },
  { id: 'delivery', type: 'message', text: 'Three days' },
  { id: 'handoff', type: 'handoff' },
  { id: 'returns', type: 'message', text: 'Two weeks' },
];

function getExecutedIds(flowSteps, answers) {
  return simulateFlow(flowSteps, answers).executedSteps.map(({ step }) => step.id);
}

it.each([{}, { topic: 'Removed choice' }])('stops at the question with the answers %j', (answers) => {
  expect(simulateFlow(steps, answers).openQuestion).toBe(steps[0]);
});

it.each([
  ['Delivery', ['topic', 'delivery']],
  ['Returns', ['topic', 'returns']],
])('follows the branch of the choice %s', (topic, expectedIds) => {
  expect(getExecutedIds(steps, { topic })).toEqual(expectedIds);
});

it('ends at a backward jump', () => {
  expect(getExecutedIds([{ id: 'loop', type: 'message', text: 'Hi', nextStepId: 'loop' }], {})).toEqual(['loop']);
});
