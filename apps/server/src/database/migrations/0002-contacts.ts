import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table contacts (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      name text not null,
      normalized_name text not null,
      -- Code point order is alphabetical for normalized Latin and Arabic text. U+FFFF puts an empty name last.
      sort_name text collate "C" not null generated always as (coalesce(nullif(normalized_name, ''), chr(65535))) stored,
      is_name_edited boolean not null default false,
      phone text check (phone ~ '^[+][0-9]+$'),
      email text,
      blocked boolean not null default false,
      custom_values jsonb not null default '{}',
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1,
      constraint contacts_phone_key unique (workspace_id, phone)
    );
    create index on contacts (workspace_id, sort_name, id);
    create index on contacts (workspace_id, sort_name, id) where blocked;
    create index on contacts (workspace_id, email) where email is not null;
    create index on contacts using gin (normalized_name gin_trgm_ops);
    -- The collation keeps the planner from using these for equality, where a B-tree is far faster.
    create index on contacts using gin (phone collate "C" gin_trgm_ops);
    create index on contacts using gin (email collate "C" gin_trgm_ops);

    create table tags (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      label text not null,
      color text not null
    );
    create unique index tags_label_key on tags (workspace_id, lower(label));

    create table contact_tags (
      contact_id uuid not null references contacts on delete cascade,
      tag_id uuid not null references tags on delete cascade,
      primary key (contact_id, tag_id)
    );
    create index on contact_tags (tag_id);

    create table custom_fields (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      key text not null,
      label text not null,
      type text not null check (type in ('text', 'number', 'date', 'boolean', 'select')),
      options text[] check ((options is not null) = (type = 'select')),
      created_at timestamptz(3) not null default now(),
      constraint custom_fields_key_key unique (workspace_id, key)
    );

    create table contact_notes (
      id uuid primary key default gen_random_uuid(),
      contact_id uuid not null references contacts on delete cascade,
      author_id uuid not null references users,
      body text not null check (char_length(body) <= 2000),
      created_at timestamptz(3) not null default now()
    );
    create index on contact_notes (contact_id, created_at desc, id desc);
  `.execute(database);
}
