import { idSchema, notificationDataSchema } from '@inbox/domain';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const NOTIFY_MEMBERS_JOB = 'notify_members';
const MAX_JOB_ATTEMPTS = 5;
/** A job sends a device's notifications one after another, and must end within the job lock timeout. */
const MAX_NOTIFICATIONS_PER_JOB = 20;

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
  for (const payload of chunk(notifications, MAX_NOTIFICATIONS_PER_JOB)) {
    await enqueueJob(database, NOTIFY_MEMBERS_JOB, payload, { delayMs, maxAttempts: MAX_JOB_ATTEMPTS });
  }
}
