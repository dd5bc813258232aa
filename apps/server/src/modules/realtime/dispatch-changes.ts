import { socketCloseCodes } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { loadChangedRecords } from './changed-records';
import type { Change } from './publish-changes';
import { createRealtimeEvent } from './realtime-events';
import { closeRemovedSubscriber, refreshSubscriberAccess, sendToSubscriber, type Subscriber } from './subscribers';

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

  for (const change of workspaceChanges) {
    for (const recipient of recipients.filter(({ member }) => member.workspaceId === change.workspaceId)) {
      const event = createRealtimeEvent(change, records, recipient.member);
      if (event !== undefined) {
        sendToSubscriber(recipient, event);
      }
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
