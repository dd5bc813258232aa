import type { MessageKind } from '@inbox/domain';
import type { Database } from '../../database/database';
import type { NotificationJob } from './notify-members';

/** The current state of the conversation and the message that a notification is about. */
export interface NotificationSubject {
  workspaceId: string;
  assigneeId: string | null;
  runningFlowName: string | null;
  contactName: string;
  isContactBlocked: boolean;
  actorName: string | null;
  messageKind: MessageKind | null;
  messageBody: string | null;
  messageUnsentAt: Date | null;
}

export async function findNotificationSubject(
  database: Database,
  { conversationId, messageId, actorUserId }: NotificationJob,
): Promise<NotificationSubject | undefined> {
  return database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .leftJoin('messages', (join) => join.on('messages.id', '=', messageId ?? null))
    .leftJoin('users', (join) => join.on('users.id', '=', actorUserId ?? null))
    .select([
      'conversations.workspaceId',
      'conversations.assigneeId',
      'conversations.runningFlowName',
      'contacts.name as contactName',
      'contacts.blocked as isContactBlocked',
      'users.displayName as actorName',
      'messages.kind as messageKind',
      'messages.body as messageBody',
      'messages.unsentAt as messageUnsentAt',
    ])
    .where('conversations.id', '=', conversationId)
    .executeTakeFirst();
}
