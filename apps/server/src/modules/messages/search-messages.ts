import { normalizeSearchText, type MessageSearchQuery, type MessageSearchResult, type Page } from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { escapeLikePattern } from '../../database/like-pattern';
import { createPage, decodeCursor, timeSortKeySchema } from '../../database/pagination';
import type { MessageRow } from '../../database/tables/conversations';
import { createVisibilityPredicate, type WorkspaceViewer } from '../conversations/conversation-access';
import { loadConversationDetailsById, toConversation } from '../conversations/conversation-details';
import { loadMessagesById } from './load-messages';

const RECENT_MESSAGE_COUNT = 10_000;
/** The scan is extended by this factor when the rate of recent matches shows that it will then fill the page. */
const EXTENDED_SCAN_FACTOR = 10;
/** The trigram index can only look up text that has three consecutive letters or digits. */
const TRIGRAM_PATTERN = /[\p{Letter}\p{Number}]{3}/u;

type Match = Pick<MessageRow, 'id' | 'conversationId' | 'createdAt'>;

export async function searchMessages(
  context: ServerContext,
  viewer: WorkspaceViewer,
  query: MessageSearchQuery,
): Promise<Page<MessageSearchResult>> {
  const search = normalizeSearchText(query.search);
  const matches = search === '' ? [] : await findMatches(context.database, viewer, { ...query, search });
  const page = createPage(matches, query.limit, ({ createdAt, id }) => [createdAt, id]);

  const messageIds = page.items.map(({ id }) => id);
  const conversationIds = page.items.map(({ conversationId }) => conversationId);
  const [messagesById, conversationsById] = await Promise.all([
    loadMessagesById(context, messageIds),
    loadConversationDetailsById(context.database, conversationIds, [viewer.userId]),
  ]);

  const items = page.items.flatMap(({ id, conversationId }) => {
    const message = messagesById.get(id);
    const details = conversationsById.get(conversationId);
    return message && details ? { message, conversation: toConversation(details, viewer.userId) } : [];
  });
  return { ...page, items };
}

/**
 * A frequent word fills the page from the recent messages, where the trigram index would return a large part of the
 * table. Other text uses the index, and text that the index cannot look up is found only in the recent messages.
 */
async function findMatches(
  database: Database,
  viewer: WorkspaceViewer,
  { search, limit, cursor }: MessageSearchQuery,
): Promise<Match[]> {
  const containsSearch = sql<SqlBool>`normalized_body like ${`%${escapeLikePattern(search)}%`}`;
  let searchableMessages = database
    .selectFrom('messages')
    .select(['id', 'conversationId', 'createdAt', 'normalizedBody'])
    .where('workspaceId', '=', viewer.workspaceId);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, timeSortKeySchema);
    searchableMessages = searchableMessages.where(sql<SqlBool>`(created_at, id) < (${createdAt}, ${id})`);
  }

  function findVisibleMatches(candidates: typeof searchableMessages): Promise<Match[]> {
    return database
      .selectFrom(candidates.as('candidates'))
      .innerJoin('conversations', 'conversations.id', 'candidates.conversationId')
      .select(['candidates.id', 'candidates.conversationId', 'candidates.createdAt'])
      .where(containsSearch)
      .where(createVisibilityPredicate(viewer))
      .orderBy(sql`candidates.created_at desc, candidates.id desc`)
      .limit(limit + 1)
      .execute();
  }

  const newestMessages = searchableMessages
    .where('normalizedBody', 'is not', null)
    .orderBy(sql`created_at desc, id desc`);
  let matches = await findVisibleMatches(newestMessages.limit(RECENT_MESSAGE_COUNT));
  if (matches.length <= limit && matches.length * EXTENDED_SCAN_FACTOR > limit) {
    matches = await findVisibleMatches(newestMessages.limit(RECENT_MESSAGE_COUNT * EXTENDED_SCAN_FACTOR));
  }
  if (matches.length > limit || !TRIGRAM_PATTERN.test(search)) {
    return matches;
  }
  // `offset 0` keeps the planner from merging the subquery and scanning the whole workspace in time order.
  return findVisibleMatches(searchableMessages.where(containsSearch).offset(0));
}
