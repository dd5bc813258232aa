import type { Contact, Message } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { loadContacts } from '../contacts/contact-queries';
import { loadConversationDetailsById, type ConversationDetails } from '../conversations/conversation-details';
import { loadMessagesById } from '../messages/load-messages';
import type { Change } from './publish-changes';

/** The current state of the records that a batch of changes names. A deleted record has no entry. */
export interface ChangedRecords {
  conversationsById: Map<string, ConversationDetails>;
  messagesById: Map<string, Message>;
  contactsById: Map<string, Contact>;
}

/** The number of queries does not depend on the number of changes or recipients. */
export async function loadChangedRecords(
  context: ServerContext,
  changes: Change[],
  recipientUserIds: string[],
): Promise<ChangedRecords> {
  const conversationIds = new Set<string>();
  const messageIds = new Set<string>();
  const contactIds = new Set<string>();
  for (const change of changes) {
    if ('conversationId' in change) {
      conversationIds.add(change.conversationId);
    }
    if ('messageId' in change) {
      messageIds.add(change.messageId);
    }
    if (change.type === 'presence.updated') {
      conversationIds.add(change.presence.conversationId);
    }
    if (change.type === 'contact.updated') {
      contactIds.add(change.contactId);
    }
  }

  const [conversationsById, messagesById, contacts] = await Promise.all([
    loadConversationDetailsById(context.database, [...conversationIds], recipientUserIds),
    loadMessagesById(context, [...messageIds]),
    contactIds.size === 0 ? [] : loadContacts(context.database, [...contactIds]),
  ]);
  return {
    conversationsById,
    messagesById,
    contactsById: new Map(contacts.map((contact) => [contact.id, contact])),
  };
}
