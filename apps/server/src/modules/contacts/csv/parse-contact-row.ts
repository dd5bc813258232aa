import {
  emailSchema,
  idSchema,
  MAX_NAME_LENGTH,
  TAG_SEPARATOR_PATTERN,
  tagInputSchema,
  type Contact,
  type Country,
  type CustomField,
  type ImportColumn,
  type ImportErrorReason,
  type ImportRow,
} from '@inbox/domain';
import { parseBoolean, parseCustomValue, parseText } from '../value-parsing/parse-custom-value';
import type { ParseResult } from '../value-parsing/parse-result';
import { parseSpreadsheetPhone } from '../value-parsing/parse-spreadsheet-phone';

/** What people and programs write in a cell that has no value. */
const MISSING_VALUE_PATTERN = /^(|-+|[–—]|#?n\/a|null)$/i;

/** The values of one row. An empty cell gives `undefined`, which leaves the stored value unchanged. */
export interface ContactRecord {
  id: string | undefined;
  name: string | undefined;
  phone: string | undefined;
  email: string | undefined;
  blocked: boolean | undefined;
  tagLabels: string[];
  customValues: Contact['customValues'];
}

export interface RowParsingOptions {
  columns: ImportColumn[];
  customFields: CustomField[];
  country: Country;
}

/** Rejects one row. `target` names the column that holds the invalid value. */
export class RowError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    readonly target?: string,
  ) {
    super(`Row cannot be imported: reason=${reason}`);
  }
}

export function getCell(row: ImportRow, columns: ImportColumn[], target: string | undefined): string {
  return row.cells[columns.findIndex((column) => column.target === target)]?.trim() ?? '';
}

export function getRowContactId(row: ImportRow, columns: ImportColumn[]): string | undefined {
  return idSchema.safeParse(getCell(row, columns, 'id')).data;
}

/**
 * A cell that repeats a value of `exportedContact` is not validated, because a stored value can be one that an import
 * would refuse: a provider's form of a phone number, or a removed option.
 */
export function parseContactRow(
  row: ImportRow,
  { columns, customFields, country }: RowParsingOptions,
  exportedContact: Pick<Contact, 'phone' | 'customValues'> | undefined,
): ContactRecord {
  function parseCell<Value>(
    target: string,
    parseValue: (text: string, column: ImportColumn) => ParseResult<Value>,
    storedValue?: unknown,
  ): Value | undefined {
    const column = columns.find((candidate) => candidate.target === target);
    const text = getCell(row, columns, target);
    if (column === undefined || MISSING_VALUE_PATTERN.test(text) || text === storedValue) {
      return undefined;
    }
    const result = parseValue(text, column);
    if (!result.isValid) {
      throw new RowError(result.reason, target);
    }
    return result.value;
  }

  if (row.cells.slice(columns.length).some((cell) => cell !== '')) {
    throw new RowError('too_many_cells');
  }

  const customValues: Contact['customValues'] = {};
  for (const field of customFields) {
    const storedValue = exportedContact?.customValues[field.id];
    const value = parseCell(field.id, (text, column) => parseCustomValue(field, text, column), storedValue);
    if (value !== undefined) {
      customValues[field.id] = value;
    }
  }

  const nameParts = ['first_name', 'last_name'].flatMap((target) => parseCell(target, parseNamePart) ?? []);
  return {
    id: getRowContactId(row, columns),
    name: parseCell('name', parseFullName) ?? (nameParts.length > 0 ? nameParts.join(' ') : undefined),
    phone: parseCell('phone', (text) => parseSpreadsheetPhone(text, country), exportedContact?.phone),
    email: parseCell('email', parseEmail),
    blocked: parseCell('blocked', parseBoolean),
    tagLabels: parseCell('tags', parseTagLabels) ?? [],
    customValues,
  };
}

function parseFullName(text: string): ParseResult<string> {
  return parseText(text.normalize(), MAX_NAME_LENGTH);
}

function parseNamePart(text: string): ParseResult<string> {
  return parseText(text.normalize(), MAX_NAME_LENGTH / 2 - 1);
}

function parseEmail(text: string): ParseResult<string> {
  const { data: value } = emailSchema.safeParse(text);
  return value === undefined ? { isValid: false, reason: 'invalid_email' } : { isValid: true, value };
}

function parseTagLabels(text: string): ParseResult<string[]> {
  const labels = text
    .split(TAG_SEPARATOR_PATTERN)
    .map((label) => label.trim())
    .filter((label) => label !== '');
  const areLabelsValid = labels.every((label) => tagInputSchema.shape.label.safeParse(label).success);
  return areLabelsValid ? { isValid: true, value: labels } : { isValid: false, reason: 'too_long' };
}
