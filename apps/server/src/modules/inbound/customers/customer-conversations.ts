import { sql } from 'kysely';
import type { ConnectedChannel, CustomerIdentity } from '../../../channels/channel-adapter';
import { createBulkInsert } from '../../../database/bulk-writes';
import type { Transaction } from '../../../database/database';
import { isAnyOf } from '../../../database/key-lookup';
import type { ContactChannelRow } from '../../../database/tables/channels';
import type { ContactRow } from '../../../database/tables/contacts';
import type { ConversationRow } from '../../../database/tables/conversations';
import { createPublishExpression, type Change } from '../../realtime/publish-changes';
import type { CustomerWithContact } from './customer-contacts';
import { findByIdentity, listPhoneForms } from './identity-matching';

type ChannelKey = Pick<ConnectedChannel, 'id' | 'workspaceId'>;

/** A customer's rows on one channel. The contact and the conversation are locked. */
export interface CustomerRecord {
  contact: Pick<ContactRow, 'id' | 'workspaceId' | 'name' | 'isNameEdited' | 'phone' | 'blocked'>;
  identity: Pick<ContactChannelRow, 'id' | 'externalUserId' | 'externalPhone' | 'username'>;
  conversation: ConversationRow;
}

/** Returns every record that has an identifier of one of `customers`. */
export async function lockCustomers(
  transaction: Transaction,
  channelId: string,
  customers: CustomerIdentity[],
): Promise<CustomerRecord[]> {
  const userIds = customers.flatMap(({ externalUserId }) => externalUserId ?? []);
  const phoneForms = customers.flatMap(listPhoneForms);
  const rows = await transaction
    .selectFrom('contactChannels')
    .innerJoin('contacts', 'contacts.id', 'contactChannels.contactId')
    .innerJoin('conversations', 'conversations.contactChannelId', 'contactChannels.id')
    .selectAll('conversations')
    .select(['name', 'isNameEdited', 'phone', 'blocked', 'externalUserId', 'externalPhone', 'username'])
    .where('contactChannels.channelId', '=', channelId)
    .where((where) =>
      where.or([isAnyOf('externalUserId', userIds, 'text'), isAnyOf('externalPhone', phoneForms, 'text')]),
    )
    // Transactions that lock in the same order cannot deadlock.
    .orderBy('contacts.id')
    .forNoKeyUpdate(['contacts', 'conversations'])
    .execute();

  return rows.map(
    ({ name, isNameEdited, phone, blocked, externalUserId, externalPhone, username, ...conversation }) => ({
      contact: {
        id: conversation.contactId,
        workspaceId: conversation.workspaceId,
        name,
        isNameEdited,
        phone,
        blocked,
      },
      identity: { id: conversation.contactChannelId, externalUserId, externalPhone, username },
      conversation,
    }),
  );
}

export async function lockCustomer(
  transaction: Transaction,
  channelId: string,
  customer: CustomerIdentity,
): Promise<CustomerRecord | undefined> {
  return findByIdentity(await lockCustomers(transaction, channelId, [customer]), customer);
}

/** `records` must include the record of `customer`. */
export function getCustomerRecord(records: CustomerRecord[], customer: CustomerIdentity): CustomerRecord {
  const record = findByIdentity(records, customer);
  if (record === undefined) {
    throw new Error(`Customer has no record: recordCount=${records.length}`);
  }
  return record;
}

/** Gives each customer's locked contact an identity and an empty conversation on `channel`. */
export async function createConversations(
  transaction: Transaction,
  { id: channelId, workspaceId }: ChannelKey,
  customers: CustomerWithContact[],
  now: Date,
): Promise<CustomerRecord[]> {
  const identities = customers.map(({ contactId, externalUserId, externalPhone, username }) => {
    return { channelId, contactId, externalUserId, externalPhone, username };
  });
  const contactIds = customers.map(({ contactId }) => contactId);
  const contactChanges = contactIds.map((contactId): Change => ({ type: 'contact.updated', workspaceId, contactId }));

  // A contact's response lists its channels, so it needs a new version.
  await sql`
    with new_identities as (${createBulkInsert('contactChannels', identities)} returning *),
    new_conversations as (
      insert into conversations (workspace_id, channel_id, contact_id, contact_channel_id, last_message_at)
      select ${workspaceId}::uuid, channel_id, contact_id, id, ${now}::timestamptz from new_identities
    ),
    changed_contacts as (
      update contacts set updated_at = ${now}, version = version + 1 where ${isAnyOf('id', contactIds)}
    )
    select ${createPublishExpression(contactChanges)}
  `.execute(transaction);
  return lockCustomers(transaction, channelId, customers);
}

/** Returns the conversation with the E.164 number of a locked contact, and creates it if there is none. */
export async function openPhoneConversation(
  transaction: Transaction,
  channel: ChannelKey,
  { id: contactId, phone }: { id: string; phone: string },
  now: Date,
): Promise<ConversationRow> {
  const customer = { contactId, externalUserId: null, externalPhone: phone.replace('+', '') };
  const record =
    (await lockCustomer(transaction, channel.id, customer)) ??
    getCustomerRecord(await createConversations(transaction, channel, [customer], now), customer);
  return record.conversation;
}
