import type { Conversation } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import { InvalidRequestError } from '../../../http/api-errors';
import { lockAuthorizedContact } from '../../contacts/contact-access';
import { appendSystemMessage } from '../../messages/append-message';
import { lockAuthorizedConversation, type WorkspaceViewer } from '../conversation-access';
import { getChangedConversation } from '../conversation-details';

interface Participant {
  conversationId: string;
  contactId: string;
}

/** Adding a participant twice, or removing a missing one, changes nothing. */
export async function changeParticipant(
  { database, clock }: ServerContext,
  viewer: WorkspaceViewer,
  participant: Participant,
  eventType: 'participant_added' | 'participant_removed',
): Promise<Conversation> {
  const { conversationId, contactId } = participant;
  return database.transaction().execute(async (transaction) => {
    const contact = await lockAuthorizedContact(transaction, viewer.workspaceId, contactId);
    const conversation = await lockAuthorizedConversation(transaction, viewer, conversationId);
    if (conversation.contactId === contactId) {
      throw new InvalidRequestError(
        'invalid_request',
        `contactId=${contactId} is the customer of conversationId=${conversationId}`,
      );
    }

    const writeParticipant = eventType === 'participant_added' ? insertParticipant : deleteParticipant;
    if ((await writeParticipant(transaction, participant)) !== undefined) {
      const event = { type: eventType, contactName: contact.name || (contact.phone ?? '') };
      await appendSystemMessage(transaction, conversation, { event, actorUserId: viewer.userId, now: clock.now() });
    }
    return getChangedConversation(transaction, viewer, conversationId);
  });
}

async function insertParticipant(transaction: Transaction, participant: Participant): Promise<Participant | undefined> {
  return transaction
    .insertInto('participants')
    .values(participant)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

async function deleteParticipant(transaction: Transaction, participant: Participant): Promise<Participant | undefined> {
  return transaction
    .deleteFrom('participants')
    .where('conversationId', '=', participant.conversationId)
    .where('contactId', '=', participant.contactId)
    .returningAll()
    .executeTakeFirst();
}
