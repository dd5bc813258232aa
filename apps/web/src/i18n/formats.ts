import { BYTES_PER_MEGABYTE, type Language } from '@inbox/domain';
import { intlFormatDistance } from 'date-fns/intlFormatDistance';

const BYTES_PER_KILOBYTE = 1024;

/** Both languages use Gregorian dates and Western digits. */
function getLocale(language: Language): string {
  return `${language}-u-ca-gregory-nu-latn`;
}

export function formatTime(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleTimeString(getLocale(language), { timeStyle: 'short' });
}

export function formatDay(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleDateString(getLocale(language), { dateStyle: 'long' });
}

export function formatRelativeTime(timestamp: string, language: Language): string {
  // The server's clock can be ahead of the browser's.
  const nowMs = Math.max(Date.now(), Date.parse(timestamp));
  const text = intlFormatDistance(timestamp, nowMs, { locale: getLocale(language) });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Names the language of a Meta locale such as `en_US`, and keeps its region code. */
export function formatLanguageName(metaLocale: string, language: Language): string {
  const [languageCode = '', regionCode] = metaLocale.split('_');
  const languageName = new Intl.DisplayNames(language, { type: 'language' }).of(languageCode) ?? languageCode;
  return regionCode === undefined ? languageName : `${languageName} (${regionCode})`;
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const [unit, unitBytes] =
    sizeBytes < BYTES_PER_MEGABYTE ? ['kilobyte', BYTES_PER_KILOBYTE] : ['megabyte', BYTES_PER_MEGABYTE];
  // The short Arabic forms abbreviate megabyte but not kilobyte.
  const unitDisplay = language === 'ar' ? 'long' : 'short';
  const options = { style: 'unit', unit, unitDisplay, maximumFractionDigits: 1 } as const;
  return (sizeBytes / unitBytes).toLocaleString(getLocale(language), options);
}
