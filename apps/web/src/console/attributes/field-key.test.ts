import { expect, it } from 'vitest';
import { suggestFieldKey } from './field-key';

it.each([
  ['Last order #', [], 'last_order'],
  ['المدينة', [], 'field'],
  ['المدينة', ['field', 'field_2'], 'field_3'],
])('suggests a key for "%s" when %j are used', (label, usedKeys, expectedKey) => {
  expect(suggestFieldKey(label, usedKeys)).toBe(expectedKey);
});
