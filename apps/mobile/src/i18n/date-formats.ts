import type { Language } from '@inbox/domain';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { i18n } from './i18n';

/** A date, an ISO 8601 string or epoch milliseconds. */
type DateInput = Date | string | number;

const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

// Unlike Intl, date-fns gives Gregorian dates with Western digits whatever the region of the device.
const LOCALES: Record<Language, Locale> = { en: enUS, ar };
const TIME_PATTERNS: Record<Language, string> = { en: 'HH:mm', ar: 'h:mm a' };
const DAY_KEYS_BY_OFFSET = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function formatPattern(date: DateInput, pattern: string, language: Language): string {
  return format(date, pattern, { locale: LOCALES[language] });
}

/** "18:02" or "6:02 م". */
export function formatTime(date: DateInput, language: Language): string {
  return formatPattern(date, TIME_PATTERNS[language], language);
}

/** "12 March 1994". */
export function formatDate(date: DateInput, language: Language): string {
  return formatPattern(date, 'd MMMM yyyy', language);
}

/** "Today", "Yesterday", "Tomorrow", the weekday within a week of `now`, or else the date. */
export function formatDay(date: DateInput, now: DateInput, language: Language): string {
  const dayOffset = differenceInCalendarDays(date, now);
  const dayKey = DAY_KEYS_BY_OFFSET.get(dayOffset);
  if (dayKey) {
    return i18n.t(dayKey, { lng: language });
  }
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) {
    return formatPattern(date, 'EEEE', language);
  }
  return isSameYear(date, now) ? formatPattern(date, 'd MMMM', language) : formatDate(date, language);
}

/** "Tomorrow, 09:00". */
export function formatDayAndTime(date: DateInput, now: DateInput, language: Language): string {
  return i18n.t('dayAndTime', { day: formatDay(date, now, language), time: formatTime(date, language), lng: language });
}

/** "tomorrow, 09:00", to follow "until". English drops the capital letter there, and Arabic needs a noun. */
export function formatDeadline(date: DateInput, now: DateInput, language: Language): string {
  const dayKey = DAY_KEYS_BY_OFFSET.get(differenceInCalendarDays(date, now));
  const day = dayKey ? i18n.t(`daysInSentence.${dayKey}`, { lng: language }) : formatDay(date, now, language);
  return i18n.t('dayAndTime', { day, time: formatTime(date, language), lng: language });
}

/** The shortest form, for list rows: the time today, the day within a week, or else the date. */
export function formatListTimestamp(date: DateInput, now: DateInput, language: Language): string {
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays <= 0) {
    return formatTime(date, language);
  }
  if (ageInDays < DAYS_PER_WEEK) {
    return formatDay(date, now, language);
  }
  return formatPattern(date, isSameYear(date, now) ? 'd MMM' : 'd/M/yyyy', language);
}

/** "3 days ago" within a week before `now`, or else the date. */
export function formatTimeAgo(date: DateInput, now: DateInput, language: Language): string {
  if (differenceInMinutes(now, date) < 1) {
    return i18n.t('justNow', { lng: language });
  }
  if (differenceInCalendarDays(now, date) >= DAYS_PER_WEEK) {
    return formatDay(date, now, language);
  }
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor', locale: LOCALES[language] });
}

/** "0:24". */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = Math.floor(durationSec % SECONDS_PER_MINUTE);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
