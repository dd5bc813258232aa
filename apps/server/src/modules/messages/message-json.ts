import { sql, type Expression } from 'kysely';
import type { ServerContext } from '../../context';
import { encodeRecord, formatTimestamp } from '../../database/json-records';
import type { MessageRow } from '../../database/tables/conversations';
import { createAttachmentsExpression } from '../media/media-json';

interface EncodedMessage {
  sequence: number;
  /** A `Message` as UTF-8 JSON. */
  json: Buffer;
}

/** The columns of a `QuotedMessage`. */
const quoteColumns = `
  id, sequence, kind, body,
  sender_type as "senderType",
  sender_user_id as "senderUserId",
  ${formatTimestamp('unsent_at')} as "unsentAt"
`;

const messageRecord = sql.raw(`lateral (
  select
    ${quoteColumns}, direction, content, origin, reaction, status, version, attachments,
    attachments -> 0 -> 'id' as "mediaId",
    client_id as "clientId",
    conversation_id as "conversationId",
    template_id as "templateId",
    template_vars as "templateVars",
    error_code as "errorCode",
    provider_message_id as "providerMessageId",
    reply_to_id as "replyToId",
    case when reply_to_id is not null then (
      select quote from (select ${quoteColumns} from messages) quote where quote.id = messages.reply_to_id
    ) end as "replyTo",
    ${formatTimestamp('provider_timestamp')} as "providerTimestamp",
    ${formatTimestamp('edited_at')} as "editedAt",
    ${formatTimestamp('created_at')} as "createdAt"
)`);

/** Encodes each row of `messageQuery` with its attachments and quoted message, highest sequence first. */
export async function loadEncodedMessages(
  { database, configuration }: ServerContext,
  messageQuery: Expression<MessageRow>,
): Promise<EncodedMessage[]> {
  // `offset 0` keeps the planner from repeating the lookup for each use of `attachments`.
  const { rows } = await sql<EncodedMessage>`
    select messages.sequence, ${encodeRecord('message')} as json
    from ${messageQuery} messages,
      lateral (select ${createAttachmentsExpression(configuration)} as attachments offset 0) media,
      ${messageRecord} message
    order by messages.sequence desc
  `.execute(database);
  return rows;
}
