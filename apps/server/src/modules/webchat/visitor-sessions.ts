import type { VisitorSession } from '@inbox/domain';
import { addDays } from 'date-fns/addDays';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { UnauthorizedError } from '../../http/api-errors';
import { generateToken, hashToken } from '../auth/tokens';
import { getWidgetChannel } from './widget-access';

const SESSION_IDLE_TIMEOUT_DAYS = 180;

export interface Visitor {
  id: string;
  channel: ConnectedChannel;
}

export async function createVisitorSession(
  { database, clock }: ServerContext,
  channelId: string,
): Promise<VisitorSession> {
  const visitorToken = generateToken();
  const expiresAt = addDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS);
  await database
    .insertInto('visitors')
    .values({ channelId, tokenHash: hashToken(visitorToken), expiresAt })
    .execute();
  return { visitorToken };
}

export async function authenticateVisitor(
  context: ServerContext,
  visitorToken: string,
  origin: string | undefined,
): Promise<Visitor> {
  const { id, channelId } = await context.database
    .selectFrom('visitors')
    .select(['id', 'channelId'])
    .where('tokenHash', '=', hashToken(visitorToken))
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(() => new UnauthorizedError('invalid_access_token', 'visitorToken is unknown or expired'));
  return { id, channel: await getWidgetChannel(context, channelId, origin) };
}

export async function extendVisitorSession({ database, clock }: ServerContext, visitor: Visitor): Promise<void> {
  const expiresAt = addDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS);
  await database.updateTable('visitors').set({ expiresAt }).where('id', '=', visitor.id).execute();
}

export async function deleteExpiredVisitors({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom('visitors').where('expiresAt', '<=', clock.now()).execute();
}
