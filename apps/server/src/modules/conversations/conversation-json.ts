import { channelTypeSchema, getReplyWindowHours, type ChannelSettings } from '@inbox/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { formatTimestamp } from '../../database/json-records';
import type { ConversationRow } from '../../database/tables/conversations';

/** The `ReadState` of a row of `read_states`, or the initial one when that row is missing. */
export const readStateRecord = sql.raw(`lateral (
  select
    conversations.id as "conversationId",
    coalesce(last_read_sequence, 0) as "lastReadSequence",
    coalesce(read_inbound_count, 0) as "readInboundCount",
    coalesce(forced_unread, false) as "forcedUnread",
    coalesce(read_states.version, 0) as version
)`);

const participantRecords = `array(
  select participant
  from participants join (select id, name from contacts) participant on participant.id = participants.contact_id
  where participants.conversation_id = conversations.id
  order by participant.name, participant.id
)`;

const replyWindowDuration = `case when channels.settings @> '{"humanAgent": true}'
  then ${createWindowDurationCase({ humanAgent: true })}
  else ${createWindowDurationCase({ humanAgent: false })}
end`;

const conversationRecord = sql.raw(`lateral (
  select
    conversations.id, conversations.version, status, tracked, contact,
    conversations.workspace_id as "workspaceId",
    channel_id as "channelId",
    channels.type as "channelType",
    contact_id as "contactId",
    assignee_id as "assigneeId",
    bot_active as "botActive",
    running_flow_name as "runningFlowName",
    has_failed_message as "hasFailedMessage",
    last_preview as "lastPreview",
    last_message as "lastMessage",
    last_sequence as "lastSequence",
    inbound_count as "inboundCount",
    read_state as "readState",
    greatest(inbound_count - "readInboundCount", "forcedUnread"::integer) as "unreadCount",
    ${participantRecords} as participants,
    ${formatTimestamp('needs_reply_since')} as "needsReplySince",
    ${formatTimestamp('snoozed_until')} as "snoozedUntil",
    ${formatTimestamp('last_message_at')} as "lastMessageAt",
    ${formatTimestamp('last_inbound_at')} as "lastInboundAt",
    ${formatTimestamp(`last_inbound_at + ${replyWindowDuration}`)} as "replyWindowExpiresAt"
)`);

/**
 * Returns a `from` list in which the record `conversation` is the `Conversation` of each row of `conversationQuery`.
 * With a null `userId`, it has the initial read state.
 */
export function joinConversationRecords(
  conversationQuery: Expression<ConversationRow>,
  userId: string | null,
): RawBuilder<unknown> {
  // With null as a parameter, PostgreSQL would plan a prepared statement again for every call.
  const readerId = userId ?? sql.lit(null);
  return sql`
    ${conversationQuery} conversations
    join channels on channels.id = conversations.channel_id
    join (select id, name, phone, blocked from contacts) contact on contact.id = conversations.contact_id
    left join read_states on read_states.conversation_id = conversations.id and read_states.user_id = ${readerId},
    ${readStateRecord} read_state,
    ${conversationRecord} conversation
  `;
}

/** The result is null for a channel type that has no reply window. */
function createWindowDurationCase(settings: ChannelSettings): string {
  const branches = channelTypeSchema.options.flatMap((type) => {
    const windowHours = getReplyWindowHours({ type, settings }, 'user');
    return windowHours === null ? [] : `when '${type}' then interval '${windowHours} hours'`;
  });
  return `case channels.type ${branches.join(' ')} end`;
}
