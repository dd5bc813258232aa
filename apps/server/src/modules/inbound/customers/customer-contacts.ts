import { MAX_NAME_LENGTH, normalizeSearchText, truncateText } from '@inbox/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { InboundCustomer } from '../../../channels/inbound-event';
import { getContactPhones } from '../../../channels/whatsapp/phone-forms';
import type { Tables, Transaction } from '../../../database/database';
import type { ContactRow } from '../../../database/tables/contacts';

/** Returns the locked contact that has the customer's phone number, or else a new contact. */
export async function findOrCreateContact(
  transaction: Transaction,
  workspaceId: string,
  customer: InboundCustomer,
  now: Date,
): Promise<ContactRow> {
  const phones = getContactPhones(customer.externalPhone);
  const savedContact = await selectContactByPhone(transaction, workspaceId, phones).forNoKeyUpdate().executeTakeFirst();
  if (savedContact !== undefined) {
    return savedContact;
  }

  const name = toContactName(customer.name ?? customer.username);
  return transaction
    .insertInto('contacts')
    .values({
      workspaceId,
      name,
      normalizedName: normalizeSearchText(name),
      phone: phones[0],
      email: customer.email,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns `externalPhone` as E.164, or undefined when it is not a phone number or a contact already has it. */
export async function findUnusedPhone(
  transaction: Transaction,
  workspaceId: string,
  externalPhone: string | null,
): Promise<string | undefined> {
  const phones = getContactPhones(externalPhone);
  const owner = await selectContactByPhone(transaction, workspaceId, phones).executeTakeFirst();
  return owner === undefined ? phones[0] : undefined;
}

export function toContactName(profileName = ''): string {
  return truncateText(profileName.trim(), MAX_NAME_LENGTH);
}

function selectContactByPhone(
  transaction: Transaction,
  workspaceId: string,
  phones: string[],
): SelectQueryBuilder<Tables, 'contacts', ContactRow> {
  return transaction
    .selectFrom('contacts')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`phone = any(${phones})`)
    .orderBy(sql`array_position(${phones}, phone)`)
    .limit(sql.lit(1));
}
