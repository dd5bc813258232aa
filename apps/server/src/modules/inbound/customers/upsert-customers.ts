import { uniqWith } from 'es-toolkit/array';
import type { InboundCustomer } from '../../../channels/inbound-event';
import type { IngestScope } from '../ingest-transaction';
import { findOrCreateContacts } from './customer-contacts';
import { createConversations, getCustomerRecord, lockCustomers, type CustomerRecord } from './customer-conversations';
import { updateIdentifiers } from './customer-identity';
import { enqueueProfileLookup, updateProfile } from './customer-profile';
import { findByIdentity, hasCommonIdentifier } from './identity-matching';

/** Creates the unknown customers, stores what the webhook adds to the others, and returns their distinct locked rows. */
export async function upsertCustomers(scope: IngestScope, senders: InboundCustomer[]): Promise<CustomerRecord[]> {
  const customers = uniqWith(senders, hasCommonIdentifier);
  const knownRecords = await lockCustomers(scope.transaction, scope.channel.id, customers);
  const unknownCustomers = customers.filter((customer) => findByIdentity(knownRecords, customer) === undefined);
  const records = [...knownRecords, ...(await createCustomers(scope, unknownCustomers))];

  const usedRecords = new Set<CustomerRecord>();
  for (const customer of customers) {
    const record = getCustomerRecord(records, customer);
    if (usedRecords.has(record)) {
      // The first sender may have changed the record's identifiers. `ingestEvents` then applies the events separately.
      throw new Error(`Two senders match one customer: contactChannelId=${record.identity.id}`);
    }
    await updateCustomer(scope, record, customer);
    usedRecords.add(record);
  }
  return [...usedRecords];
}

async function createCustomers(
  { transaction, channel, now }: IngestScope,
  customers: InboundCustomer[],
): Promise<CustomerRecord[]> {
  if (customers.length === 0) {
    return [];
  }
  const customersWithContacts = await findOrCreateContacts(transaction, channel.workspaceId, customers, now);
  return createConversations(transaction, channel, customersWithContacts, now);
}

async function updateCustomer(
  { transaction, channel, adapter, now }: IngestScope,
  record: CustomerRecord,
  customer: InboundCustomer,
): Promise<void> {
  await updateIdentifiers(transaction, record, customer, now);
  await updateProfile(transaction, record, customer, now);

  const { externalUserId } = customer;
  if (adapter?.fetchProfile !== undefined && record.contact.name === '' && externalUserId !== null) {
    await enqueueProfileLookup(transaction, { channelId: channel.id, externalUserId });
  }
}
