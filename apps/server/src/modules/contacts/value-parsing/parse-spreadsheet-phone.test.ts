import { expect, it } from 'vitest';
import { parseSpreadsheetPhone } from './parse-spreadsheet-phone';

it.each([
  ['501234567', '+966501234567'],
  ['966501234567.0', '+966501234567'],
  ['966,501,234,567.00', '+966501234567'],
  ['9.66501234567E+11', '+966501234567'],
  ['="0501234567"', '+966501234567'],
  ["'0501234567", '+966501234567'],
  ['971501234567', '+971501234567'],
])('reads %s as %s', (text, value) => {
  expect(parseSpreadsheetPhone(text, 'SA')).toEqual({ isValid: true, value });
});

it.each([
  ['9.66501E+11', 'phone_digits_lost'],
  ['9,66501E+11', 'phone_digits_lost'],
  ['12345', 'invalid_phone'],
])('refuses %s as %s', (text, reason) => {
  expect(parseSpreadsheetPhone(text, 'SA')).toEqual({ isValid: false, reason });
});
