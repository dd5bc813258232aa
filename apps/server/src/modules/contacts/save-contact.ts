import {
  normalizeSearchText,
  parsePhoneInput,
  type Contact,
  type CreateContactRequest,
  type UpdateContactRequest,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import { isUniqueViolation, type Database, type Transaction } from '../../database/database';
import { ConflictError } from '../../http/api-errors';
import type { AuthenticatedMember } from '../auth/authentication';
import { applyContactBlock } from '../conversations/contact-conversations';
import { publishChanges } from '../realtime/publish-changes';
import { lockAuthorizedContact } from './contact-access';
import {
  applyContactChanges,
  deleteContactTags,
  findContactIdByPhone,
  insertContactTags,
  type ContactChanges,
} from './contact-changes';
import { getContact } from './contact-queries';
import { mergeCustomValues, validatePhone } from './contact-validation';

export async function createContact(
  { database, clock }: ServerContext,
  member: AuthenticatedMember,
  request: CreateContactRequest,
): Promise<Contact> {
  const { workspaceId, country } = member;
  return saveContact(database, member, request.phone, async (transaction) => {
    const contact = await transaction
      .insertInto('contacts')
      .values({
        workspaceId,
        name: request.name,
        normalizedName: normalizeSearchText(request.name),
        isNameEdited: true,
        phone: validatePhone(request.phone ?? null, country, null),
        email: request.email,
        blocked: request.blocked,
        customValues: await mergeCustomValues(transaction, workspaceId, {}, request.customValues),
        createdAt: clock.now(),
        updatedAt: clock.now(),
      })
      .returning(['id', 'workspaceId'])
      .executeTakeFirstOrThrow();

    await insertContactTags(transaction, contact, request.tagIds ?? []);
    await publishChanges(transaction, [{ type: 'contact.updated', workspaceId, contactId: contact.id }]);
    return getContact(transaction, workspaceId, contact.id);
  });
}

/** Changes only the given fields and tags, so that concurrent edits of one contact do not overwrite each other. */
export async function updateContact(
  { database, clock }: ServerContext,
  member: AuthenticatedMember,
  contactId: string,
  request: UpdateContactRequest,
): Promise<Contact> {
  const { workspaceId, country } = member;
  const { name, phone, email, blocked } = request;
  return saveContact(database, member, phone, async (transaction) => {
    const contact = await lockAuthorizedContact(transaction, workspaceId, contactId);
    const changes: ContactChanges = {
      name,
      isNameEdited: contact.isNameEdited || name !== undefined,
      phone: phone === undefined ? contact.phone : validatePhone(phone, country, contact.phone),
      email,
      blocked,
      customValues: await mergeCustomValues(transaction, workspaceId, contact.customValues, request.customValues),
    };

    if (blocked !== undefined && blocked !== contact.blocked) {
      await applyContactBlock(transaction, { contactId, blocked, actorUserId: member.userId, now: clock.now() });
    }
    // Writing `phone` blocks the foreign key check of a transaction that has locked a conversation, so it comes later.
    await applyContactChanges(transaction, contact, changes, clock.now());
    await insertContactTags(transaction, contact, request.addTagIds ?? []);
    await deleteContactTags(transaction, contactId, request.removeTagIds ?? []);
    return getContact(transaction, workspaceId, contactId);
  });
}

/** Runs `writeContact` in a transaction. If `phoneInput` belongs to another contact, the error names that contact. */
async function saveContact(
  database: Database,
  { workspaceId, country }: AuthenticatedMember,
  phoneInput: string | null | undefined,
  writeContact: (transaction: Transaction) => Promise<Contact>,
): Promise<Contact> {
  try {
    return await database.transaction().execute(writeContact);
  } catch (error) {
    const parsedPhone = parsePhoneInput(phoneInput ?? '', country);
    if (!parsedPhone.isValid || !isUniqueViolation(error, 'contacts_phone_key')) {
      throw error;
    }
    const contactId = await findContactIdByPhone(database, workspaceId, parsedPhone.phone);
    throw new ConflictError('duplicate_contact', 'phone belongs to another contact', contactId ? { contactId } : {});
  }
}
