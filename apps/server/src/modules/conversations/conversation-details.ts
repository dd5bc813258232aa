import { getUnreadCount, type Conversation, type ReadState } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { isAnyOf } from '../../database/key-lookup';
import {
  createConversationNotFoundError,
  createVisibilityPredicate,
  type WorkspaceViewer,
} from './conversation-access';
import { joinConversationRecords, readStateRecord } from './conversation-json';

/** A conversation with everything that its response needs, for one or several users. */
export interface ConversationDetails {
  /** The response for every user who has no read state. */
  conversation: Conversation;
  readStatesByUserId: Record<string, ReadState> | null;
}

/** Does not check visibility. The result is keyed by conversation ID. */
export async function loadConversationDetailsById(
  database: Database,
  conversationIds: string[],
  userIds: string[],
): Promise<Map<string, ConversationDetails>> {
  if (conversationIds.length === 0) {
    return new Map();
  }
  const conversationQuery = database.selectFrom('conversations').selectAll().where(isAnyOf('id', conversationIds));
  const { rows } = await sql<ConversationDetails>`
    select to_json(conversation) as conversation, (
      select json_object_agg(user_id, read_state) from read_states, ${readStateRecord} read_state
      where conversation_id = conversations.id and ${isAnyOf('userId', userIds)}
    ) as read_states_by_user_id
    from ${joinConversationRecords(conversationQuery, null)}
  `.execute(database);
  return new Map(rows.map((row) => [row.conversation.id, row]));
}

export async function getVisibleConversation(
  database: Database,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<Conversation> {
  const conversationQuery = database
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where(createVisibilityPredicate(viewer));
  const { rows } = await sql<{ conversation: Conversation }>`
    select to_json(conversation) as conversation from ${joinConversationRecords(conversationQuery, viewer.userId)}
  `.execute(database);
  const conversation = rows[0]?.conversation;
  if (conversation === undefined) {
    throw createConversationNotFoundError(conversationId);
  }
  return conversation;
}

/** For the response to an authorized change. It skips the visibility check, which the change itself can revoke. */
export async function getChangedConversation(
  database: Database,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<Conversation> {
  return getVisibleConversation(database, { ...viewer, agentVisibility: 'all' }, conversationId);
}

/** Returns the same object for every user who has no read state, so that a shared event is encoded once. */
export function toConversation(
  { conversation, readStatesByUserId }: ConversationDetails,
  userId: string,
): Conversation {
  const readState = readStatesByUserId?.[userId];
  if (readState === undefined) {
    return conversation;
  }
  return { ...conversation, readState, unreadCount: getUnreadCount(conversation.inboundCount, readState) };
}
