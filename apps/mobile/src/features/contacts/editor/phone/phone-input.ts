import { convertToWesternDigits, formatPhone, parsePhoneInput, type Country } from '@inbox/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatCallingCode } from './countries';

export interface PhoneInput {
  country: Country;
  text: string;
}

/** Splits an E.164 number. One that belongs to no country keeps its calling code in `text`. */
export function createPhoneInput(phone: string | null, defaultCountry: Country): PhoneInput {
  const country = parsePhoneNumberFromString(phone ?? '')?.country;
  if (phone === null || country === undefined) {
    return { country: defaultCountry, text: phone ?? '' };
  }
  return { country, text: formatPhone(phone).replace(formatCallingCode(country), '').trim() };
}

/** Whether `text` starts with `+` or `00`, which overrides the selected country. */
export function hasCallingCode(text: string): boolean {
  return /^\D*(\+|00)/.test(convertToWesternDigits(text));
}

/** Moves the calling code of a complete international number from `text` to `country`. */
export function extractCallingCode(input: PhoneInput): PhoneInput {
  const result = parsePhoneInput(input.text, input.country);
  return result.isValid && hasCallingCode(input.text) ? createPhoneInput(result.phone, input.country) : input;
}
