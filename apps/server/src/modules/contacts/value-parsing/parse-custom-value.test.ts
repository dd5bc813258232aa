import { expect, it } from 'vitest';
import { parseCustomValue } from './parse-custom-value';

const options = ['Gold', 'ذهبية'];
const unknownFormat = { dateOrder: null, decimalSeparator: null };

it.each([
  ['number', '14', 14],
  ['number', '1,234.5', 1234.5],
  ['number', '1.234,5', 1234.5],
  ['number', '0.125', 0.125],
  ['number', '١٢٫٥', 12.5],
  ['number', '$ 1 200', 1200],
  ['date', '1994-03-12', '1994-03-12'],
  ['date', '1994-03-12 00:00:00', '1994-03-12'],
  ['date', '25/03/1994', '1994-03-25'],
  ['date', '3/25/1994', '1994-03-25'],
  ['date', '12-Mar-1994', '1994-03-12'],
  ['date', 'March 12, 1994', '1994-03-12'],
  ['date', '١٢ مارس ١٩٩٤', '1994-03-12'],
  ['boolean', 'TRUE', true],
  ['boolean', 'لا', false],
  ['select', 'gold', 'Gold'],
  ['select', 'ذهبيه', 'ذهبية'],
])('reads the %s "%s" as %j', (type, text, value) => {
  expect(parseCustomValue({ type, options }, text, unknownFormat)).toEqual({ isValid: true, value });
});

it.each([
  ['number', '1.234', 'ambiguous_number'],
  ['number', 'many', 'invalid_number'],
  ['date', '01/02/1994', 'ambiguous_date'],
  ['date', '25/03/94', 'invalid_date'],
  ['date', '1994-02-30', 'invalid_date'],
  ['boolean', 'maybe', 'invalid_boolean'],
  ['select', 'Bronze', 'unknown_option'],
])('refuses the %s "%s" as %s', (type, text, reason) => {
  expect(parseCustomValue({ type, options }, text, unknownFormat)).toEqual({ isValid: false, reason });
});

it.each([
  ['number', '1.234', 1234],
  ['date', '01/02/1994', '1994-02-01'],
])('reads the ambiguous %s "%s" by the given format', (type, text, value) => {
  const format = { dateOrder: 'day_first', decimalSeparator: ',' };

  expect(parseCustomValue({ type, options }, text, format)).toEqual({ isValid: true, value });
});
