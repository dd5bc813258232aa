import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table channels (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      type text not null check (type in ('whatsapp', 'messenger', 'instagram', 'webchat', 'telegram', 'other')),
      name text not null,
      external_id text not null,
      business_account_id text,
      address text,
      active boolean not null default true,
      encrypted_credentials bytea not null,
      token_renewal_at timestamptz(3),
      settings jsonb not null default '{}',
      error_code text,
      last_error_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      unique (external_id, type, workspace_id)
    );
    create index on channels (workspace_id);
    create index on channels (business_account_id);

    create table contact_channels (
      id uuid primary key default gen_random_uuid(),
      contact_id uuid not null references contacts on delete cascade,
      channel_id uuid not null references channels on delete cascade,
      external_user_id text,
      external_phone text,
      username text,
      check (num_nonnulls(external_user_id, external_phone) > 0),
      unique (channel_id, external_user_id),
      unique (channel_id, external_phone)
    );
    create index on contact_channels (contact_id);

    create table templates (
      id uuid primary key default gen_random_uuid(),
      channel_id uuid not null references channels on delete cascade,
      name text not null,
      language text not null,
      category text not null,
      status text not null,
      components jsonb not null,
      unique (channel_id, name, language)
    );

    create table unparsed_webhook_items (
      id uuid primary key default gen_random_uuid(),
      channel_id uuid not null references channels on delete cascade,
      raw_json text not null,
      created_at timestamptz(3) not null default now()
    );
    create unique index on unparsed_webhook_items (channel_id, md5(raw_json));
  `.execute(database);
}
