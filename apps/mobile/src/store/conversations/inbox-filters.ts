import type { Conversation, ConversationFilters } from '@inbox/domain';

export type InboxFilters = Omit<ConversationFilters, 'search' | 'contactId'>;

/** The fields that determine a conversation's position in a list. */
export type SortKey = Pick<Conversation, 'id' | 'lastMessageAt' | 'needsReplySince'>;

function normalizeValues<Value extends string>(values: Value[] = []): Value[] | undefined {
  return values.length > 0 ? [...values].sort() : undefined;
}

function normalizeFlag(flag = false): true | undefined {
  return flag || undefined;
}

/** Gives equivalent filters the same JSON form, in which a filter that does not apply is absent. */
export function normalizeFilters(filters: InboxFilters): InboxFilters {
  return {
    channelId: normalizeValues(filters.channelId),
    status: normalizeValues(filters.status),
    assignee: filters.assignee,
    unread: normalizeFlag(filters.unread),
    tracked: normalizeFlag(filters.tracked),
    needsReply: normalizeFlag(filters.needsReply),
    snoozed: normalizeFlag(filters.snoozed),
  };
}

export function hasActiveFilters(filters: InboxFilters): boolean {
  return Object.values(normalizeFilters(filters)).some(Boolean);
}

export function getListId(workspaceId: string, filters: InboxFilters): string {
  return `${workspaceId}:${JSON.stringify(normalizeFilters(filters))}`;
}

function matchesAssignee({ assigneeId }: Conversation, { assignee }: InboxFilters, userId: string): boolean {
  switch (assignee) {
    case undefined:
      return true;
    case 'me':
      return assigneeId === userId;
    case 'unassigned':
      return assigneeId === null;
    default:
      return assigneeId === assignee;
  }
}

/** Mirrors the query of `GET /conversations`, so that an event can add or remove a row without a request. */
export function matchesFilters(conversation: Conversation, filters: InboxFilters, userId: string): boolean {
  const isSnoozed = conversation.snoozedUntil !== null;
  return (
    conversation.lastMessage !== null &&
    (filters.status?.includes(conversation.status) ?? conversation.status !== 'archived') &&
    (filters.channelId?.includes(conversation.channelId) ?? true) &&
    matchesAssignee(conversation, filters, userId) &&
    (!filters.unread || conversation.unreadCount > 0) &&
    (!filters.tracked || conversation.tracked) &&
    (!filters.needsReply || conversation.needsReplySince !== null) &&
    isSnoozed === Boolean(filters.snoozed)
  );
}

/** Code unit order, which is chronological for ISO 8601 times and equals PostgreSQL's order for UUIDs. */
function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Longest wait first with the Needs reply filter, and otherwise newest first. */
export function compareConversations(first: SortKey, second: SortKey, filters: InboxFilters = {}): number {
  if (filters.needsReply) {
    return (
      compareStrings(first.needsReplySince ?? '', second.needsReplySince ?? '') || compareStrings(first.id, second.id)
    );
  }
  return compareStrings(second.lastMessageAt, first.lastMessageAt) || compareStrings(second.id, first.id);
}
