import { canViewConversation, type RealtimeEvent, type Viewer } from '@inbox/domain';
import { getReadState, toConversation, type ConversationDetails } from '../conversations/conversation-details';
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
      const conversation = findVisibleConversation(records, viewer, change.conversationId);
      return conversation && message && { type: change.type, payload: message };
    }
    case 'conversation.updated': {
      const conversation = records.conversationsById.get(change.conversationId);
      return conversation && createConversationEvent(records, conversation, viewer, change.previousAssigneeId);
    }
    case 'conversation.removed':
      return { type: change.type, payload: { id: change.conversationId, version: change.version } };
    case 'readState.updated': {
      const conversation = findVisibleConversation(records, viewer, change.conversationId);
      const isRecipient = conversation !== undefined && change.userId === viewer.userId;
      return isRecipient ? { type: change.type, payload: getReadState(conversation, viewer.userId) } : undefined;
    }
    case 'presence.updated': {
      const conversation = findVisibleConversation(records, viewer, change.presence.conversationId);
      const isRecipient = conversation !== undefined && change.presence.userId !== viewer.userId;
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
  const conversation = conversationsById.get(conversationId);
  return conversation && canViewConversation(viewer, conversation) ? conversation : undefined;
}

function createConversationEvent(
  { unopenedConversationsById }: ChangedRecords,
  conversation: ConversationDetails,
  viewer: Viewer,
  previousAssigneeId = conversation.assigneeId,
): RealtimeEvent | undefined {
  if (canViewConversation(viewer, conversation)) {
    const hasReadState = conversation.readStatesByUserId?.[viewer.userId] !== undefined;
    const sharedPayload = hasReadState ? undefined : unopenedConversationsById.get(conversation.id);
    return { type: 'conversation.updated', payload: sharedPayload ?? toConversation(conversation, viewer.userId) };
  }
  if (canViewConversation(viewer, { assigneeId: previousAssigneeId })) {
    return { type: 'conversation.removed', payload: { id: conversation.id, version: conversation.version } };
  }
  return undefined;
}
