import { clientFrameSchema, idSchema, type ClientFrame, type Presence } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { InvalidRequestError, ServiceUnavailableError } from '../../http/api-errors';
import { authenticateMember, type AuthenticatedMember } from '../auth/authentication';
import { createVisibilityPredicate } from '../conversations/conversation-access';
import { createPublishExpression } from './publish-changes';
import { receiveFrames } from './socket-connection';
import { refreshSubscriberAccess, sendToSubscriber, type Subscriber } from './subscribers';

const WORKSPACE_CHANNEL_PREFIX = 'ws:';

interface SocketRegistry {
  subscribers: Set<Subscriber>;
  changeListener: { isConnected: boolean };
}

export function handleMemberSocket(
  context: ServerContext,
  { socket, tcpSocket }: Omit<Subscriber, 'member'>,
  { subscribers, changeListener }: SocketRegistry,
): void {
  const { database, logger } = context;
  let subscriber: Subscriber | null = null;
  let viewedConversationId: string | null = null;

  async function subscribeMember(channel: string, accessToken: string): Promise<void> {
    const workspaceId = idSchema.parse(channel.slice(WORKSPACE_CHANNEL_PREFIX.length));
    const member = await authenticateMember(context, accessToken, workspaceId);
    if (!changeListener.isConnected) {
      throw new ServiceUnavailableError('service_unavailable', 'The LISTEN connection is not established');
    }
    subscriber = { socket, tcpSocket, member };
    subscribers.add(subscriber);
    sendToSubscriber(subscriber, { type: 'subscribed' });
    // A revocation that was dispatched during authentication did not reach this socket.
    await refreshSubscriberAccess(database, subscriber);
  }

  async function handleFrame(frame: ClientFrame): Promise<void> {
    if (subscriber === null && frame.type === 'subscribe') {
      await subscribeMember(frame.channel, frame.accessToken);
    } else if (subscriber === null || frame.type === 'subscribe') {
      throw new InvalidRequestError('invalid_request', `Frame is out of order: type=${frame.type}`);
    } else if (frame.type === 'ping') {
      sendToSubscriber(subscriber, { type: 'pong' });
    } else {
      viewedConversationId = frame.activity === 'left' ? null : frame.conversationId;
      await publishPresence(database, subscriber.member, frame);
    }
  }

  async function handleClose(): Promise<void> {
    if (subscriber === null) {
      return;
    }
    subscribers.delete(subscriber);
    if (viewedConversationId !== null) {
      await publishPresence(database, subscriber.member, { conversationId: viewedConversationId, activity: 'left' });
    }
  }

  receiveFrames(socket, logger, { frameSchema: clientFrameSchema, onFrame: handleFrame, onClose: handleClose });
}

/** Publishes nothing for a conversation that `member` cannot see. Presence is not stored; receivers expire it. */
async function publishPresence(
  database: Database,
  member: AuthenticatedMember,
  { conversationId, activity }: Omit<Presence, 'userId'>,
): Promise<void> {
  const { workspaceId, userId } = member;
  const presence = { conversationId, userId, activity };
  await database
    .selectFrom('conversations')
    .select(createPublishExpression([{ type: 'presence.updated', workspaceId, presence }]).as('publishedCount'))
    .where('id', '=', conversationId)
    .where(createVisibilityPredicate(member))
    .execute();
}
