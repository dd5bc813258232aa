import {
  canViewConversation,
  normalizeSearchText,
  type Conversation,
  type ConversationFilters,
  type ConversationListQuery,
  type Page,
} from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { encodeRecord } from '../../database/json-records';
import { createPage, decodeCursor, timeSortKeySchema } from '../../database/pagination';
import { createContactPredicate } from './contact-conversations';
import { createVisibilityPredicate, type WorkspaceViewer } from './conversation-access';
import { joinConversationRecords } from './conversation-json';
import { loadUnreadPredicate } from './read-states/unread-predicate';
import { searchConversations, type ConversationQuery } from './search-conversations';

const newestFirstOrder = sql`conversations.last_message_at desc, conversations.id desc`;
const longestWaitFirstOrder = sql`conversations.needs_reply_since, conversations.id`;

/** Each item is a `Conversation` as UTF-8 JSON. */
export async function listConversations(
  database: Database,
  viewer: WorkspaceViewer,
  { limit, cursor, unread, ...filters }: ConversationListQuery,
): Promise<Page<Buffer>> {
  const isOrderedByWait = filters.needsReply === true;
  const sortOrder = isOrderedByWait ? longestWaitFirstOrder : newestFirstOrder;

  let query = selectFilteredConversations(database, viewer, filters);
  if (unread) {
    query = query.where(await loadUnreadPredicate(database, viewer));
  }
  if (cursor !== undefined) {
    const [time, id] = decodeCursor(cursor, timeSortKeySchema);
    query = query.where(
      isOrderedByWait
        ? sql<SqlBool>`(needs_reply_since, id) > (${time}, ${id})`
        : sql<SqlBool>`(last_message_at, id) < (${time}, ${id})`,
    );
  }

  const rowCount = limit + 1;
  async function loadFirstRows(conversations: ConversationQuery): Promise<Buffer[]> {
    const pageQuery = conversations.clearOrderBy().orderBy(sortOrder).limit(rowCount);
    const { rows } = await sql<{ json: Buffer }>`
      select ${encodeRecord('conversation')} as json
      from ${joinConversationRecords(pageQuery, viewer.userId)}
      order by ${sortOrder}
    `.execute(database);
    return rows.map(({ json }) => json);
  }

  const { workspaceId } = viewer;
  const { search = '' } = filters;
  const rows = hasSearchText(filters)
    ? await searchConversations(database, {
        workspaceId,
        search,
        candidates: query.orderBy(sortOrder),
        rowCount,
        loadFirstRows,
      })
    : await loadFirstRows(query);
  return createPage(rows, limit, (json) => {
    const { id, needsReplySince, lastMessageAt } = JSON.parse(json.toString()) as Conversation;
    return [isOrderedByWait ? needsReplySince : lastMessageAt, id];
  });
}

function hasSearchText({ search = '' }: ConversationFilters): boolean {
  return normalizeSearchText(search) !== '';
}

function selectFilteredConversations(
  database: Database,
  viewer: WorkspaceViewer,
  filters: ConversationFilters,
): ConversationQuery {
  const { channelId, status, assignee, tracked, needsReply, snoozed, contactId } = filters;
  const isContactLookup = hasSearchText(filters) || contactId !== undefined;
  let query = selectVisibleConversations(database, viewer, assignee);

  if (contactId === undefined) {
    query = query.where('lastMessage', 'is not', null);
  } else {
    query = query.where(createContactPredicate(contactId));
  }

  if (status !== undefined) {
    query = query.where('status', 'in', status);
  } else if (!isContactLookup) {
    query = query.where('status', '!=', 'archived');
  }
  if (snoozed) {
    query = query.where('snoozedUntil', 'is not', null);
  } else if (!isContactLookup) {
    query = query.where('snoozedUntil', 'is', null);
  }

  if (channelId !== undefined) {
    query = query.where('channelId', 'in', channelId);
  }
  if (tracked) {
    query = query.where('tracked', '=', true);
  }
  if (needsReply) {
    query = query.where('needsReplySince', 'is not', null);
  }
  return query;
}

function selectVisibleConversations(
  database: Database,
  viewer: WorkspaceViewer,
  assignee: ConversationFilters['assignee'],
): ConversationQuery {
  const query = database.selectFrom('conversations').selectAll();
  if (assignee === undefined) {
    return query.where(createVisibilityPredicate(viewer));
  }

  // The assignee decides visibility. A second condition on that column would make the planner underestimate the rows.
  const assigneeId = resolveAssigneeId(viewer, assignee);
  return query
    .where('workspaceId', '=', viewer.workspaceId)
    .where('assigneeId', assigneeId === null ? 'is' : '=', assigneeId)
    .where(sql.lit(canViewConversation(viewer, { assigneeId })));
}

function resolveAssigneeId(viewer: WorkspaceViewer, assignee: string): string | null {
  if (assignee === 'unassigned') {
    return null;
  }
  return assignee === 'me' ? viewer.userId : assignee;
}
