import type { WebSocket } from '@fastify/websocket';
import { visitorClientFrameSchema, type Presence, type VisitorClientFrame } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/database';
import { InvalidRequestError, ServiceUnavailableError } from '../../../http/api-errors';
import { consumeAttempt } from '../../auth/rate-limits';
import { publishChanges } from '../../realtime/publish-changes';
import { receiveFrames } from '../../realtime/socket-connection';
import { applyVisitorReceipt } from '../visitor-conversation';
import { getReadLimits } from '../visitor-limits';
import { authenticateVisitor, extendVisitorSession } from '../visitor-sessions';
import { resolveConversationIds, sendToVisitor, type VisitorSubscriber } from './visitor-subscribers';

interface VisitorSocketRegistry {
  subscribers: Set<VisitorSubscriber>;
  changeListener: { isConnected: boolean };
}

export function handleVisitorSocket(
  context: ServerContext,
  socket: WebSocket,
  origin: string | undefined,
  { subscribers, changeListener }: VisitorSocketRegistry,
): void {
  const { database, logger } = context;
  let subscriber: VisitorSubscriber | null = null;
  let isVisitorTyping = false;

  async function subscribeVisitor(visitorToken: string): Promise<void> {
    const visitor = await authenticateVisitor(context, visitorToken, origin);
    await consumeAttempt(context, getReadLimits(visitor));
    await extendVisitorSession(context, visitor);
    if (!changeListener.isConnected) {
      throw new ServiceUnavailableError('service_unavailable', 'The LISTEN connection is not established');
    }
    subscriber = { socket, visitor };
    subscribers.add(subscriber);
    await resolveConversationIds(database, [subscriber]);
    sendToVisitor(subscriber, { type: 'subscribed' });
  }

  async function handleFrame(frame: VisitorClientFrame): Promise<void> {
    if (subscriber === null && frame.type === 'subscribe') {
      return subscribeVisitor(frame.visitorToken);
    }
    if (subscriber === null || frame.type === 'subscribe') {
      throw new InvalidRequestError('invalid_request', `Frame is out of order: type=${frame.type}`);
    }
    switch (frame.type) {
      case 'ping':
        sendToVisitor(subscriber, { type: 'pong' });
        return;
      case 'receipt':
        return applyVisitorReceipt(database, subscriber.visitor, frame);
      case 'typing':
        isVisitorTyping = frame.isTyping;
        return publishTyping(database, subscriber, frame.isTyping);
    }
  }

  async function handleClose(): Promise<void> {
    if (subscriber === null) {
      return;
    }
    subscribers.delete(subscriber);
    if (isVisitorTyping) {
      await publishTyping(database, subscriber, false);
    }
  }

  receiveFrames(socket, logger, { frameSchema: visitorClientFrameSchema, onFrame: handleFrame, onClose: handleClose });
}

async function publishTyping(
  database: Database,
  { visitor, conversationId }: VisitorSubscriber,
  isTyping: boolean,
): Promise<void> {
  if (conversationId === undefined) {
    return;
  }
  const presence: Presence = { conversationId, userId: null, activity: isTyping ? 'typing' : 'left' };
  await publishChanges(database, [{ type: 'presence.updated', workspaceId: visitor.channel.workspaceId, presence }]);
}
