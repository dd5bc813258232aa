import { idSchema, notificationDataSchema } from '@inbox/domain';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const NOTIFY_MEMBERS_JOB = 'notify_members';
const MAX_JOB_ATTEMPTS = 5;

export const notificationJobSchema = notificationDataSchema.omit({ workspaceId: true }).extend({
  messageId: idSchema.optional(),
  actorUserId: idSchema.nullish(),
  /** Defaults to the assignee, or to every member when the conversation is unassigned. */
  recipientUserIds: z.array(idSchema).optional(),
  /** Restricts the job to the one device whose previous attempt failed. */
  retry: z.object({ authSessionId: idSchema, retryCount: z.int() }).optional(),
});
export type NotificationJob = z.infer<typeof notificationJobSchema>;

/** The job holds only IDs. It evaluates recipients, visibility and notification settings when it runs. */
export async function enqueueNotification(database: Database, job: NotificationJob, delayMs = 0): Promise<void> {
  await enqueueJob(database, NOTIFY_MEMBERS_JOB, job, { delayMs, maxAttempts: MAX_JOB_ATTEMPTS });
}
