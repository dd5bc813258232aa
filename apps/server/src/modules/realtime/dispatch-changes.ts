import { socketCloseCodes } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { loadChangedRecords, type ChangedRecords } from './changed-records';
import type { Change } from './publish-changes';
import { createRealtimeEvent } from './realtime-events';
import { encodeFrame, sendEncodedFrame } from './socket-connection';
import { closeRemovedSubscriber, refreshSubscriberAccess, type Subscriber } from './subscribers';

export async function dispatchChanges(
  context: ServerContext,
  subscribers: Subscriber[],
  changes: Change[],
): Promise<void> {
  // Records are loaded in their current state, so the batch's access changes must apply before any of its events.
  for (const change of changes) {
    await applyAccessChange(context.database, subscribers, change);
  }

  const subscribedWorkspaceIds = new Set(subscribers.map(({ member }) => member.workspaceId));
  const workspaceChanges = changes
    .filter((change) => change.type !== 'authSession.revoked')
    .filter(({ workspaceId }) => subscribedWorkspaceIds.has(workspaceId));
  const changedWorkspaceIds = new Set(workspaceChanges.map(({ workspaceId }) => workspaceId));
  const recipients = subscribers.filter(({ member }) => changedWorkspaceIds.has(member.workspaceId));
  const recipientUserIds = new Set(recipients.map(({ member }) => member.userId));
  const records = await loadChangedRecords(context, workspaceChanges, [...recipientUserIds]);

  // Corking writes all the frames of a socket with one system call.
  recipients.forEach(({ tcpSocket }) => tcpSocket.cork());
  try {
    for (const change of workspaceChanges) {
      const workspaceRecipients = recipients.filter(({ member }) => member.workspaceId === change.workspaceId);
      sendChange(change, records, workspaceRecipients);
    }
  } finally {
    recipients.forEach(({ tcpSocket }) => tcpSocket.uncork());
  }
}

/** A payload that several recipients share is encoded once. */
function sendChange(change: Change, records: ChangedRecords, recipients: Subscriber[]): void {
  const framesByPayload = new Map<object, Buffer>();
  for (const { socket, member } of recipients) {
    const event = createRealtimeEvent(change, records, member);
    if (event !== undefined) {
      const frame = framesByPayload.get(event.payload) ?? encodeFrame(event);
      framesByPayload.set(event.payload, frame);
      sendEncodedFrame(socket, frame);
    }
  }
}

async function applyAccessChange(database: Database, subscribers: Subscriber[], change: Change): Promise<void> {
  if (change.type === 'authSession.revoked') {
    subscribers
      .filter(({ member }) => member.authSessionId === change.authSessionId)
      .forEach(({ socket }) => socket.close(socketCloseCodes.invalidAccessToken));
  }
  if (change.type === 'membership.removed') {
    subscribers
      .filter(({ member }) => member.workspaceId === change.workspaceId && member.userId === change.userId)
      .forEach(closeRemovedSubscriber);
  }
  if (change.type === 'access.changed') {
    const affectedSubscribers = subscribers.filter(({ member }) => member.workspaceId === change.workspaceId);
    await Promise.all(affectedSubscribers.map((subscriber) => refreshSubscriberAccess(database, subscriber)));
  }
}
