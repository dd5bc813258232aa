import { sql } from 'kysely';
import type { ConnectedChannel, CustomerIdentity } from '../../../channels/channel-adapter';
import type { InboundCustomer } from '../../../channels/inbound-event';
import { getPhoneForms } from '../../../channels/whatsapp/phone-forms';
import type { Transaction } from '../../../database/database';
import type { ContactChannelRow } from '../../../database/tables/channels';
import type { ContactRow } from '../../../database/tables/contacts';
import type { ConversationRow } from '../../../database/tables/conversations';
import { applyContactChanges } from '../../contacts/contact-changes';

type ChannelKey = Pick<ConnectedChannel, 'id' | 'workspaceId'>;

/** A customer's rows on one channel. The contact and the conversation are locked. */
export interface CustomerRecord {
  contact: Pick<ContactRow, 'id' | 'workspaceId' | 'name' | 'isNameEdited' | 'phone' | 'blocked'>;
  identity: Pick<ContactChannelRow, 'id' | 'externalUserId' | 'externalPhone' | 'username'>;
  conversation: ConversationRow;
}

/** Finds a customer by `externalUserId` first and by phone number second, in one round trip. */
export async function lockCustomer(
  transaction: Transaction,
  channelId: string,
  customer: CustomerIdentity,
): Promise<CustomerRecord | undefined> {
  const phoneForms = customer.externalPhone === null ? [] : getPhoneForms(customer.externalPhone);
  const hasUserId = sql<boolean>`external_user_id = ${customer.externalUserId}`;
  const row = await transaction
    .selectFrom('contactChannels')
    .innerJoin('contacts', 'contacts.id', 'contactChannels.contactId')
    .innerJoin('conversations', 'conversations.contactChannelId', 'contactChannels.id')
    .selectAll('conversations')
    .select(['name', 'isNameEdited', 'phone', 'blocked', 'externalUserId', 'externalPhone', 'username'])
    .where('contactChannels.channelId', '=', channelId)
    .where(sql<boolean>`(${hasUserId} or external_phone = any(${phoneForms}))`)
    .orderBy(hasUserId, (order) => order.desc().nullsLast())
    .limit(sql.lit(1))
    .forNoKeyUpdate(['contacts', 'conversations'])
    .executeTakeFirst();
  if (row === undefined) {
    return undefined;
  }

  const { name, isNameEdited, phone, blocked, externalUserId, externalPhone, username, ...conversation } = row;
  return {
    contact: { id: row.contactId, workspaceId: row.workspaceId, name, isNameEdited, phone, blocked },
    identity: { id: row.contactChannelId, externalUserId, externalPhone, username },
    conversation,
  };
}

/** Gives a locked contact an identity and an empty conversation on `channel`. */
export async function createConversation(
  transaction: Transaction,
  { id: channelId, workspaceId }: ChannelKey,
  { contact, customer }: { contact: ContactRow; customer: InboundCustomer },
  now: Date,
): Promise<CustomerRecord> {
  const contactId = contact.id;
  const { externalUserId, externalPhone, username } = customer;
  const identity = await transaction
    .insertInto('contactChannels')
    .values({ contactId, channelId, externalUserId, externalPhone, username })
    .returningAll()
    .executeTakeFirstOrThrow();
  const conversation = await transaction
    .insertInto('conversations')
    .values({ workspaceId, channelId, contactId, contactChannelId: identity.id, lastMessageAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();

  // A contact's response lists its channels, so it needs a new version.
  await applyContactChanges(transaction, contact, {}, now);
  return { contact, identity, conversation };
}

/** Returns the conversation with the E.164 number of a locked contact, and creates it if there is none. */
export async function openPhoneConversation(
  transaction: Transaction,
  channel: ChannelKey,
  { id, phone }: { id: string; phone: string },
  now: Date,
): Promise<ConversationRow> {
  const customer = { externalUserId: null, externalPhone: phone.replace('+', '') };
  const knownCustomer = await lockCustomer(transaction, channel.id, customer);
  if (knownCustomer !== undefined) {
    return knownCustomer.conversation;
  }

  const contact = await transaction.selectFrom('contacts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { conversation } = await createConversation(transaction, channel, { contact, customer }, now);
  return conversation;
}
