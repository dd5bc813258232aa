import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Tables } from './database';
import { toSnakeCase } from './dialect/column-names';
import { isAnyOf } from './key-lookup';

// These statements take one or more rows as a JSON parameter, so each is prepared once for any number of rows.

export type RowChanges<Table extends keyof Tables> = Updateable<Tables[Table]> & { id: string };

/** A column that only some of `rows` set is null in the others. */
export function createBulkInsert<Table extends keyof Tables>(
  tableName: Table,
  rows: Insertable<Tables[Table]>[],
): RawBuilder<unknown> {
  const table = sql.table(tableName);
  const records = rows.map(toRecord);
  const columns = listColumns(records);
  return sql`
    insert into ${table} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)})
  `;
}

/** Each row keeps the columns that its own item of `rows` does not set. */
export function createBulkUpdate<Table extends keyof Tables>(
  tableName: Table,
  rows: RowChanges<Table>[],
): RawBuilder<unknown> {
  const table = sql.table(tableName);
  const recordsById = Object.fromEntries(rows.map(({ id, ...changes }) => [id, toRecord(changes)]));
  const columns = listColumns(Object.values(recordsById));
  return sql`
    update ${table}
    set (${columns}) = (
      select ${columns} from jsonb_populate_record(${table}, ${JSON.stringify(recordsById)}::jsonb -> id::text)
    )
    where ${isAnyOf('id', Object.keys(recordsById))}
  `;
}

/** `jsonb` refuses an unpaired surrogate, which a text parameter would replace. */
function toRecord(row: object): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(row)) {
    if (value !== undefined) {
      record[toSnakeCase(name)] = typeof value === 'string' ? value.toWellFormed() : value;
    }
  }
  return record;
}

function listColumns(records: object[]): RawBuilder<unknown> {
  const columnNames = new Set(records.flatMap((record) => Object.keys(record)));
  return sql.join([...columnNames].sort().map((columnName) => sql.id(columnName)));
}
