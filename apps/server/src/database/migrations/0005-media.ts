import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Deleting a message or a workspace detaches its media. A periodic task then deletes the files and the rows.
    create table media (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid references workspaces on delete set null,
      message_id uuid references messages on delete set null,
      attachment_index integer,
      uploader_user_id uuid references users,
      kind text not null check (kind in ('image', 'video', 'document', 'voice', 'audio', 'sticker')),
      state text not null check (state in ('downloading', 'ready', 'unavailable')),
      provider_reference text,
      download_attempt_count integer not null default 0,
      next_download_at timestamptz(3),
      mime text not null,
      size_bytes integer not null default 0,
      file_name text not null,
      duration_sec integer,
      width integer,
      height integer,
      has_thumbnail boolean not null default false,
      placeholder_color text,
      waveform smallint[],
      created_at timestamptz(3) not null default now()
    );
    create index on media (message_id, attachment_index);
    create index on media (next_download_at) where state = 'downloading';
  `.execute(database);
}
