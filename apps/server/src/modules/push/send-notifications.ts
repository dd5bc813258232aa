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
    const ownNotifications = notifications.filter((notification) => isRecipient(device, notification));
    if (ownNotifications.length > 0) {
      await sendToDevice(context, device, ownNotifications, await getBadgeCount(device.userId));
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

/** Stops when the token or the push service fails, because the remaining calls would fail too. */
async function sendToDevice(
  context: ServerContext,
  device: MemberDevice,
  notifications: ResolvedNotification[],
  badgeCount: number,
): Promise<void> {
  for (const [index, { notification, subject }] of notifications.entries()) {
    const { type, conversationId } = notification;
    const result = await sendPush(context, device, {
      ...composeNotificationText(type, subject, device.locale),
      badgeCount,
      data: { type, conversationId, workspaceId: subject.workspaceId },
    });
    if (result.outcome === 'retryable') {
      return scheduleRetry(context, device, notifications.slice(index), result.retryDelayMs);
    }
    if (result.outcome === 'unregistered') {
      return;
    }
  }
}

async function scheduleRetry(
  { database }: ServerContext,
  { authSessionId }: MemberDevice,
  unsentNotifications: ResolvedNotification[],
  baseDelayMs: number,
): Promise<void> {
  const retryCount = unsentNotifications[0]?.notification.retry?.retryCount ?? 0;
  if (retryCount >= MAX_RETRY_COUNT) {
    return;
  }
  const jitterFactor = 1 + Math.random() / 4;
  const delayMs = Math.round(baseDelayMs * 2 ** retryCount * jitterFactor);
  const retry = { authSessionId, retryCount: retryCount + 1 };
  const notifications = unsentNotifications.map(({ notification }) => ({ ...notification, retry }));
  await enqueueNotifications(database, notifications, delayMs);
}
