import type { Page, PageQuery } from '@inbox/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from './database';
import { createPage, decodeCursor, timeSortKeySchema } from './pagination';

/** Loads one page of `query`, ordered by `createdAt` and then by ID. */
export async function loadPageInCreationOrder<Table extends keyof Tables, Row extends { id: string; createdAt: Date }>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  let pageQuery = query.orderBy(sql`created_at, id`).limit(limit + 1);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, timeSortKeySchema);
    pageQuery = pageQuery.where(sql<SqlBool>`(created_at, id) > (${createdAt}, ${id})`);
  }
  return createPage<Row>(await pageQuery.execute(), limit, (row) => [row.createdAt, row.id]);
}
