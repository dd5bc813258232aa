import { convertToWesternDigits } from './text';

/**
 * Maps the spellings of one word to one form. Stored text and queries both pass through it.
 * NFKD separates a hamza or an accent from its letter, so removing marks also unifies أ, إ, آ, ؤ and ئ.
 */
export function normalizeSearchText(text: string): string {
  return convertToWesternDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Nonspacing_Mark}\p{Format}ـ]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the digits to look for inside an E.164 number, or null when `query` is not part of a phone number.
 * Leading zeros are a national or international prefix, which E.164 omits.
 */
export function getPhoneSearchDigits(query: string): string | null {
  const normalizedQuery = normalizeSearchText(query);
  if (!/^[\d\s+().-]+$/.test(normalizedQuery)) {
    return null;
  }
  const digits = normalizedQuery.replace(/\D/g, '').replace(/^0+/, '');
  return digits === '' ? null : digits;
}
