import { convertToWesternDigits, type ValueFormat } from '@inbox/domain';
import type { ParseResult } from './parse-result';

type DecimalSeparator = NonNullable<ValueFormat['decimalSeparator']>;

const numberPatterns: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|(?=\.))(\.\d+)?(e[+-]?\d{1,2})?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d{1,2})?$/i,
};

/** `decimalSeparator` decides only where both readings are possible, as in `1,234`. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator | null): ParseResult<number> {
  const readings = { '.': readNumber(text, '.'), ',': readNumber(text, ',') };
  const isAmbiguous = readings['.'] !== null && readings[','] !== null && readings['.'] !== readings[','];
  if (isAmbiguous && decimalSeparator === null) {
    return { isValid: false, reason: 'ambiguous_number' };
  }
  const value = readings[decimalSeparator ?? '.'] ?? readings['.'] ?? readings[','];
  return value === null ? { isValid: false, reason: 'invalid_number' } : { isValid: true, value };
}

export function readNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const compactText = convertToWesternDigits(text)
    .replace(/[\s\p{Format}\p{Currency_Symbol}٬'’]/gu, '')
    .replace('٫', decimalSeparator)
    .replace('−', '-');
  if (!numberPatterns[decimalSeparator].test(compactText)) {
    return null;
  }
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const value = Number(compactText.replaceAll(groupSeparator, '').replace(',', '.'));
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}
