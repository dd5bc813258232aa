import { canViewConversation, type RealtimeEvent, type Viewer } from '@inbox/domain';
import { toConversation, type ConversationDetails } from '../conversations/conversation-details';
import type { ChangedRecords } from './changed-records';
import type { Change } from './publish-changes';

/** Returns the event that `viewer` receives for a change in their workspace, or undefined when they receive none. */
export function createRealtimeEvent(
  change: Change,
  records: ChangedRecords,
  viewer: Viewer,
): RealtimeEvent | undefined {
  switch (change.type) {
    case 'message.new':
    case 'message.updated': {
      const message = records.messagesById.get(change.messageId);
      const details = findVisibleConversation(records, viewer, change.conversationId);
      return details && message && { type: change.type, payload: message };
    }
    case 'conversation.updated': {
      const details = records.conversationsById.get(change.conversationId);
      return details && createConversationEvent(details, viewer, change.previousAssigneeId);
    }
    case 'conversation.removed':
      return { type: change.type, payload: { id: change.conversationId, version: change.version } };
    case 'readState.updated': {
      const details = findVisibleConversation(records, viewer, change.conversationId);
      const isRecipient = details !== undefined && change.userId === viewer.userId;
      return isRecipient ? { type: change.type, payload: toConversation(details, viewer.userId).readState } : undefined;
    }
    case 'presence.updated': {
      const details = findVisibleConversation(records, viewer, change.presence.conversationId);
      const isRecipient = details !== undefined && change.presence.userId !== viewer.userId;
      return isRecipient ? { type: change.type, payload: change.presence } : undefined;
    }
    case 'contact.updated': {
      const contact = records.contactsById.get(change.contactId);
      return contact && { type: change.type, payload: contact };
    }
    case 'contact.removed':
      return { type: change.type, payload: { id: change.contactId } };
    case 'resource.changed': {
      const isRecipient = change.recipientUserId === undefined || change.recipientUserId === viewer.userId;
      return isRecipient ? { type: change.type, payload: { resource: change.resource } } : undefined;
    }
    default:
      return undefined;
  }
}

function findVisibleConversation(
  { conversationsById }: ChangedRecords,
  viewer: Viewer,
  conversationId: string,
): ConversationDetails | undefined {
  const details = conversationsById.get(conversationId);
  return details && canViewConversation(viewer, details.conversation) ? details : undefined;
}

function createConversationEvent(
  details: ConversationDetails,
  viewer: Viewer,
  previousAssigneeId = details.conversation.assigneeId,
): RealtimeEvent | undefined {
  const { conversation } = details;
  if (canViewConversation(viewer, conversation)) {
    return { type: 'conversation.updated', payload: toConversation(details, viewer.userId) };
  }
  if (canViewConversation(viewer, { assigneeId: previousAssigneeId })) {
    return { type: 'conversation.removed', payload: { id: conversation.id, version: conversation.version } };
  }
  return undefined;
}
