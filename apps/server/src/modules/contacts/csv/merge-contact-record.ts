import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@inbox/domain';
import { union } from 'es-toolkit/array';
import type { ContactRow } from '../../../database/tables/contacts';
import { RowError, type ContactRecord } from './parse-contact-row';

export interface ImportedContact extends Pick<
  ContactRow,
  'id' | 'name' | 'normalizedName' | 'isNameEdited' | 'phone' | 'email' | 'blocked' | 'customValues'
> {
  tagIds: string[];
}

/** Finds the contact that `record` describes: by ID, phone number, email, or name when it has nothing else. */
export function findMatchingContact(record: ContactRecord, contacts: ImportedContact[]): ImportedContact | undefined {
  const contactWithId = contacts.find(({ id }) => id === record.id);
  const contactWithPhone = contacts.find(({ phone }) => phone === record.phone);
  if (contactWithId !== undefined && contactWithPhone !== undefined && contactWithId !== contactWithPhone) {
    throw new RowError('phone_in_use', 'phone');
  }
  return contactWithId ?? contactWithPhone ?? findSavedContact(record, contacts);
}

/** A customer can type any name or email, so these match only contacts that staff have saved. */
function findSavedContact(record: ContactRecord, contacts: ImportedContact[]): ImportedContact | undefined {
  const savedContacts = contacts.filter(({ isNameEdited }) => isNameEdited);
  if (record.email !== undefined) {
    return savedContacts.find(
      ({ email, phone }) => email === record.email && (phone === null || record.phone === undefined),
    );
  }
  if (record.phone !== undefined || record.name === undefined) {
    return undefined;
  }
  const recordName = normalizeSearchText(record.name);
  return savedContacts.find(
    ({ normalizedName, phone, email }) => normalizedName === recordName && phone === null && email === null,
  );
}

/** Returns `contact` with the values of `record`, or a new contact. An import never clears a value or removes a tag. */
export function mergeContactRecord(
  contact: ImportedContact | undefined,
  record: ContactRecord,
  tagIds: string[],
): ImportedContact {
  if (contact === undefined && record.name === undefined && record.phone === undefined) {
    throw new RowError('name_missing', 'name');
  }
  const storedName = contact?.name ?? '';
  const name = record.name ?? storedName;
  return {
    id: contact?.id ?? randomUUID(),
    name,
    normalizedName: normalizeSearchText(name),
    isNameEdited: contact?.isNameEdited === true || name !== storedName,
    phone: record.phone ?? contact?.phone ?? null,
    email: record.email ?? contact?.email ?? null,
    blocked: record.blocked ?? contact?.blocked ?? false,
    customValues: { ...contact?.customValues, ...record.customValues },
    tagIds: union(contact?.tagIds ?? [], tagIds),
  };
}
