import { idSchema, notificationDataSchema } from '@inbox/domain';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';

export const NOTIFY_MEMBERS_JOB = 'notify_members';

const notificationRequestSchema = notificationDataSchema.omit({ workspaceId: true }).extend({
  messageId: idSchema.optional(),
  actorUserId: idSchema.nullish(),
  recipientUserIds: z.array(idSchema).optional(),
});
type NotificationRequest = z.infer<typeof notificationRequestSchema>;

export async function enqueueNotification(transaction: Database, request: NotificationRequest): Promise<void> {
  await enqueueJob(transaction, NOTIFY_MEMBERS_JOB, request);
}
