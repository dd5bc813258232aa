import { canViewConversation, type NotificationType, type UpdateMembershipRequest } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { DeviceRow } from '../../database/tables/accounts';
import { selectActiveMemberships } from '../workspaces/memberships';
import type { NotificationSubject } from './notification-subject';
import type { NotificationJob } from './notify-members';

export type RecipientDevice = DeviceRow & { userId: string };

/** A mention or a failed send concerns one member personally, so no setting disables it. */
const settingByType: Record<NotificationType, keyof UpdateMembershipRequest | null> = {
  new_message: 'notifyNewMessage',
  bot_handoff: 'notifyNewMessage',
  window_closing: 'notifyNewMessage',
  snooze_ended: 'notifyNewMessage',
  assigned: 'notifyAssigned',
  mention: null,
  send_failed: null,
};

export async function listRecipientDevices(
  database: Database,
  job: NotificationJob,
  subject: NotificationSubject,
): Promise<RecipientDevice[]> {
  let query = selectActiveMemberships(database)
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .innerJoin('authSessions', 'authSessions.userId', 'memberships.userId')
    .innerJoin('deviceTokens', 'deviceTokens.authSessionId', 'authSessions.id')
    .selectAll('deviceTokens')
    .select(['memberships.userId', 'role', 'agentVisibility', 'notifyNewMessage', 'notifyAssigned'])
    .where('workspaceId', '=', subject.workspaceId);
  const addressedUserIds = getAddressedUserIds(job, subject);
  if (addressedUserIds !== null) {
    query = query.where(sql<boolean>`memberships.user_id = any(${addressedUserIds})`);
  }
  const devices = await query.execute();

  const setting = settingByType[job.type];
  return devices
    .filter((device) => device.userId !== job.actorUserId && canViewConversation(device, subject))
    .filter((device) => setting === null || device[setting])
    .filter((device) => job.retry === undefined || device.authSessionId === job.retry.authSessionId);
}

/** Returns null when the notification is for every member. */
function getAddressedUserIds(job: NotificationJob, { assigneeId }: NotificationSubject): string[] | null {
  // The conversation may have been reassigned since the job was enqueued.
  if (job.type === 'assigned') {
    return assigneeId === null ? [] : [assigneeId];
  }
  return job.recipientUserIds ?? (assigneeId === null ? null : [assigneeId]);
}
