import { getReplyWindowExpiry, getUnreadCount, type Conversation, type ReadState } from '@inbox/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/database';
import { formatTimestampColumn } from '../../database/iso-timestamps';
import { isAnyOf } from '../../database/key-lookup';
import type { ConversationRow } from '../../database/tables/conversations';
import {
  createConversationNotFoundError,
  createVisibilityPredicate,
  type WorkspaceViewer,
} from './conversation-access';

type DerivedField = 'contact' | 'participants' | 'replyWindowExpiresAt' | 'unreadCount' | 'readState';

/** A conversation with everything that its response needs, for one or several users. */
export interface ConversationDetails extends Omit<Conversation, DerivedField> {
  isHumanAgentEnabled: boolean;
  contactName: string;
  contactPhone: string | null;
  isContactBlocked: boolean;
  participants: Conversation['participants'] | null;
  readStatesByUserId: Record<string, Omit<ReadState, 'conversationId'>> | null;
}

const initialReadState = { lastReadSequence: 0, readInboundCount: 0, forcedUnread: false, version: 0 };

const detailColumns = sql.raw(`
  conversations.id, conversations.workspace_id, channel_id, contact_id, status, assignee_id, bot_active,
  running_flow_name, tracked, has_failed_message, last_preview, last_message, last_sequence, inbound_count,
  conversations.version,
  ${formatTimestampColumn('needs_reply_since')} as needs_reply_since,
  ${formatTimestampColumn('snoozed_until')} as snoozed_until,
  ${formatTimestampColumn('last_inbound_at')} as last_inbound_at,
  ${formatTimestampColumn('last_message_at')} as last_message_at,
  channels.type as channel_type, channels.settings @> '{"humanAgent": true}' as is_human_agent_enabled,
  contacts.name as contact_name, contacts.phone as contact_phone, contacts.blocked as is_contact_blocked,
  (
    select json_agg(json_build_object('id', contacts.id, 'name', contacts.name) order by contacts.name, contacts.id)
    from participants join contacts on contacts.id = participants.contact_id
    where participants.conversation_id = conversations.id
  ) as participants
`);

/** Joins only the rows that `conversationQuery` selects, so that its limit applies first. */
export async function loadConversationDetails(
  database: Database,
  conversationQuery: Expression<ConversationRow>,
  { userIds, sortOrder = sql`conversations.id` }: { userIds: string[]; sortOrder?: Expression<unknown> },
): Promise<ConversationDetails[]> {
  const { rows } = await sql<ConversationDetails>`
    select ${detailColumns}, (
      select json_object_agg(user_id, json_build_object(
        'lastReadSequence', last_read_sequence, 'readInboundCount', read_inbound_count,
        'forcedUnread', forced_unread, 'version', read_states.version
      ))
      from read_states where conversation_id = conversations.id and ${isAnyOf('userId', userIds)}
    ) as read_states_by_user_id
    from ${conversationQuery} as conversations
    join channels on channels.id = conversations.channel_id
    join contacts on contacts.id = conversations.contact_id
    order by ${sortOrder}
  `.execute(database);
  return rows;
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
  const rows = await loadConversationDetails(database, conversationQuery, { userIds });
  return new Map(rows.map((row) => [row.id, row]));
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
  const [details] = await loadConversationDetails(database, conversationQuery, { userIds: [viewer.userId] });
  if (details === undefined) {
    throw createConversationNotFoundError(conversationId);
  }
  return toConversation(details, viewer.userId);
}

/** For the response to an authorized change. It skips the visibility check, which the change itself can revoke. */
export async function getChangedConversation(
  database: Database,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<Conversation> {
  return getVisibleConversation(database, { ...viewer, agentVisibility: 'all' }, conversationId);
}

export function getReadState(details: ConversationDetails, userId: string): ReadState {
  return { conversationId: details.id, ...(details.readStatesByUserId?.[userId] ?? initialReadState) };
}

export function toConversation(details: ConversationDetails, userId: string): Conversation {
  return createResponse(details, getReadState(details, userId));
}

/** The response for every user who has no read state. */
export function toUnopenedConversation(details: ConversationDetails): Conversation {
  return createResponse(details, { conversationId: details.id, ...initialReadState });
}

function createResponse(details: ConversationDetails, readState: ReadState): Conversation {
  const channel = { type: details.channelType, settings: { humanAgent: details.isHumanAgentEnabled } };
  const lastInboundAt = details.lastInboundAt === null ? null : new Date(details.lastInboundAt);
  return {
    id: details.id,
    workspaceId: details.workspaceId,
    channelId: details.channelId,
    channelType: details.channelType,
    contactId: details.contactId,
    contact: {
      id: details.contactId,
      name: details.contactName,
      phone: details.contactPhone,
      blocked: details.isContactBlocked,
    },
    participants: details.participants ?? [],
    status: details.status,
    assigneeId: details.assigneeId,
    botActive: details.botActive,
    runningFlowName: details.runningFlowName,
    tracked: details.tracked,
    needsReplySince: details.needsReplySince,
    snoozedUntil: details.snoozedUntil,
    hasFailedMessage: details.hasFailedMessage,
    lastInboundAt: details.lastInboundAt,
    replyWindowExpiresAt: getReplyWindowExpiry(channel, lastInboundAt, 'user'),
    lastMessageAt: details.lastMessageAt,
    lastPreview: details.lastPreview,
    lastMessage: details.lastMessage,
    lastSequence: details.lastSequence,
    inboundCount: details.inboundCount,
    unreadCount: getUnreadCount(details.inboundCount, readState),
    readState,
    version: details.version,
  };
}
