import { readNumber, type DecimalSeparator } from '@inbox/domain';
import type { ParseResult } from './parse-result';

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
