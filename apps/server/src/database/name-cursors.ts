import { idSchema, storableTextSchema } from '@inbox/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from './pagination';

const nameSortKeySchema = z.tuple([storableTextSchema, idSchema]);
const uniqueNameSortKeySchema = z.tuple([storableTextSchema]);

/** The keyset condition of a list that is sorted by `sortColumns`: a name, then an ID. */
export function isAfterNameCursor(sortColumns: RawBuilder<unknown>, cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) {
    return sql`true`;
  }
  const [name, id] = decodeCursor(cursor, nameSortKeySchema);
  return sql`(${sortColumns}) > (${name}, ${id})`;
}

/** The keyset condition of a list that is sorted by `nameColumn`, whose values are unique. */
export function isAfterUniqueNameCursor(nameColumn: string, cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) {
    return sql`true`;
  }
  const [name] = decodeCursor(cursor, uniqueNameSortKeySchema);
  return sql`${sql.ref(nameColumn)} > ${name}`;
}
