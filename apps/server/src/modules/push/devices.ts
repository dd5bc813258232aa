import type { RegisterDeviceRequest } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { DeviceRow } from '../../database/tables/accounts';
import { BadGatewayError, ConflictError, NotFoundError, UnauthorizedError } from '../../http/api-errors';
import type { AuthenticatedUser } from '../auth/authentication';
import { countUnreadInAllWorkspaces } from '../workspaces/workspaces';
import { notificationTranslations } from './notification-translations';
import type { PushNotification, PushResult } from './push-sender';

const NETWORK_RETRY_DELAY_MS = 10_000;

/** The token moves to this session, so a user who signed out while offline gets no more pushes on the phone. */
export async function registerDevice(
  { database, clock }: ServerContext,
  authSessionId: string,
  request: RegisterDeviceRequest,
): Promise<void> {
  const device = { ...request, authSessionId, updatedAt: clock.now() };

  await database.transaction().execute(async (transaction) => {
    // The row lock serializes the registrations of one session.
    await transaction
      .selectFrom('authSessions')
      .select('id')
      .where('id', '=', authSessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new UnauthorizedError('invalid_access_token', 'The session is revoked'));
    await transaction.deleteFrom('deviceTokens').where('authSessionId', '=', authSessionId).execute();
    await transaction
      .insertInto('deviceTokens')
      .values(device)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
  });
}

export async function sendTestNotification(
  context: ServerContext,
  { userId, authSessionId }: AuthenticatedUser,
): Promise<void> {
  const device = await context.database
    .selectFrom('deviceTokens')
    .selectAll()
    .where('authSessionId', '=', authSessionId)
    .executeTakeFirstOrThrow(() => new NotFoundError('not_found', 'The session has no device token'));

  const { outcome } = await sendPush(context, device, {
    ...notificationTranslations[device.locale].test,
    badgeCount: await countUnreadInAllWorkspaces(context.database, userId),
    data: null,
  });
  if (outcome !== 'sent') {
    throw new BadGatewayError('provider_error', `Push failed: platform=${device.platform}, outcome=${outcome}`);
  }
}

/** Deletes a token that is reported as unregistered, unless the app registered it again since. */
export async function sendPush(
  { database, logger, pushSenders }: ServerContext,
  device: DeviceRow,
  notification: PushNotification,
): Promise<PushResult> {
  const { platform } = device;
  const sender = pushSenders[platform];
  if (sender === null) {
    throw new ConflictError('push_not_configured', `No push credentials are set for platform=${platform}`);
  }

  const result = await sender.send(device, notification).catch((error: unknown): PushResult => {
    logger.warn({ error, platform }, 'Push request failed');
    return { outcome: 'retryable', retryDelayMs: NETWORK_RETRY_DELAY_MS };
  });
  if (result.outcome === 'rejected') {
    logger.warn({ platform, reason: result.reason }, 'Push was rejected');
  }
  if (result.outcome === 'unregistered') {
    await database
      .deleteFrom('deviceTokens')
      .where('token', '=', device.token)
      .where('updatedAt', '<=', result.unregisteredAt ?? device.updatedAt)
      .execute();
  }
  return result;
}
