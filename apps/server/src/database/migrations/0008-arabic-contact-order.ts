import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A space precedes every letter, so the names that start in the Arabic block (U+0600 to U+06FF) come first.
    create function get_arabic_sort_name(sort_name text) returns text language sql immutable parallel safe as $$
      select case when ascii(sort_name) between 1536 and 1791 then ' ' || sort_name else sort_name end
    $$;
    create index on contacts (workspace_id, get_arabic_sort_name(sort_name), id);
  `.execute(database);
}
