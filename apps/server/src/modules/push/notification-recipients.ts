import { canViewConversation, type NotificationType, type UpdateMembershipRequest, type Viewer } from '@inbox/domain';
import type { Database } from '../../database/database';
import type { DeviceRow } from '../../database/tables/accounts';
import { selectActiveMemberships } from '../workspaces/memberships';
import type { ResolvedNotification } from './notification-subject';

type NotificationSetting = keyof UpdateMembershipRequest;

/** A device, with one membership of its user. */
export interface MemberDevice extends DeviceRow, Viewer, Record<NotificationSetting, boolean> {
  workspaceId: string;
}

/** A mention or a failed send concerns one member personally, so no setting disables it. */
const settingByType: Record<NotificationType, NotificationSetting | null> = {
  new_message: 'notifyNewMessage',
  bot_handoff: 'notifyNewMessage',
  window_closing: 'notifyNewMessage',
  snooze_ended: 'notifyNewMessage',
  assigned: 'notifyAssigned',
  mention: null,
  send_failed: null,
};

export async function listMemberDevices(database: Database, workspaceIds: string[]): Promise<MemberDevice[]> {
  return selectActiveMemberships(database)
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .innerJoin('authSessions', 'authSessions.userId', 'memberships.userId')
    .innerJoin('deviceTokens', 'deviceTokens.authSessionId', 'authSessions.id')
    .selectAll('deviceTokens')
    .select(['workspaceId', 'memberships.userId', 'role', 'agentVisibility', 'notifyNewMessage', 'notifyAssigned'])
    .where('workspaceId', 'in', workspaceIds)
    .execute();
}

export function isRecipient(device: MemberDevice, { notification, subject }: ResolvedNotification): boolean {
  const { type, actorUserId, retry } = notification;
  const setting = settingByType[type];
  return (
    device.workspaceId === subject.workspaceId &&
    isAddressedTo(device.userId, { notification, subject }) &&
    device.userId !== actorUserId &&
    canViewConversation(device, subject) &&
    (setting === null || device[setting]) &&
    (retry === undefined || device.authSessionId === retry.authSessionId)
  );
}

function isAddressedTo(userId: string, { notification, subject: { assigneeId } }: ResolvedNotification): boolean {
  // The conversation may have been reassigned since the job was enqueued.
  if (notification.type === 'assigned') {
    return userId === assigneeId;
  }
  return notification.recipientUserIds?.includes(userId) ?? (assigneeId === null || userId === assigneeId);
}
