import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 40;
export const MAX_PAGE_SIZE = 100;
export const MAX_NAME_LENGTH = 200;
/** A cursor can hold a normalized name, and normalization expands one character to at most 33 bytes. */
const MAX_CURSOR_LENGTH = 10_000;
const MAX_POSTGRES_INTEGER = 2_147_483_647;

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();

/** Increases with every change to a row. Of two copies of one row, the higher version is current. */
export const versionSchema = z.int().nonnegative();

/** Position of a message in its conversation. Sequences start at 1 and have no gaps; 0 precedes every message. */
export const sequenceSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);

/** PostgreSQL cannot store NUL characters or unpaired surrogates. */
export const storableTextSchema = z
  .string()
  .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), 'Contains NUL or an unpaired surrogate');

export function createTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema.trim().min(1).max(maxLength);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const searchSchema = storableTextSchema.trim().max(MAX_NAME_LENGTH);

/** Text that is copied from a right-to-left document carries invisible direction marks. */
export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/\p{Format}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A query parameter is a string when it occurs once and an array when it is repeated. */
export function createRepeatableSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), z.array(itemSchema).max(MAX_PAGE_SIZE));
}
