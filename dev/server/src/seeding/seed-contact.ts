import { normalizeSearchText, type CustomValue } from '@inbox/domain';
import type { Database } from '@inbox/server/database/database';
import type { ContactRow } from '@inbox/server/database/tables/contacts';
import { subMinutes } from 'date-fns/subMinutes';
import type { ContactSeed } from './seeds';

export async function seedContact(database: Database, workspaceId: string, seed: ContactSeed): Promise<ContactRow> {
  const { tags = [], customValues = {}, notes = [], ...columns } = seed;
  const contact = await database
    .insertInto('contacts')
    .values({
      ...columns,
      workspaceId,
      normalizedName: normalizeSearchText(seed.name),
      customValues: await resolveCustomValues(database, workspaceId, customValues),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const tagQuery = database.selectFrom('tags').select('id').where('workspaceId', '=', workspaceId);
  for (const label of tags) {
    const tagId = tagQuery.where('label', '=', label);
    await database.insertInto('contactTags').values({ contactId: contact.id, tagId }).execute();
  }
  for (const { author, body, minutesAgo } of notes) {
    await database
      .insertInto('contactNotes')
      .values({ contactId: contact.id, authorId: author.userId, body, createdAt: subMinutes(new Date(), minutesAgo) })
      .execute();
  }
  return contact;
}

async function resolveCustomValues(
  database: Database,
  workspaceId: string,
  valuesByKey: Record<string, CustomValue>,
): Promise<Record<string, CustomValue>> {
  const fieldQuery = database.selectFrom('customFields').select('id').where('workspaceId', '=', workspaceId);
  const valuesByFieldId: Record<string, CustomValue> = {};
  for (const [key, value] of Object.entries(valuesByKey)) {
    const field = await fieldQuery.where('key', '=', key).executeTakeFirstOrThrow();
    valuesByFieldId[field.id] = value;
  }
  return valuesByFieldId;
}
