import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table visitors (
      id uuid primary key default gen_random_uuid(),
      channel_id uuid not null references channels on delete cascade,
      token_hash bytea not null unique,
      expires_at timestamptz(3) not null
    );
    create index on visitors (channel_id);
    create index on visitors (expires_at);
  `.execute(database);
}
