import { z } from 'zod';
import { idSchema, storableTextSchema } from './common';

export const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_CSV_COLUMN_COUNT = 200;
export const MAX_IMPORT_BATCH_ROW_COUNT = 1000;

/** The `details.reason` of an `invalid_csv` error. `unclosed_quote` also has `details.rowNumber`. */
export type CsvErrorReason = 'not_utf8' | 'no_rows' | 'unclosed_quote' | 'too_many_columns';

const contactColumnSchema = z.enum(['id', 'name', 'first_name', 'last_name', 'phone', 'email', 'tags', 'blocked']);
export type ContactColumn = z.infer<typeof contactColumnSchema>;

const valueFormatSchema = z.object({
  dateOrder: z.enum(['day_first', 'month_first']).nullable().describe('Null refuses a date such as 01/02/2027.'),
  decimalSeparator: z.enum(['.', ',']).nullable().describe('Null refuses a number such as 1.234.'),
});
export type ValueFormat = z.infer<typeof valueFormatSchema>;

const importColumnSchema = valueFormatSchema.extend({
  header: z.string(),
  target: z
    .union([contactColumnSchema, idSchema])
    .nullable()
    .describe('A contact field, a custom field ID, or null to skip the column.'),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importRowSchema = z.object({
  rowNumber: z.int().describe('The row’s number in a spreadsheet program.'),
  cells: z.array(storableTextSchema).max(MAX_CSV_COLUMN_COUNT),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** The data rows of a file, with a suggested target and format for each column. */
export const parsedCsvSchema = z.object({
  columns: z.array(importColumnSchema).max(MAX_CSV_COLUMN_COUNT),
  rows: z.array(importRowSchema),
});
export type ParsedCsv = z.infer<typeof parsedCsvSchema>;

export const importContactsSchema = parsedCsvSchema.extend({
  rows: z.array(importRowSchema).min(1).max(MAX_IMPORT_BATCH_ROW_COUNT),
});

const importErrorReasonSchema = z.enum([
  'name_missing',
  'too_long',
  'too_many_cells',
  'invalid_phone',
  'phone_digits_lost',
  'phone_in_use',
  'invalid_email',
  'invalid_number',
  'ambiguous_number',
  'invalid_date',
  'ambiguous_date',
  'invalid_boolean',
  'unknown_option',
]);
export type ImportErrorReason = z.infer<typeof importErrorReasonSchema>;

const importRowErrorSchema = z.object({
  rowNumber: z.int(),
  header: z.string(),
  value: z.string(),
  reason: importErrorReasonSchema,
});
export type ImportRowError = z.infer<typeof importRowErrorSchema>;

export const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  errors: z.array(importRowErrorSchema).describe('The first error of each row that was not imported.'),
});
export type ImportResult = z.infer<typeof importResultSchema>;
