import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index on conversations (workspace_id, last_message_at desc, id desc) where snoozed_until is not null;
  `.execute(database);
}
