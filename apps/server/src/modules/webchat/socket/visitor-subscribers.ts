import type { WebSocket } from '@fastify/websocket';
import type { VisitorServerFrame } from '@inbox/domain';
import type { Database } from '../../../database/database';
import { sendFrame } from '../../realtime/socket-connection';
import { findConversationIds } from '../visitor-conversation';
import type { Visitor } from '../visitor-sessions';

export interface VisitorSubscriber {
  socket: WebSocket;
  visitor: Visitor;
  /** Undefined until the visitor's first message is stored. */
  conversationId?: string;
  /** The member whose typing the visitor currently sees. */
  typingUserId?: string;
}

export function sendToVisitor({ socket }: VisitorSubscriber, frame: VisitorServerFrame): void {
  sendFrame(socket, frame);
}

/** Sets `conversationId` on each subscriber whose conversation now exists. */
export async function resolveConversationIds(database: Database, subscribers: VisitorSubscriber[]): Promise<void> {
  const unresolvedSubscribers = subscribers.filter(({ conversationId }) => conversationId === undefined);
  const visitors = unresolvedSubscribers.map(({ visitor }) => visitor);
  const conversationIdsByVisitorId = await findConversationIds(database, visitors);
  for (const subscriber of unresolvedSubscribers) {
    subscriber.conversationId ??= conversationIdsByVisitorId.get(subscriber.visitor.id);
  }
}
