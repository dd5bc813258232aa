import { expect, it } from 'vitest';
import { isValidCustomValue } from './custom-values';

it.each([
  ['text', 'Riyadh', true],
  ['text', 3, false],
  ['number', 3, true],
  ['number', '3', false],
  ['boolean', false, true],
  ['date', '1994-03-12', true],
  ['date', '1994-02-30', false],
  ['select', 'Gold', true],
  ['select', 'Bronze', false],
])('for a %s field and the value %j returns %s', (type, value, isValid) => {
  expect(isValidCustomValue({ type, options: ['Gold'] }, value)).toBe(isValid);
});
