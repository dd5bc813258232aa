import { expect, it } from 'vitest';
import { hasIdentifyingColumn, updateColumn } from './column-targets';

it('clears the same target in another column', () => {
  const columns = [{ target: 'phone' }, { target: null }];

  expect(updateColumn(columns, 1, { target: 'phone' })).toEqual([{ target: null }, { target: 'phone' }]);
});

it('keeps every target when a format changes', () => {
  const columns = [{ target: 'name' }, { target: 'phone' }];

  expect(updateColumn(columns, 1, { dateOrder: 'day_first' })).toMatchObject(columns);
});

it.each([
  ['phone', true],
  ['tags', false],
  [null, false],
])('reports whether the target %s identifies a contact', (target, expected) => {
  expect(hasIdentifyingColumn([{ target }])).toBe(expected);
});
