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

export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const [unit, unitBytes] =
    sizeBytes < BYTES_PER_MEGABYTE ? ['kilobyte', BYTES_PER_KILOBYTE] : ['megabyte', BYTES_PER_MEGABYTE];
  return (sizeBytes / unitBytes).toLocaleString(getLocale(language), { style: 'unit', unit, maximumFractionDigits: 1 });
}
