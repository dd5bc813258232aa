import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      channel_id uuid not null references channels on delete cascade,
      contact_id uuid not null references contacts on delete cascade,
      contact_channel_id uuid not null unique references contact_channels on delete cascade,
      status text not null default 'open' check (status in ('open', 'pending', 'resolved', 'archived')),
      assignee_id uuid references users,
      bot_active boolean not null default false,
      is_bot_stopped_by_staff boolean not null default false,
      running_flow_name text,
      tracked boolean not null default false,
      needs_reply_since timestamptz(3),
      window_reminder_sent_at timestamptz(3),
      snoozed_until timestamptz(3),
      has_failed_message boolean not null default false,
      last_inbound_at timestamptz(3),
      last_message_at timestamptz(3) not null,
      last_preview text not null default '',
      last_message jsonb,
      last_sequence integer not null default 0,
      inbound_count integer not null default 0,
      version integer not null default 1,
      foreign key (workspace_id, assignee_id) references memberships
    );
    create index on conversations (workspace_id, last_message_at desc, id desc);
    create index on conversations (workspace_id, status, last_message_at desc, id desc);
    create index on conversations (workspace_id, assignee_id, last_message_at desc, id desc);
    create index on conversations (channel_id, last_message_at desc, id desc);
    create index on conversations (workspace_id, last_message_at desc, id desc) where tracked;
    create index on conversations (workspace_id, needs_reply_since, id) where needs_reply_since is not null;
    create index on conversations (assignee_id, workspace_id) where status = 'open' and assignee_id is not null;
    create index on conversations (snoozed_until) where snoozed_until is not null;
    create index on conversations (contact_id);

    create table participants (
      conversation_id uuid not null references conversations on delete cascade,
      contact_id uuid not null references contacts on delete cascade,
      primary key (conversation_id, contact_id)
    );
    create index on participants (contact_id);

    create table read_states (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users,
      last_read_sequence integer not null default 0,
      read_inbound_count integer not null default 0,
      forced_unread boolean not null default false,
      version integer not null default 1,
      primary key (conversation_id, user_id)
    );
    create index on read_states (user_id) where forced_unread;

    create table unread_snapshots (
      workspace_id uuid not null references workspaces on delete cascade,
      user_id uuid not null references users,
      complete_until timestamptz(3) not null,
      conversation_ids uuid[] not null,
      primary key (workspace_id, user_id)
    );

    create table messages (
      id uuid primary key default gen_random_uuid(),
      conversation_id uuid not null references conversations on delete cascade,
      -- Copied from the conversation, for the unique indexes and for search.
      workspace_id uuid not null,
      channel_id uuid not null,
      sequence integer not null,
      inbound_count integer not null,
      client_id uuid,
      direction text not null check (direction in ('in', 'out')),
      sender_type text not null check (sender_type in ('customer', 'user', 'bot', 'external_app', 'system')),
      sender_user_id uuid references users,
      kind text not null,
      body text,
      normalized_body text,
      content jsonb,
      origin jsonb,
      reply_to_id uuid references messages on delete set null,
      template_id uuid references templates on delete set null,
      template_vars text[],
      reaction text,
      reacted_at timestamptz(3),
      status text not null check (status in ('pending', 'sent', 'delivered', 'read', 'failed')),
      error_code text check ((error_code is not null) = (status = 'failed')),
      delivery_attempt integer not null default 0,
      retry_count integer not null default 0,
      next_attempt_at timestamptz(3),
      attempted_at timestamptz(3),
      lease_expires_at timestamptz(3),
      provider_message_id text,
      provider_timestamp timestamptz(3),
      edited_at timestamptz(3),
      unsent_at timestamptz(3),
      created_at timestamptz(3) not null,
      version integer not null default 1,
      check ((direction = 'in') = (sender_type = 'customer')),
      unique (conversation_id, sequence)
    );
    create unique index messages_client_id_key on messages (workspace_id, client_id) where client_id is not null;
    create unique index messages_provider_message_id_key on messages (channel_id, provider_message_id)
      where provider_message_id is not null;
    create index on messages (conversation_id, sequence) where status = 'pending';
    create index on messages (reply_to_id) where reply_to_id is not null;
    create index on messages (template_id) where template_id is not null;
    create index on messages (workspace_id, created_at desc, id desc) where normalized_body is not null;
    create index on messages using gin (normalized_body gin_trgm_ops);

    create table saved_replies (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      shortcut text not null,
      body text not null
    );
    create unique index saved_replies_shortcut_key on saved_replies (workspace_id, lower(shortcut));
  `.execute(database);
}
