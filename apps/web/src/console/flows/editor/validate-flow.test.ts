import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { validateFlow } from './validate-flow';

const references = { tags: [], members: [], customFields: [] };
const greeting = { id: 'greeting', type: 'message', text: 'Hello' };

function getInvalidPaths(secondStep) {
  const steps = [greeting, { id: 'second', ...secondStep }];
  return Object.keys(validateFlow({ name: 'Welcome', keywords: [], steps }, references));
}

it('accepts a valid flow', () => {
  expect(getInvalidPaths({ type: 'handoff' })).toEqual([]);
});

it.each([
  ['an empty message', { type: 'message', text: ' ' }, 'steps.1.text'],
  ['a backward jump', { type: 'message', text: 'Again', nextStepId: 'greeting' }, 'steps.1.nextStepId'],
  ['a deleted tag', { type: 'add_tag', tagId: randomUUID() }, 'steps.1.tagId'],
  [
    'a repeated choice',
    { type: 'question', text: 'Which?', choices: [{ label: 'Yes' }, { label: 'yes' }] },
    'steps.1.choices.1.label',
  ],
])('reports %s at its field', (_description, step, expectedPath) => {
  expect(getInvalidPaths(step)).toEqual([expectedPath]);
});
