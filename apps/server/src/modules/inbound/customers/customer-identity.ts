import type { CustomerIdentity } from '../../../channels/channel-adapter';
import type { IdentityChangeEvent } from '../../../channels/inbound-event';
import { getContactPhones } from '../../../channels/whatsapp/phone-forms';
import type { Database, Transaction } from '../../../database/database';
import { applyContactChanges } from '../../contacts/contact-changes';
import { appendSystemMessage } from '../../messages/append-message';
import { findUnusedPhone } from './customer-contacts';
import { lockCustomer, type CustomerRecord } from './customer-conversations';

/** Stores the identifiers of `current` that `identity` does not have. Returns true when it stored a phone number. */
export async function storeNewIdentifiers(
  database: Database,
  identity: CustomerIdentity & { id: string },
  current: CustomerIdentity,
): Promise<boolean> {
  if (current.externalUserId !== identity.externalUserId) {
    await storeIdentifier(database, identity.id, 'externalUserId', current.externalUserId);
  }
  return (
    current.externalPhone !== identity.externalPhone &&
    storeIdentifier(database, identity.id, 'externalPhone', current.externalPhone)
  );
}

/** Updates the customer's identity and contact. Returns true when the phone number has changed. */
export async function updateIdentifiers(
  transaction: Transaction,
  { contact, identity }: CustomerRecord,
  current: CustomerIdentity,
  now: Date,
): Promise<boolean> {
  const hasNewPhone = await storeNewIdentifiers(transaction, identity, current);
  if (!hasNewPhone) {
    return false;
  }

  // A different number on the contact was entered by staff and is kept.
  const isPhoneFromChannel = contact.phone === null || getContactPhones(identity.externalPhone).includes(contact.phone);
  const phone = await findUnusedPhone(transaction, contact.workspaceId, current.externalPhone);
  if (isPhoneFromChannel && phone !== undefined) {
    await applyContactChanges(transaction, contact, { phone }, now);
  }
  return true;
}

export async function applyIdentityChange(
  transaction: Transaction,
  channelId: string,
  { previous, current }: IdentityChangeEvent,
  now: Date,
): Promise<void> {
  const customer = await lockCustomer(transaction, channelId, previous);
  if (customer === undefined) {
    return;
  }

  const hasNewPhone = await updateIdentifiers(transaction, customer, current, now);
  if (hasNewPhone) {
    const [phone = null] = getContactPhones(current.externalPhone);
    await appendSystemMessage(transaction, customer.conversation, {
      event: { type: 'customer_number_changed', phone },
      actorUserId: null,
      now,
    });
  }
}

/** Returns false, and stores nothing, when `value` is null or already identifies a customer on the channel. */
async function storeIdentifier(
  database: Database,
  contactChannelId: string,
  column: keyof CustomerIdentity,
  value: string | null,
): Promise<boolean> {
  if (value === null) {
    return false;
  }
  const { numUpdatedRows } = await database
    .updateTable('contactChannels')
    .set(column, value)
    .where('id', '=', contactChannelId)
    .where((where) => {
      const owners = where
        .selectFrom('contactChannels as owner')
        .select('owner.id')
        .whereRef('owner.channelId', '=', 'contactChannels.channelId')
        .where(`owner.${column}`, '=', value);
      return where.not(where.exists(owners));
    })
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
