import {
  idSchema,
  storableTextSchema,
  type Contact,
  type ContactListQuery,
  type Language,
  type Page,
} from '@inbox/domain';
import { sql, type AliasableExpression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../../database/database';
import { isAnyOf } from '../../database/key-lookup';
import { createPage, decodeCursor } from '../../database/pagination';
import type { ContactRow } from '../../database/tables/contacts';
import { createContactNotFoundError } from './contact-access';
import { createContactSearchPredicate } from './contact-search';

type ContactQuery = SelectQueryBuilder<Tables, 'contacts', ContactRow>;
type ContactDetailsRow = ContactRow & Pick<Contact, 'tagIds' | 'channels'>;
type SortedContactRow = ContactDetailsRow & { sortKey: string };

interface PageOptions {
  sortKey: RawBuilder<string>;
  rowCount: number;
}

const SEARCH_SCAN_ROW_COUNT = 500;

const sortKeySchema = z.tuple([storableTextSchema, idSchema]);
const sortKeysByLanguage: Record<Language, RawBuilder<string>> = {
  en: sql`contacts.sort_name`,
  ar: sql`get_arabic_sort_name(contacts.sort_name)`,
};

const detailColumns = [
  sql<string[]>`array(select tag_id from contact_tags where contact_id = contacts.id order by tag_id)`.as('tagIds'),
  sql<Contact['channels']>`to_json(array(
    select json_build_object('channelId', channels.id, 'channelType', channels.type, 'username', username)
    from contact_channels join channels on channels.id = contact_channels.channel_id
    where contact_id = contacts.id
    order by channels.created_at
  ))`.as('channels'),
];

export async function getContact(database: Database, workspaceId: string, contactId: string): Promise<Contact> {
  const row = await selectContacts(database)
    .where('id', '=', contactId)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createContactNotFoundError(contactId));
  return serializeContact(row);
}

/** Loads contacts of any workspace. The caller decides who may receive each one. */
export async function loadContacts(database: Database, contactIds: string[]): Promise<Contact[]> {
  const rows = await selectContacts(database).where(isAnyOf('id', contactIds)).execute();
  return rows.map(serializeContact);
}

export async function listContacts(
  database: Database,
  workspaceId: string,
  { search, tagId, blocked, language = 'en', cursor, limit }: ContactListQuery,
): Promise<Page<Contact>> {
  const sortKey = sortKeysByLanguage[language];
  let query = database.selectFrom('contacts').selectAll().where('workspaceId', '=', workspaceId);
  if (tagId !== undefined) {
    query = query.where('id', 'in', database.selectFrom('contactTags').select('contactId').where('tagId', 'in', tagId));
  }
  if (blocked !== undefined) {
    query = query.where('blocked', '=', blocked);
  }
  if (cursor !== undefined) {
    const [lastSortKey, lastId] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<SqlBool>`(${sortKey}, contacts.id) > (${lastSortKey}, ${lastId})`);
  }

  const pageOptions = { sortKey, rowCount: limit + 1 };
  const rows = search
    ? await searchContacts(database, query, search, pageOptions)
    : await loadFirstContacts(database, query, pageOptions);
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.sortKey, row.id]);
  return { items: items.map(serializeContact), nextCursor };
}

/**
 * Frequent text fills the page from the first contacts. Other text uses the trigram index, because its matches can be
 * far into the alphabet. `offset 0` keeps the planner from scanning in name order to reach them.
 */
async function searchContacts(
  database: Database,
  candidates: ContactQuery,
  search: string,
  options: PageOptions,
): Promise<SortedContactRow[]> {
  const isMatch = createContactSearchPredicate(search);
  const firstCandidates = candidates.orderBy(options.sortKey).orderBy('id').limit(SEARCH_SCAN_ROW_COUNT);
  const firstMatches = database.selectFrom(firstCandidates.as('contacts')).selectAll().where(isMatch);
  const rows = await loadFirstContacts(database, firstMatches, options);
  if (rows.length === options.rowCount) {
    return rows;
  }
  return loadFirstContacts(database, candidates.where(isMatch).offset(0), options);
}

async function loadFirstContacts(
  database: Database,
  contacts: AliasableExpression<ContactRow>,
  { sortKey, rowCount }: PageOptions,
): Promise<SortedContactRow[]> {
  return database
    .selectFrom(contacts.as('contacts'))
    .selectAll()
    .select([...detailColumns, sortKey.as('sortKey')])
    .orderBy('sortKey')
    .orderBy('id')
    .limit(rowCount)
    .execute();
}

function selectContacts(database: Database): SelectQueryBuilder<Tables, 'contacts', ContactDetailsRow> {
  return database.selectFrom('contacts').selectAll().select(detailColumns);
}

function serializeContact(row: ContactDetailsRow): Contact {
  const { id, workspaceId, name, phone, email, blocked, customValues, tagIds, channels, version } = row;
  const createdAt = row.createdAt.toISOString();
  const updatedAt = row.updatedAt.toISOString();
  return {
    id,
    workspaceId,
    name,
    phone,
    email,
    blocked,
    customValues,
    tagIds,
    channels,
    createdAt,
    updatedAt,
    version,
  };
}
