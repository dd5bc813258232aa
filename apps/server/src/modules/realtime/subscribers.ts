import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import { canViewAllConversations, socketCloseCodes, type ServerFrame } from '@inbox/domain';
import type { Database } from '../../database/database';
import type { AuthenticatedMember } from '../auth/authentication';
import { sendFrame } from './socket-connection';

export interface Subscriber {
  socket: WebSocket;
  tcpSocket: Socket;
  member: AuthenticatedMember;
}

export function sendToSubscriber({ socket }: Subscriber, frame: ServerFrame): void {
  sendFrame(socket, frame);
}

export function closeRemovedSubscriber(subscriber: Subscriber): void {
  sendToSubscriber(subscriber, { type: 'membership.removed', payload: { workspaceId: subscriber.member.workspaceId } });
  subscriber.socket.close(socketCloseCodes.workspaceNotFound);
}

/** Checks the auth session, not the access token, because the expiry of a token must not interrupt the socket. */
export async function refreshSubscriberAccess(database: Database, subscriber: Subscriber): Promise<void> {
  const { authSessionId, workspaceId } = subscriber.member;
  const access = await database
    .selectFrom('authSessions')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'authSessions.userId')
        .on('memberships.workspaceId', '=', workspaceId)
        .on('memberships.removedAt', 'is', null),
    )
    .leftJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .select(['memberships.role', 'workspaces.agentVisibility'])
    .where('authSessions.id', '=', authSessionId)
    .executeTakeFirst();
  if (access === undefined) {
    subscriber.socket.close(socketCloseCodes.invalidAccessToken);
    return;
  }
  const { role, agentVisibility } = access;
  if (role === null || agentVisibility === null) {
    closeRemovedSubscriber(subscriber);
    return;
  }

  const previousMember = subscriber.member;
  subscriber.member = { ...previousMember, role, agentVisibility };
  if (canViewAllConversations(previousMember) !== canViewAllConversations(subscriber.member)) {
    sendToSubscriber(subscriber, { type: 'resource.changed', payload: { resource: 'conversations' } });
  }
}
