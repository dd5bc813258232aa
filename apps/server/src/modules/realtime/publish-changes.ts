import type { Presence, WorkspaceResource } from '@inbox/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';

export const CHANGE_NOTIFICATION_CHANNEL = 'inbox_changes';

/** Identifies what changed. `NOTIFY` payloads are limited to 8 kB, so each replica loads the rows itself. */
export type Change =
  | { type: 'message.new' | 'message.updated'; workspaceId: string; conversationId: string; messageId: string }
  | { type: 'conversation.updated'; workspaceId: string; conversationId: string; previousAssigneeId?: string | null }
  | { type: 'conversation.removed'; workspaceId: string; conversationId: string; version: number }
  | { type: 'readState.updated'; workspaceId: string; conversationId: string; userId: string }
  | { type: 'contact.updated' | 'contact.removed'; workspaceId: string; contactId: string }
  | { type: 'presence.updated'; workspaceId: string; presence: Presence }
  | { type: 'resource.changed'; workspaceId: string; resource: WorkspaceResource; recipientUserId?: string }
  | { type: 'membership.removed'; workspaceId: string; userId: string }
  /** A role or `agentVisibility` changed, so the access of open sockets must be evaluated again. */
  | { type: 'access.changed'; workspaceId: string }
  | { type: 'authSession.revoked'; authSessionId: string };

/** Inside a transaction, PostgreSQL delivers `changes` to every replica on commit and discards them on rollback. */
export async function publishChanges(database: Database, changes: Change[]): Promise<void> {
  if (changes.length > 0) {
    await sql`select ${createPublishExpression(changes)}`.execute(database);
  }
}

/** Publishes `changes` when evaluated. In the `RETURNING` list of a write, it saves a round trip. */
export function createPublishExpression(changes: Change[]): RawBuilder<unknown> {
  const payloads = changes.map((change) => JSON.stringify(change));
  return sql`(select count(pg_notify(${CHANGE_NOTIFICATION_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload)`;
}
