import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import pMap from 'p-map';
import type { ServerContext } from '../../context';
import { countUnreadInAllWorkspaces } from '../workspaces/workspaces';
import { sendPush } from './devices';
import { isRecipient, listMemberDevices, type MemberDevice } from './notification-recipients';
import { resolveNotifications, type ResolvedNotification } from './notification-subject';
import { composeNotificationText } from './notification-text';
import { enqueueNotifications, notificationJobSchema } from './notify-members';

const DEVICE_CONCURRENCY = 8;
const MAX_RETRY_COUNT = 4;

/** Each device receives its notifications in order. They share one badge count for each user. */
export async function sendNotifications(context: ServerContext, payload: unknown): Promise<void> {
  const { database, pushSenders } = context;
  const resolvedNotifications = await resolveNotifications(database, notificationJobSchema.parse(payload));
  const notifications = resolvedNotifications.filter((notification) => !isSuppressed(notification));
  if (notifications.length === 0) {
    return;
  }

  const devices = await listMemberDevices(database, uniq(notifications.map(({ subject }) => subject.workspaceId)));
  const reachableDevices = devices.filter(({ platform }) => pushSenders[platform] !== null);
  const getBadgeCount = memoize((userId: string) => countUnreadInAllWorkspaces(database, userId));

  async function notifyDevice(device: MemberDevice): Promise<void> {
    for (const notification of notifications.filter((candidate) => isRecipient(device, candidate))) {
      await sendToDevice(context, device, notification, await getBadgeCount(device.userId));
    }
  }
  await pMap(reachableDevices, notifyDevice, { concurrency: DEVICE_CONCURRENCY });
}

function isSuppressed({ notification, subject }: ResolvedNotification): boolean {
  return (
    notification.type === 'new_message' &&
    (subject.isContactBlocked || subject.runningFlowName !== null || subject.messageUnsentAt !== null)
  );
}

async function sendToDevice(
  context: ServerContext,
  device: MemberDevice,
  { notification, subject }: ResolvedNotification,
  badgeCount: number,
): Promise<void> {
  const { type, conversationId } = notification;
  const result = await sendPush(context, device, {
    ...composeNotificationText(type, subject, device.locale),
    badgeCount,
    data: { type, conversationId, workspaceId: subject.workspaceId },
  });

  const retryCount = notification.retry?.retryCount ?? 0;
  if (result.outcome === 'retryable' && retryCount < MAX_RETRY_COUNT) {
    const jitterFactor = 1 + Math.random() / 4;
    const delayMs = Math.round(result.retryDelayMs * 2 ** retryCount * jitterFactor);
    const retry = { authSessionId: device.authSessionId, retryCount: retryCount + 1 };
    await enqueueNotifications(context.database, [{ ...notification, retry }], delayMs);
  }
}
