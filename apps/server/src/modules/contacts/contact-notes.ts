import type { ContactNote, Page, PageQuery } from '@inbox/domain';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Tables } from '../../database/database';
import { createPage, decodeCursor, timeSortKeySchema } from '../../database/pagination';
import { ForbiddenError, NotFoundError } from '../../http/api-errors';
import type { AuthenticatedMember } from '../auth/authentication';
import { lockAuthorizedContact } from './contact-access';
import { applyContactChanges } from './contact-changes';
import { getContact } from './contact-queries';

export async function listContactNotes(
  database: Database,
  workspaceId: string,
  contactId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ContactNote>> {
  const contact = await getContact(database, workspaceId, contactId);
  let query = database.selectFrom('contactNotes').selectAll().where('contactId', '=', contact.id);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, timeSortKeySchema);
    query = query.where(sql<SqlBool>`(created_at, id) < (${createdAt}, ${id})`);
  }
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(serializeNote), limit, (note) => [note.createdAt, note.id]);
}

/** A change to the notes publishes a new version of the contact, so that clients reload them. */
export async function createContactNote(
  { database, clock }: ServerContext,
  member: AuthenticatedMember,
  contactId: string,
  body: string,
): Promise<ContactNote> {
  return database.transaction().execute(async (transaction) => {
    const contact = await lockAuthorizedContact(transaction, member.workspaceId, contactId);
    const note = await transaction
      .insertInto('contactNotes')
      .values({ contactId, authorId: member.userId, body, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await applyContactChanges(transaction, contact, {}, clock.now());
    return serializeNote(note);
  });
}

export async function deleteContactNote(
  { database, clock }: ServerContext,
  member: AuthenticatedMember,
  contactId: string,
  noteId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const contact = await lockAuthorizedContact(transaction, member.workspaceId, contactId);
    const { authorId } = await transaction
      .selectFrom('contactNotes')
      .select('authorId')
      .where('id', '=', noteId)
      .where('contactId', '=', contactId)
      .executeTakeFirstOrThrow(() => new NotFoundError('not_found', `Note not found: noteId=${noteId}`));
    if (authorId !== member.userId && member.role !== 'admin') {
      throw new ForbiddenError('note_not_deletable', `Only its author or an administrator can delete noteId=${noteId}`);
    }

    await transaction.deleteFrom('contactNotes').where('id', '=', noteId).execute();
    await applyContactChanges(transaction, contact, {}, clock.now());
  });
}

function serializeNote(row: Selectable<Tables['contactNotes']>): ContactNote {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
