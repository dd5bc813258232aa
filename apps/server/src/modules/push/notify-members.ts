import { idSchema, notificationDataSchema } from '@inbox/domain';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const NOTIFY_MEMBERS_JOB = 'notify_members';
const MAX_JOB_ATTEMPTS = 5;

const notificationSchema = notificationDataSchema.omit({ workspaceId: true }).extend({
  messageId: idSchema.optional(),
  actorUserId: idSchema.nullish(),
  /** Defaults to the assignee, or to every member when the conversation is unassigned. */
  recipientUserIds: z.array(idSchema).optional(),
  /** Restricts the notification to the one device whose previous attempt failed. */
  retry: z.object({ authSessionId: idSchema, retryCount: z.int() }).optional(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationJobSchema = z.array(notificationSchema);

export async function enqueueNotification(database: Database, notification: Notification): Promise<void> {
  await enqueueNotifications(database, [notification]);
}

/** The job holds only IDs. It evaluates recipients, visibility and notification settings when it runs. */
export async function enqueueNotifications(
  database: Database,
  notifications: Notification[],
  delayMs = 0,
): Promise<void> {
  if (notifications.length > 0) {
    await enqueueJob(database, NOTIFY_MEMBERS_JOB, notifications, { delayMs, maxAttempts: MAX_JOB_ATTEMPTS });
  }
}
