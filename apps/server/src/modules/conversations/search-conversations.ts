import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { isAnyOf } from '../../database/key-lookup';
import type { ConversationRow } from '../../database/tables/conversations';
import { createContactSearchPredicate } from '../contacts/contact-search';

/** Text is frequent when at least this many contacts match it. */
export const FREQUENT_MATCH_COUNT = 1000;
const SCAN_ROW_COUNT = 10_000;

export type ConversationQuery = SelectQueryBuilder<Tables, 'conversations', ConversationRow>;

interface ConversationSearch<Row> {
  workspaceId: string;
  search: string;
  /** The conversations that pass every other filter, in the order of the list. */
  candidates: ConversationQuery;
  rowCount: number;
  /** Loads the first `rowCount` rows of a query, in the order of the list. */
  loadFirstRows: (query: ConversationQuery) => Promise<Row[]>;
}

/**
 * Rare text looks up the conversations of its matching contacts. Frequent text fills the page from the first
 * conversations. The planner cannot estimate a substring's matches, and its wrong choice scans the whole workspace.
 */
export async function searchConversations<Row>(
  database: Database,
  { workspaceId, search, candidates, rowCount, loadFirstRows }: ConversationSearch<Row>,
): Promise<Row[]> {
  const matchingContacts = database
    .selectFrom('contacts')
    .select('contacts.id')
    .where('contacts.workspaceId', '=', workspaceId)
    .where(createContactSearchPredicate(search));

  // `materialized` keeps the limit from turning the index lookup into a table scan.
  const firstContacts = await database
    .with(
      (cte) => cte('matches').materialized(),
      () => matchingContacts,
    )
    .selectFrom('matches')
    .select('id')
    .limit(FREQUENT_MATCH_COUNT)
    .execute();
  if (firstContacts.length < FREQUENT_MATCH_COUNT) {
    const contactIds = firstContacts.map(({ id }) => id);
    return loadFirstRows(candidates.where(isAnyOf('contactId', contactIds)));
  }

  const ownMatchingContact = matchingContacts.where(sql<SqlBool>`contacts.id = conversations.contact_id`);
  const firstCandidates = database.selectFrom(candidates.limit(SCAN_ROW_COUNT).as('conversations')).selectAll();
  const rows = await loadFirstRows(firstCandidates.where(ownMatchingContact, 'is not', null));
  if (rows.length === rowCount) {
    return rows;
  }
  return loadFirstRows(candidates.where(sql<SqlBool>`contact_id = any(array${matchingContacts})`));
}
