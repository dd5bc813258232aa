import { readNumber, type DecimalSeparator } from '@inbox/domain';
import type { ParseResult } from './parse-result';

/** `decimalSeparator` decides only where both separators give a number, as in `1,234`. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator | null): ParseResult<number> {
  const candidates = { '.': readNumber(text, '.'), ',': readNumber(text, ',') };
  const isAmbiguous = candidates['.'] !== null && candidates[','] !== null && candidates['.'] !== candidates[','];
  if (isAmbiguous && decimalSeparator === null) {
    return { isValid: false, reason: 'ambiguous_number' };
  }
  const value = candidates[decimalSeparator ?? '.'] ?? candidates['.'] ?? candidates[','];
  return value === null ? { isValid: false, reason: 'invalid_number' } : { isValid: true, value };
}
