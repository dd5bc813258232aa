import { canViewConversation, type ContactDeletionPlan } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database';
import { ForbiddenError } from '../../http/api-errors';
import type { AuthenticatedMember } from '../auth/authentication';
import { lockContactConversations, removeContactConversations } from '../conversations/contact-conversations';
import { publishChanges } from '../realtime/publish-changes';
import { lockAuthorizedContact } from './contact-access';

export async function getContactDeletionPlan(
  database: Database,
  member: AuthenticatedMember,
  contactId: string,
): Promise<ContactDeletionPlan> {
  const conversationIds = sql`select id from conversations where contact_id = ${contactId}`;
  const messageIds = sql`select id from messages where conversation_id in (${conversationIds}) and kind <> 'system'`;

  return database.transaction().execute(async (transaction) => {
    await lockDeletableContact(transaction, member, contactId);
    return transaction
      .selectNoFrom([
        sql<number>`(select count(*)::int from (${conversationIds}) as erased)`.as('conversationCount'),
        sql<number>`(select count(*)::int from (${messageIds}) as erased)`.as('messageCount'),
        sql<number>`(select count(*)::int from media where message_id in (${messageIds}))`.as('mediaCount'),
        sql<number>`(select count(*)::int from contact_notes where contact_id = ${contactId})`.as('noteCount'),
      ])
      .executeTakeFirstOrThrow();
  });
}

/** Foreign keys delete the contact's notes, tags and channel identities, and detach its media for deletion. */
export async function deleteContact(database: Database, member: AuthenticatedMember, contactId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockDeletableContact(transaction, member, contactId);
    await removeContactConversations(transaction, contactId);
    await transaction.deleteFrom('contacts').where('id', '=', contactId).execute();
    await publishChanges(transaction, [{ type: 'contact.removed', workspaceId: member.workspaceId, contactId }]);
  });
}

async function lockDeletableContact(
  transaction: Transaction,
  member: AuthenticatedMember,
  contactId: string,
): Promise<void> {
  await lockAuthorizedContact(transaction, member.workspaceId, contactId);
  const conversations = await lockContactConversations(transaction, [contactId]);
  const ownConversations = conversations.filter((conversation) => conversation.contactId === contactId);
  if (!ownConversations.every((conversation) => canViewConversation(member, conversation))) {
    throw new ForbiddenError(
      'contact_not_deletable',
      `contactId=${contactId} has a conversation that userId=${member.userId} cannot see`,
    );
  }
}
