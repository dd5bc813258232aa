import { socketCloseCodes, type Presence } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { Change } from '../../realtime/publish-changes';
import { getStaffReadSequence } from '../visitor-conversation';
import { loadVisitorMessages, selectVisibleMessages } from '../visitor-messages';
import { resolveConversationIds, sendToVisitor, type VisitorSubscriber } from './visitor-subscribers';

export async function dispatchVisitorChanges(
  context: ServerContext,
  subscribers: VisitorSubscriber[],
  changes: Change[],
): Promise<void> {
  if (changes.some(({ type }) => type === 'message.new')) {
    await resolveConversationIds(context.database, subscribers);
  }

  for (const change of changes) {
    const conversationId = getChangedConversationId(change);
    const recipients = subscribers.filter((subscriber) => subscriber.conversationId === conversationId);
    if (recipients.length > 0) {
      await dispatchChange(context, recipients, change);
    }
  }
}

function getChangedConversationId(change: Change): string | null {
  if (change.type === 'presence.updated') {
    return change.presence.conversationId;
  }
  return 'conversationId' in change ? change.conversationId : null;
}

async function dispatchChange(context: ServerContext, recipients: VisitorSubscriber[], change: Change): Promise<void> {
  const { database } = context;
  switch (change.type) {
    case 'message.new':
    case 'message.updated': {
      const messageQuery = selectVisibleMessages(database).where('id', '=', change.messageId);
      const [payload] = await loadVisitorMessages(context, messageQuery);
      if (payload !== undefined) {
        recipients.forEach((recipient) => sendToVisitor(recipient, { type: 'message.updated', payload }));
      }
      return;
    }
    case 'readState.updated': {
      const payload = { staffReadSequence: await getStaffReadSequence(database, change.conversationId) };
      recipients.forEach((recipient) => sendToVisitor(recipient, { type: 'readState.updated', payload }));
      return;
    }
    case 'presence.updated':
      recipients.forEach((recipient) => forwardStaffTyping(recipient, change.presence));
      return;
    case 'conversation.removed':
      // The widget reconnects and replaces its history with the empty one.
      recipients.forEach(({ socket }) => socket.close(socketCloseCodes.serviceRestart));
      return;
    default:
      return;
  }
}

/** Viewing a conversation and writing a note send no frame, unless they end the typing that the visitor sees. */
function forwardStaffTyping(subscriber: VisitorSubscriber, { userId, activity }: Presence): void {
  const isTyping = activity === 'typing';
  if (userId !== null && (isTyping || userId === subscriber.typingUserId)) {
    subscriber.typingUserId = isTyping ? userId : undefined;
    sendToVisitor(subscriber, { type: 'typing.updated', payload: { isTyping } });
  }
}
