import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * Matches the rows whose indexed `column` is one of `values`. The subquery hides the number of values from the planner,
 * which would otherwise plan a prepared statement again for every short list.
 */
export function isAnyOf(
  column: string,
  values: readonly unknown[],
  type: 'uuid' | 'text' | 'bytea' = 'uuid',
): RawBuilder<SqlBool> {
  const arrayType = sql.raw(`${type}[]`);
  return sql`${sql.ref(column)} = any((select ${values}::${arrayType})::${arrayType})`;
}
