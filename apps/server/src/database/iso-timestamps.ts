/** The SQL form of `Date.toISOString()`. For a page of rows, it saves parsing and formatting each timestamp here. */
export function formatTimestampColumn(columnName: string): string {
  return `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
