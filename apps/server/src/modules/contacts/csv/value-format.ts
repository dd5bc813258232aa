import { readNumber, type ValueFormat } from '@inbox/domain';
import { readDate } from '../value-parsing/parse-date';

const MAX_SAMPLE_SIZE = 100;
const NUMERIC_DATE_PATTERN = /^\P{Number}*\p{Number}{1,2}\P{Number}{1,2}\p{Number}{1,2}\P{Number}{1,2}\p{Number}{4}/u;

/** Infers a column's format from the values that only one format can read, such as 25/03/1994 or 12,5. */
export function inferValueFormat(values: string[], delimiter: string): ValueFormat {
  const dates = values.filter((value) => NUMERIC_DATE_PATTERN.test(value)).slice(0, MAX_SAMPLE_SIZE);
  const numbers = values.filter((value) => /\p{Number}[.,]\p{Number}/u.test(value)).slice(0, MAX_SAMPLE_SIZE);
  // A spreadsheet program writes commas between cells only where the decimal separator is a point.
  const impliedSeparator = delimiter === ',' ? '.' : null;

  return {
    dateOrder: findOnlyReadableFormat(dates, ['day_first', 'month_first'], readDate),
    decimalSeparator: findOnlyReadableFormat(numbers, ['.', ','], readNumber) ?? impliedSeparator,
  };
}

function findOnlyReadableFormat<Format>(
  values: string[],
  formats: Format[],
  readValue: (text: string, format: Format) => unknown,
): Format | null {
  const readableValues = values.filter((value) => formats.some((format) => readValue(value, format) !== null));
  const [format = null, otherFormat] = formats.filter((candidate) =>
    readableValues.every((value) => readValue(value, candidate) !== null),
  );
  return otherFormat === undefined ? format : null;
}
