import {
  MAX_CUSTOM_TEXT_LENGTH,
  normalizeSearchText,
  type CustomField,
  type CustomValue,
  type ValueFormat,
} from '@inbox/domain';
import { parseDate } from './parse-date';
import { parseNumber } from './parse-number';
import type { ParseResult } from './parse-result';

const TRUE_WORDS = new Set(['true', 'yes', 'y', '1', 'نعم', 'صح']);
const FALSE_WORDS = new Set(['false', 'no', 'n', '0', 'لا', 'خطا']);

/** Converts text that a person typed, in a spreadsheet or in a chat, to the type of `field`. */
export function parseCustomValue(
  field: Pick<CustomField, 'type' | 'options'>,
  text: string,
  format: ValueFormat,
): ParseResult<CustomValue> {
  switch (field.type) {
    case 'text':
      return parseText(text, MAX_CUSTOM_TEXT_LENGTH);
    case 'number':
      return parseNumber(text, format.decimalSeparator);
    case 'date':
      return parseDate(text, format.dateOrder);
    case 'boolean':
      return parseBoolean(text);
    case 'select':
      return parseOption(text, field.options ?? []);
  }
}

export function parseText(text: string, maxLength: number): ParseResult<string> {
  return text.length <= maxLength ? { isValid: true, value: text } : { isValid: false, reason: 'too_long' };
}

export function parseBoolean(text: string): ParseResult<boolean> {
  const word = normalizeSearchText(text);
  if (!TRUE_WORDS.has(word) && !FALSE_WORDS.has(word)) {
    return { isValid: false, reason: 'invalid_boolean' };
  }
  return { isValid: true, value: TRUE_WORDS.has(word) };
}

function parseOption(text: string, options: string[]): ParseResult<string> {
  const value = options.includes(text)
    ? text
    : options.find((option) => normalizeSearchText(option) === normalizeSearchText(text));
  return value === undefined ? { isValid: false, reason: 'unknown_option' } : { isValid: true, value };
}
