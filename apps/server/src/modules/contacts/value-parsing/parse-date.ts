import { convertToWesternDigits, type ValueFormat } from '@inbox/domain';
import { formatISO } from 'date-fns/formatISO';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parse } from 'date-fns/parse';
import type { ParseResult } from './parse-result';

type DateOrder = NonNullable<ValueFormat['dateOrder']>;

const MIN_FOUR_DIGIT_YEAR = 1000;
const TIME_OF_DAY_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy'];
const formatByDateOrder: Record<DateOrder, string> = { day_first: 'd M yyyy', month_first: 'M d yyyy' };

/** Returns `YYYY-MM-DD`. A two-digit year is refused, because its century is unknown. */
export function parseDate(text: string, dateOrder: DateOrder | null): ParseResult<string> {
  const dateOrders: DateOrder[] = dateOrder === null ? ['day_first', 'month_first'] : [dateOrder];
  const [value, otherValue] = new Set(dateOrders.flatMap((order) => readDate(text, order) ?? []));
  if (value === undefined) {
    return { isValid: false, reason: 'invalid_date' };
  }
  return otherValue === undefined ? { isValid: true, value } : { isValid: false, reason: 'ambiguous_date' };
}

export function readDate(text: string, dateOrder: DateOrder): string | null {
  const dateText = convertToWesternDigits(text)
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(/[\s\p{Format}/.,،-]+/gu, ' ')
    .trim();

  for (const locale of [enUS, ar]) {
    for (const format of [formatByDateOrder[dateOrder], ...UNAMBIGUOUS_FORMATS]) {
      const date = parse(dateText, format, 0, { locale });
      if (date.getFullYear() >= MIN_FOUR_DIGIT_YEAR) {
        return formatISO(date, { representation: 'date' });
      }
    }
  }
  return null;
}
