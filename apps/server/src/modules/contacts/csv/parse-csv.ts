import { isUtf8 } from 'node:buffer';
import {
  MAX_CSV_COLUMN_COUNT,
  type CsvErrorReason,
  type CustomField,
  type ImportRow,
  type ParsedCsv,
} from '@inbox/domain';
import { orderBy } from 'es-toolkit/array';
import papa from 'papaparse';
import { InvalidRequestError } from '../../../http/api-errors';
import { suggestColumnTargets } from './column-targets';
import { unescapeFormula } from './formula-escaping';
import { inferValueFormat } from './value-format';

const DELIMITERS = [',', ';', '\t', '|', '؛'];
/** The delimiter and the header are looked for in this many rows from the top. */
const LEADING_ROW_COUNT = 30;
const TOTAL_LABEL_PATTERN = /^((grand |sub)?totals?|المجموع|ال[إا]جمالي):?$/i;
const EMAIL_OR_PHONE_PATTERN = /@|\p{Number}{7}/u;

/** Reads a contact list as a spreadsheet program saves it: with any delimiter, title rows and empty rows. */
export function parseCsv(file: Buffer, customFields: CustomField[]): ParsedCsv {
  if (!isUtf8(file) || file.includes(0)) {
    throw createCsvError('not_utf8', 'The file is not UTF-8 text. Save it in the format "CSV UTF-8".');
  }
  const text = file.toString().replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const allRows = readRows(text, delimiter);

  const headerIndex = findHeaderIndex(allRows, customFields);
  const headers = allRows[headerIndex]?.cells ?? [];
  const headerLine = headers.join();
  const rows = allRows.slice(headerIndex + 1).filter(({ cells }) => cells.join() !== headerLine && !isTotalRow(cells));
  if (rows.length === 0) {
    throw createCsvError('no_rows', 'The file has no data rows.');
  }

  const targets = suggestColumnTargets(headers, customFields);
  const columns = Array.from({ length: headers.length || countColumns(rows) }, (_, columnIndex) => ({
    header: headers[columnIndex] ?? '',
    target: targets[columnIndex] ?? null,
    ...inferValueFormat(
      rows.map(({ cells }) => cells[columnIndex] ?? ''),
      delimiter,
    ),
  }));
  return { columns, rows };
}

/** Takes the delimiter that splits the most rows. Papa Parse's detection assumes that the file has no title rows. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = papa.parse<string[]>(text, { delimiter, preview: LEADING_ROW_COUNT });
    return { delimiter, splitRowCount: data.filter((cells) => cells.length > 1).length, cellCount: data.flat().length };
  });
  const [bestCandidate] = orderBy(candidates, ['splitRowCount', 'cellCount'], ['desc', 'desc']);
  return bestCandidate?.delimiter ?? ',';
}

function readRows(text: string, delimiter: string): ImportRow[] {
  const { data, errors } = papa.parse<string[]>(text, { delimiter, transform: (cell) => unescapeFormula(cell.trim()) });
  if (errors[0] !== undefined) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw createCsvError('unclosed_quote', `A quoted cell is not closed: rowNumber=${rowNumber}`, { rowNumber });
  }

  const rows = data
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => /[\p{Letter}\p{Number}]/u.test(cell)));
  if (countColumns(rows) > MAX_CSV_COLUMN_COUNT) {
    throw createCsvError('too_many_columns', `The file has more than ${MAX_CSV_COLUMN_COUNT} columns.`);
  }
  return rows;
}

/**
 * The header is the row with the most known column names, or else the first row with the most cells.
 * Returns -1 when that row already holds a contact.
 */
function findHeaderIndex(rows: ImportRow[], customFields: CustomField[]): number {
  const candidates = rows.slice(0, LEADING_ROW_COUNT).map(({ cells }, rowIndex) => ({
    rowIndex,
    targetCount: suggestColumnTargets(cells, customFields).filter((target) => target !== null).length,
    cellCount: cells.filter((cell) => cell !== '').length,
    isContact: hasEmailOrPhone(cells),
  }));
  const [header] = orderBy(candidates, ['targetCount', 'cellCount'], ['desc', 'desc']);
  return header === undefined || header.isContact ? -1 : header.rowIndex;
}

function isTotalRow(cells: string[]): boolean {
  return TOTAL_LABEL_PATTERN.test(cells[0] ?? '') && !hasEmailOrPhone(cells);
}

function hasEmailOrPhone(cells: string[]): boolean {
  return cells.some((cell) => EMAIL_OR_PHONE_PATTERN.test(cell.replace(/[ -]/g, '')));
}

function countColumns(rows: ImportRow[]): number {
  return rows.reduce((columnCount, { cells }) => Math.max(columnCount, cells.length), 0);
}

function createCsvError(reason: CsvErrorReason, message: string, details = {}): InvalidRequestError {
  return new InvalidRequestError('invalid_csv', message, { reason, ...details });
}
