import { idSchema, storableTextSchema } from '@inbox/domain';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from '../../database/pagination';

const sortKeySchema = z.tuple([storableTextSchema, idSchema]);

/** The keyset condition of a list that is sorted by `sortColumns`: a name, then an ID. */
export function isAfterNameCursor(sortColumns: RawBuilder<unknown>, cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) {
    return sql`true`;
  }
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${sortColumns}) > (${name}, ${id})`;
}
