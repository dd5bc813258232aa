import { channelCapabilities, type Conversation, type StartConversationRequest } from '@inbox/domain';
import type { ConnectedChannel } from '../../../channels/channel-adapter';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { ContactRow } from '../../../database/tables/contacts';
import type { ConversationRow } from '../../../database/tables/conversations';
import { ConflictError, InvalidRequestError } from '../../../http/api-errors';
import { getAuthorizedChannel } from '../../channels/connected-channels';
import { lockAuthorizedContact } from '../../contacts/contact-access';
import { openPhoneConversation } from '../../inbound/customers/customer-conversations';
import type { WorkspaceViewer } from '../conversation-access';
import { getVisibleConversation } from '../conversation-details';

/** Returns the contact's conversation on the channel, and creates an empty one when there is none. */
export async function startConversation(
  context: ServerContext,
  viewer: WorkspaceViewer,
  { contactId, channelId }: StartConversationRequest,
): Promise<Conversation> {
  const channel = await getAuthorizedChannel(context, viewer.workspaceId, channelId);

  return context.database.transaction().execute(async (transaction) => {
    const contact = await lockAuthorizedContact(transaction, viewer.workspaceId, contactId);
    const existingConversation = await transaction
      .selectFrom('conversations')
      .select('id')
      .where('contactId', '=', contactId)
      .where('channelId', '=', channelId)
      .orderBy('lastMessageAt', 'desc')
      .executeTakeFirst();
    const { id } =
      existingConversation ?? (await createConversation(transaction, channel, contact, context.clock.now()));
    return getVisibleConversation(transaction, viewer, id);
  });
}

async function createConversation(
  transaction: Transaction,
  channel: ConnectedChannel,
  { id, phone }: ContactRow,
  now: Date,
): Promise<ConversationRow> {
  if (!channelCapabilities[channel.type].supportsTemplates) {
    throw new InvalidRequestError('kind_not_supported', `The customer must write first on channelType=${channel.type}`);
  }
  if (!channel.active) {
    throw new ConflictError('channel_inactive', `channelId=${channel.id} is deactivated`);
  }
  if (phone === null) {
    throw new ConflictError('contact_has_no_phone', `contactId=${id} has no phone number`);
  }
  return openPhoneConversation(transaction, channel, { id, phone }, now);
}
