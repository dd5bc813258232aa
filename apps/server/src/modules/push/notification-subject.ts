import type { MessageKind } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Notification } from './notify-members';

/** The current state of the conversation and the message that a notification is about. */
export interface NotificationSubject {
  workspaceId: string;
  /** Null also while the conversation of a removed member waits to be unassigned. */
  assigneeId: string | null;
  runningFlowName: string | null;
  contactName: string;
  isContactBlocked: boolean;
  actorName: string | null;
  messageKind: MessageKind | null;
  messageBody: string | null;
  messageUnsentAt: Date | null;
}

export interface ResolvedNotification {
  notification: Notification;
  subject: NotificationSubject;
}

/** Keeps the order of `notifications`, and omits those whose conversation was deleted. */
export async function resolveNotifications(
  database: Database,
  notifications: Notification[],
): Promise<ResolvedNotification[]> {
  const { rows } = await sql<NotificationSubject & { notification: Notification }>`
    select
      notification, conversations.workspace_id, assignees.user_id as assignee_id, conversations.running_flow_name,
      contacts.name as contact_name, contacts.blocked as is_contact_blocked, actors.display_name as actor_name,
      messages.kind as message_kind, messages.body as message_body, messages.unsent_at as message_unsent_at
    from unnest((select ${notifications}::jsonb[])) with ordinality as notification
    join conversations on conversations.id = (notification ->> 'conversationId')::uuid
    join contacts on contacts.id = conversations.contact_id
    left join memberships assignees on assignees.workspace_id = conversations.workspace_id
      and assignees.user_id = conversations.assignee_id and assignees.removed_at is null
    left join messages on messages.id = (notification ->> 'messageId')::uuid
    left join users actors on actors.id = (notification ->> 'actorUserId')::uuid
    order by ordinality
  `.execute(database);
  return rows.map(({ notification, ...subject }) => ({ notification, subject }));
}
