import { sql, type RawBuilder } from 'kysely';

/** Encodes a row of the subquery `alias` as UTF-8 JSON. Its column names are the keys. */
export function encodeRecord(alias: string): RawBuilder<Buffer> {
  return sql`convert_to(row_to_json(${sql.id(alias)})::text, 'UTF8')`;
}

/** The SQL form of `Date.toISOString()`. */
export function formatTimestamp(expression: string): string {
  return `to_char((${expression}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
