import { convertToWesternDigits } from './text';

export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|(?=\.))(\.\d+)?(e[+-]?\d{1,2})?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d{1,2})?$/i,
};

/** Reads a number as people type it (group separators, Arabic-Indic digits), or returns null. */
export function readNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const compactText = convertToWesternDigits(text)
    .replace(/[\s\p{Format}\p{Currency_Symbol}٬'’]/gu, '')
    .replace('٫', decimalSeparator)
    .replace('−', '-');
  if (!NUMBER_PATTERNS[decimalSeparator].test(compactText)) {
    return null;
  }
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const value = Number(compactText.replaceAll(groupSeparator, '').replace(',', '.'));
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}
