import { parsePhoneInput, type Country } from '@inbox/domain';
import type { ParseResult } from './parse-result';

const SCIENTIFIC_NOTATION_PATTERN = /^(?<mantissa>\d(?:[.,]\d+)?)e\+?(?<exponent>\d+)$/i;

/** Also reads the forms that a spreadsheet gives a phone number when it treats it as a number. */
export function parseSpreadsheetPhone(text: string, country: Country): ParseResult<string> {
  const { mantissa, exponent } = SCIENTIFIC_NOTATION_PATTERN.exec(text)?.groups ?? {};
  if (mantissa !== undefined) {
    const digits = mantissa.replace(/\D/, '');
    const hasEveryDigit = digits.length === Number(exponent) + 1;
    return hasEveryDigit ? parseSpreadsheetPhone(digits, country) : { isValid: false, reason: 'phone_digits_lost' };
  }

  const phoneText = text
    .replace(/^="(.*)"$/, '$1')
    .replace(/^([\d,]+)[.,]00?$/, '$1')
    .replace(/[',]/g, '');
  // A spreadsheet drops the plus sign of an international number.
  for (const candidate of [phoneText, `+${phoneText}`]) {
    const result = parsePhoneInput(candidate, country);
    if (result.isValid) {
      return { isValid: true, value: result.phone };
    }
  }
  return { isValid: false, reason: 'invalid_phone' };
}
