import { emailSchema, nameSchema, parsePhoneInput, type AnswerTarget, type ValueFormat } from '@inbox/domain';
import type { Transaction } from '../../database/database';
import type { ContactRow } from '../../database/tables/contacts';
import { getCustomFields } from './attributes/custom-fields';
import { applyContactChanges, findContactIdByPhone, insertContactTags, type ContactChanges } from './contact-changes';
import { parseCustomValue } from './value-parsing/parse-custom-value';

/** An ambiguous date or number counts as an invalid answer, so that no wrong value is stored. */
const ANSWER_FORMAT: ValueFormat = { dateOrder: null, decimalSeparator: null };

/** Returns false when `answer` is not a valid value for `target`. The contact must be locked by `transaction`. */
export async function saveFlowAnswer(
  transaction: Transaction,
  { contactId, target, answer, now }: { contactId: string; target: AnswerTarget; answer: string; now: Date },
): Promise<boolean> {
  const contact = await getContactRow(transaction, contactId);
  const changes = await parseAnswer(transaction, contact, target, answer.trim());
  if (changes === null) {
    return false;
  }
  await applyContactChanges(transaction, contact, changes, now);
  return true;
}

/** The contact must be locked by `transaction`. */
export async function addContactTag(
  transaction: Transaction,
  { contactId, tagId, now }: { contactId: string; tagId: string; now: Date },
): Promise<void> {
  const contact = await getContactRow(transaction, contactId);
  await insertContactTags(transaction, contact, [tagId]);
  await applyContactChanges(transaction, contact, {}, now);
}

async function getContactRow(transaction: Transaction, contactId: string): Promise<ContactRow> {
  return transaction.selectFrom('contacts').selectAll().where('id', '=', contactId).executeTakeFirstOrThrow();
}

/** Returns null for an invalid answer, and no changes for a valid answer that must not be stored. */
async function parseAnswer(
  transaction: Transaction,
  contact: ContactRow,
  target: AnswerTarget,
  answer: string,
): Promise<ContactChanges | null> {
  switch (target.type) {
    case 'name': {
      const { data: name } = nameSchema.safeParse(answer);
      return name === undefined ? null : { name: contact.isNameEdited ? contact.name : name };
    }
    case 'email': {
      const { data: email } = emailSchema.safeParse(answer);
      return email === undefined ? null : { email };
    }
    case 'phone':
      return parsePhoneAnswer(transaction, contact, answer);
    case 'custom_field':
      return parseCustomFieldAnswer(transaction, contact, target.customFieldId, answer);
  }
}

/** A number that belongs to another contact is accepted but not stored, so the customer learns nothing about it. */
async function parsePhoneAnswer(
  transaction: Transaction,
  { workspaceId }: ContactRow,
  answer: string,
): Promise<ContactChanges | null> {
  const { country } = await transaction
    .selectFrom('workspaces')
    .select('country')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const result = parsePhoneInput(answer, country);
  if (!result.isValid) {
    return null;
  }
  const existingContactId = await findContactIdByPhone(transaction, workspaceId, result.phone);
  return existingContactId === undefined ? { phone: result.phone } : {};
}

async function parseCustomFieldAnswer(
  transaction: Transaction,
  contact: ContactRow,
  customFieldId: string,
  answer: string,
): Promise<ContactChanges | null> {
  const fields = await getCustomFields(transaction, contact.workspaceId);
  const field = fields.find(({ id }) => id === customFieldId);
  if (field === undefined) {
    return {};
  }
  const result = parseCustomValue(field, answer, ANSWER_FORMAT);
  return result.isValid ? { customValues: { ...contact.customValues, [field.id]: result.value } } : null;
}
