import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique check (email = lower(email)),
      display_name text,
      avatar_url text,
      password_hash text,
      locale text not null default 'system' check (locale in ('ar', 'en', 'system')),
      theme text not null default 'system' check (theme in ('light', 'dark', 'system')),
      email_verified_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      deleted_at timestamptz(3),
      constraint users_erased_only_when_deleted
        check (num_nulls(email, display_name, password_hash) = case when deleted_at is null then 0 else 3 end)
    );

    create table workspaces (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      country text not null,
      agent_visibility text not null default 'all' check (agent_visibility in ('all', 'own_and_unassigned')),
      created_at timestamptz(3) not null default now()
    );

    create table memberships (
      workspace_id uuid not null references workspaces on delete cascade,
      user_id uuid not null references users,
      role text not null check (role in ('admin', 'agent')),
      notify_new_message boolean not null default true,
      notify_assigned boolean not null default true,
      created_at timestamptz(3) not null default now(),
      removed_at timestamptz(3),
      primary key (workspace_id, user_id)
    );
    create index on memberships (user_id);

    create table auth_sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      refresh_token_hash bytea not null unique,
      previous_refresh_token_hash bytea unique,
      expires_at timestamptz(3) not null,
      created_at timestamptz(3) not null default now()
    );
    create index on auth_sessions (user_id);

    create table access_tokens (
      token_hash bytea primary key,
      auth_session_id uuid not null references auth_sessions on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index on access_tokens (auth_session_id);

    create table device_tokens (
      token text primary key,
      auth_session_id uuid not null unique references auth_sessions on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      apns_environment text not null check (apns_environment in ('production', 'sandbox')),
      locale text not null check (locale in ('ar', 'en')),
      updated_at timestamptz(3) not null
    );

    create table password_reset_codes (
      user_id uuid primary key references users,
      code_hash bytea not null,
      expires_at timestamptz(3) not null
    );

    create table invitations (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      email text not null,
      display_name text not null,
      role text not null check (role in ('admin', 'agent')),
      code_hash bytea not null,
      expires_at timestamptz(3) not null,
      created_at timestamptz(3) not null default now(),
      unique (email, workspace_id)
    );

    create table rate_limit_counters (
      key_hash bytea primary key,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
