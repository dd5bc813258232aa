import type { AttributeUsage, Page, PageQuery, Tag, TagInput } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../../database/database';
import { isAfterUniqueNameCursor } from '../../../database/name-cursors';
import { createPage } from '../../../database/pagination';
import { NotFoundError } from '../../../http/api-errors';
import { changeResource, type NamedResource } from '../../realtime/change-resource';
import { publishChanges } from '../../realtime/publish-changes';
import { findFlowNamesByStep } from './attribute-usage';

const tagResource: NamedResource = { resource: 'tags', nameField: 'label', nameConstraint: 'tags_label_key' };
const tagColumns = ['id', 'label', 'color'] as const;

export async function listTags(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Tag>> {
  const rows = await database
    .selectFrom('tags')
    .select(tagColumns)
    .where('workspaceId', '=', workspaceId)
    .where(isAfterUniqueNameCursor('label', cursor))
    .orderBy('label')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.label]);
}

export async function getTags(database: Database, workspaceId: string): Promise<Tag[]> {
  return database
    .selectFrom('tags')
    .select(tagColumns)
    .where('workspaceId', '=', workspaceId)
    .orderBy('label')
    .execute();
}

export async function createTag(database: Database, workspaceId: string, input: TagInput): Promise<Tag> {
  return changeResource(database, workspaceId, tagResource, (transaction) =>
    transaction
      .insertInto('tags')
      .values({ ...input, workspaceId })
      .returning(tagColumns)
      .executeTakeFirstOrThrow(),
  );
}

export async function updateTag(
  database: Database,
  workspaceId: string,
  tagId: string,
  changes: Partial<TagInput>,
): Promise<Tag> {
  return changeResource(database, workspaceId, tagResource, async (transaction) => {
    const updatedTag = { ...(await getAuthorizedTag(transaction, workspaceId, tagId)), ...changes };
    await transaction.updateTable('tags').set(updatedTag).where('id', '=', tagId).execute();
    return updatedTag;
  });
}

export async function getTagUsage(database: Database, workspaceId: string, tagId: string): Promise<AttributeUsage> {
  await getAuthorizedTag(database, workspaceId, tagId);
  const { contactCount } = await database
    .selectFrom('contactTags')
    .select(sql<number>`count(*)::int`.as('contactCount'))
    .where('tagId', '=', tagId)
    .executeTakeFirstOrThrow();
  return { contactCount, flowNames: await findFlowNamesByStep(database, workspaceId, { tagId }) };
}

export async function deleteTag(database: Database, workspaceId: string, tagId: string): Promise<void> {
  await changeResource(database, workspaceId, tagResource, async (transaction) => {
    await getAuthorizedTag(transaction, workspaceId, tagId);
    await transaction
      .updateTable('contacts')
      .set({ version: sql`version + 1` })
      .where('id', 'in', transaction.selectFrom('contactTags').select('contactId').where('tagId', '=', tagId))
      .execute();
    await transaction.deleteFrom('tags').where('id', '=', tagId).execute();
    await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'contacts' }]);
  });
}

async function getAuthorizedTag(database: Database, workspaceId: string, tagId: string): Promise<Tag> {
  return database
    .selectFrom('tags')
    .select(tagColumns)
    .where('id', '=', tagId)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(() => new NotFoundError('not_found', `Tag not found: tagId=${tagId}`));
}
