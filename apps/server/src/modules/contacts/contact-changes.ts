import { normalizeSearchText } from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { Database, Transaction } from '../../database/database';
import type { ContactRow } from '../../database/tables/contacts';
import { enqueueConversationRefresh } from '../conversations/contact-conversations';
import { createPublishExpression, type Change } from '../realtime/publish-changes';

export type ContactChanges = Partial<
  Pick<ContactRow, 'name' | 'isNameEdited' | 'phone' | 'email' | 'blocked' | 'customValues'>
>;

/** Stores and publishes a new version of `contact`, which must be locked by `transaction`. */
export async function applyContactChanges(
  transaction: Transaction,
  contact: Pick<ContactRow, 'id' | 'workspaceId' | 'name' | 'phone'>,
  changes: ContactChanges,
  now: Date,
): Promise<void> {
  const contactChange: Change = { type: 'contact.updated', workspaceId: contact.workspaceId, contactId: contact.id };
  const { name, phone } = await transaction
    .updateTable('contacts')
    .set({
      ...changes,
      normalizedName: changes.name === undefined ? undefined : normalizeSearchText(changes.name),
      updatedAt: now,
      version: sql`version + 1`,
    })
    .where('id', '=', contact.id)
    .returning(['name', 'phone'])
    .returning(createPublishExpression([contactChange]).as('publishedCount'))
    .executeTakeFirstOrThrow();

  if (name !== contact.name || phone !== contact.phone) {
    await enqueueConversationRefresh(transaction, contact.id);
  }
}

/** Skips a tag that the contact already has or that is not in its workspace, such as one that was just deleted. */
export async function insertContactTags(
  transaction: Transaction,
  contact: Pick<ContactRow, 'id' | 'workspaceId'>,
  tagIds: string[],
): Promise<void> {
  await sql`
    insert into contact_tags (contact_id, tag_id)
    select ${contact.id}, id from tags where workspace_id = ${contact.workspaceId} and id = any(${tagIds}) for key share
    on conflict do nothing
  `.execute(transaction);
}

export async function deleteContactTags(transaction: Transaction, contactId: string, tagIds: string[]): Promise<void> {
  await transaction
    .deleteFrom('contactTags')
    .where('contactId', '=', contactId)
    .where(sql<SqlBool>`tag_id = any(${tagIds})`)
    .execute();
}

export async function findContactIdByPhone(
  database: Database,
  workspaceId: string,
  phone: string,
): Promise<string | undefined> {
  const contact = await database
    .selectFrom('contacts')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('phone', '=', phone)
    .executeTakeFirst();
  return contact?.id;
}
