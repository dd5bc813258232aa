import { idSchema, timestampSchema, type Page } from '@inbox/domain';
import { z } from 'zod';
import { InvalidRequestError } from '../http/api-errors';

/** The sort key of a list that is ordered by a time, then by ID. */
export const timeSortKeySchema = z.tuple([timestampSchema.transform((timestamp) => new Date(timestamp)), idSchema]);

/** A cursor holds the sort key of the last row of a page, as base64url JSON. */
export function encodeCursor(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidRequestError('invalid_cursor', 'cursor must be the nextCursor value of the previous page');
  }
}

/** `rows` is the result of a query for `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (lastItem === undefined || rows.length <= limit) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: encodeCursor(getSortKey(lastItem)) };
}
