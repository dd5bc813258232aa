import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js';
import type { Country } from '../schemas/workspaces';
import { convertToWesternDigits } from './text';

export type PhoneError = 'too_short' | 'too_long' | 'invalid';
export type PhoneParseResult = { isValid: true; phone: string } | { isValid: false; error: PhoneError };

/** Converts a number as people type it (national format, `00`, separators, Arabic-Indic digits) to E.164. */
export function parsePhoneInput(input: string, defaultCountry: Country): PhoneParseResult {
  const compactInput = convertToWesternDigits(input)
    .replace(/[\s\p{Format}]/gu, '')
    .replace(/^00/, '+')
    .replace(/^\(\+/, '+(');

  const phoneNumber = parsePhoneNumberFromString(compactInput, { defaultCountry, extract: false });
  if (phoneNumber?.isValid()) {
    return { isValid: true, phone: phoneNumber.number };
  }

  switch (validatePhoneNumberLength(compactInput, defaultCountry)) {
    case 'TOO_SHORT':
      return { isValid: false, error: 'too_short' };
    case 'TOO_LONG':
      return { isValid: false, error: 'too_long' };
    default:
      return { isValid: false, error: 'invalid' };
  }
}

/** Groups the digits of an E.164 number for display, such as `+966 50 123 4567`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
