import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table flows (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      name text not null,
      keywords text[] not null,
      steps jsonb not null,
      updated_at timestamptz(3) not null
    );
    create unique index flows_name_key on flows (workspace_id, lower(name));

    alter table channels add column default_flow_id uuid references flows on delete set null;

    create table flow_runs (
      id uuid primary key default gen_random_uuid(),
      flow_id uuid references flows on delete set null,
      conversation_id uuid not null references conversations on delete cascade,
      started_by uuid references users,
      state text not null default 'running' check (state in ('running', 'done', 'failed', 'cancelled')),
      flow_name text not null,
      steps jsonb not null,
      step_index integer not null default 0,
      invalid_answer_count integer not null default 0,
      asked_at timestamptz(3),
      last_handled_sequence integer not null default 0,
      resume_at timestamptz(3) not null,
      created_at timestamptz(3) not null
    );
    create unique index on flow_runs (conversation_id) where state = 'running';
    create index on flow_runs (conversation_id);
    create index on flow_runs (flow_id);
    create index on flow_runs (resume_at) where state = 'running';
  `.execute(database);
}
