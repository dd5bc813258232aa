import { normalizeSearchText, type Country, type Language } from '@inbox/domain';
import { getName, registerLocale } from 'i18n-iso-countries';
import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js';

// Hermes has no Intl.DisplayNames.
registerLocale(arabicNames);
registerLocale(englishNames);

/** The distance from an ASCII capital letter to its regional indicator symbol. Two such symbols render as a flag. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;
const GULF_COUNTRIES: Country[] = ['SA', 'AE', 'KW', 'QA', 'BH', 'OM'];

export function getCountryName(country: Country, language: Language): string {
  return getName(country, language, { select: 'alias' }) ?? country;
}

export function getCountryFlag(country: Country): string {
  return String.fromCodePoint(...Array.from(country, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}

export function formatCallingCode(country: Country): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Lists `selectedCountry`, then the Gulf countries, then the other named countries alphabetically. */
export function listCountries(selectedCountry: Country, language: Language): Country[] {
  const sortedCountries = getCountries()
    .filter((country) => getName(country, language) !== undefined)
    .map((country) => ({ country, sortKey: normalizeSearchText(getCountryName(country, language)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ country }) => country);
  return [...new Set([selectedCountry, ...GULF_COUNTRIES, ...sortedCountries])];
}

/** Matches the start of the calling code, or any name of the country in either language. */
export function matchesCountry(country: Country, search: string): boolean {
  const normalizedSearch = normalizeSearchText(search).replace(/^(\+|00)/, '');
  if (getCountryCallingCode(country).startsWith(normalizedSearch)) {
    return true;
  }
  const names = ['en', 'ar'].flatMap((language) => getName(country, language, { select: 'all' }) ?? []);
  return names.some((name) => normalizeSearchText(name).includes(normalizedSearch));
}
