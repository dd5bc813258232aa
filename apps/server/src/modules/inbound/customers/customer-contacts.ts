import { randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH, normalizeSearchText, truncateText } from '@inbox/domain';
import { compact } from 'es-toolkit/array';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { InboundCustomer } from '../../../channels/inbound-event';
import { getContactPhones } from '../../../channels/whatsapp/phone-forms';
import { createBulkInsert } from '../../../database/bulk-writes';
import type { Tables, Transaction } from '../../../database/database';
import { isAnyOf } from '../../../database/key-lookup';
import type { ContactRow } from '../../../database/tables/contacts';

export interface CustomerWithContact extends InboundCustomer {
  contactId: string;
}

/** Gives each customer the locked contact that has their phone number, or else a new contact. */
export async function findOrCreateContacts(
  transaction: Transaction,
  workspaceId: string,
  customers: InboundCustomer[],
  now: Date,
): Promise<CustomerWithContact[]> {
  const allPhones = customers.flatMap(({ externalPhone }) => getContactPhones(externalPhone));
  const savedContacts = await selectContactsByPhone(transaction, workspaceId, allPhones).forNoKeyUpdate().execute();
  const contactIdsByPhone = new Map(savedContacts.map(({ id, phone }) => [phone, id]));

  const customersWithContacts: CustomerWithContact[] = [];
  const newContacts: Insertable<Tables['contacts']>[] = [];
  for (const customer of customers) {
    const phones = getContactPhones(customer.externalPhone);
    const [savedContactId] = compact(phones.map((phone) => contactIdsByPhone.get(phone)));
    const contactId = savedContactId ?? randomUUID();
    customersWithContacts.push({ contactId, ...customer });
    if (savedContactId === undefined) {
      const name = toContactName(customer.name ?? customer.username);
      newContacts.push({
        id: contactId,
        workspaceId,
        name,
        normalizedName: normalizeSearchText(name),
        phone: phones[0],
        email: customer.email,
        createdAt: now,
        updatedAt: now,
      });
    }
  }

  if (newContacts.length > 0) {
    await createBulkInsert('contacts', newContacts).execute(transaction);
  }
  return customersWithContacts;
}

/** Returns `externalPhone` as E.164, or undefined when it is not a phone number or a contact already has it. */
export async function findUnusedPhone(
  transaction: Transaction,
  workspaceId: string,
  externalPhone: string | null,
): Promise<string | undefined> {
  const phones = getContactPhones(externalPhone);
  const owner = await selectContactsByPhone(transaction, workspaceId, phones).executeTakeFirst();
  return owner === undefined ? phones[0] : undefined;
}

export function toContactName(profileName = ''): string {
  return truncateText(profileName.trim(), MAX_NAME_LENGTH);
}

function selectContactsByPhone(
  transaction: Transaction,
  workspaceId: string,
  phones: string[],
): SelectQueryBuilder<Tables, 'contacts', Pick<ContactRow, 'id' | 'phone'>> {
  return transaction
    .selectFrom('contacts')
    .select(['id', 'phone'])
    .where('workspaceId', '=', workspaceId)
    .where(isAnyOf('phone', phones, 'text'));
}
