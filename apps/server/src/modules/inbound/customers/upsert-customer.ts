import type { InboundCustomer } from '../../../channels/inbound-event';
import type { IngestScope } from '../ingest-transaction';
import { findOrCreateContact } from './customer-contacts';
import { createConversation, lockCustomer, type CustomerRecord } from './customer-conversations';
import { updateIdentifiers } from './customer-identity';
import { enqueueProfileLookup, updateProfile } from './customer-profile';

/** Locks the customer's rows after creating them, or after storing what the webhook adds to them. */
export async function upsertCustomer(scope: IngestScope, customer: InboundCustomer): Promise<CustomerRecord> {
  const { transaction, channel, adapter, now } = scope;
  const record = (await lockCustomer(transaction, channel.id, customer)) ?? (await createCustomer(scope, customer));
  await updateIdentifiers(transaction, record, customer, now);
  await updateProfile(transaction, record, customer, now);

  const { externalUserId } = customer;
  if (adapter?.fetchProfile !== undefined && record.contact.name === '' && externalUserId !== null) {
    await enqueueProfileLookup(transaction, { channelId: channel.id, externalUserId });
  }
  return record;
}

async function createCustomer(
  { transaction, channel, now }: IngestScope,
  customer: InboundCustomer,
): Promise<CustomerRecord> {
  const contact = await findOrCreateContact(transaction, channel.workspaceId, customer, now);
  return createConversation(transaction, channel, { contact, customer }, now);
}
