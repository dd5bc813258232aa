import pMap from 'p-map';
import type { ServerContext } from '../../context';
import { countUnreadInAllWorkspaces } from '../workspaces/workspaces';
import { sendPush } from './devices';
import { listRecipientDevices, type RecipientDevice } from './notification-recipients';
import { findNotificationSubject, type NotificationSubject } from './notification-subject';
import { composeNotificationText } from './notification-text';
import { enqueueNotification, notificationJobSchema, type NotificationJob } from './notify-members';

const DEVICE_CONCURRENCY = 4;
const MAX_RETRY_COUNT = 4;

export async function sendNotification(context: ServerContext, payload: unknown): Promise<void> {
  const job = notificationJobSchema.parse(payload);
  const subject = await findNotificationSubject(context.database, job);
  if (subject === undefined || (job.type === 'new_message' && isNewMessageSuppressed(subject))) {
    return;
  }

  const devices = await listRecipientDevices(context.database, job, subject);
  const reachableDevices = devices.filter(({ platform }) => context.pushSenders[platform] !== null);
  await pMap(reachableDevices, (device) => notifyDevice(context, job, subject, device), {
    concurrency: DEVICE_CONCURRENCY,
  });
}

function isNewMessageSuppressed(subject: NotificationSubject): boolean {
  return subject.isContactBlocked || subject.runningFlowName !== null || subject.messageUnsentAt !== null;
}

async function notifyDevice(
  context: ServerContext,
  job: NotificationJob,
  subject: NotificationSubject,
  device: RecipientDevice,
): Promise<void> {
  const result = await sendPush(context, device, {
    ...composeNotificationText(job.type, subject, device.locale),
    badgeCount: await countUnreadInAllWorkspaces(context.database, device.userId),
    data: { type: job.type, conversationId: job.conversationId, workspaceId: subject.workspaceId },
  });

  const retryCount = job.retry?.retryCount ?? 0;
  if (result.outcome === 'retryable' && retryCount < MAX_RETRY_COUNT) {
    const jitterFactor = 1 + Math.random() / 4;
    const delayMs = Math.round(result.retryDelayMs * 2 ** retryCount * jitterFactor);
    const retry = { authSessionId: device.authSessionId, retryCount: retryCount + 1 };
    await enqueueNotification(context.database, { ...job, retry }, delayMs);
  }
}
