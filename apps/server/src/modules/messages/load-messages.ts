import { truncateText, type Message, type QuotedMessage } from '@inbox/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Tables } from '../../database/database';
import { formatTimestampColumn } from '../../database/iso-timestamps';
import { isAnyOf } from '../../database/key-lookup';
import { attachmentsExpression, toMedia, type AttachmentRow } from '../media/attachments';
import { createMessageNotFoundError } from './message-access';

const MAX_QUOTED_BODY_LENGTH = 300;

type MessageResponseRow = Omit<Message, 'attachments'> & { attachments: AttachmentRow[] | null };

/** PostgreSQL formats the timestamps, which saves parsing and formatting each one in this process. */
const responseColumns = sql.raw(`
  id, client_id, conversation_id, sequence, direction, sender_type, sender_user_id, kind, body, content, origin,
  reply_to_id, template_id, template_vars, reaction, status, error_code, provider_message_id, version,
  ${formatTimestampColumn('provider_timestamp')} as provider_timestamp,
  ${formatTimestampColumn('edited_at')} as edited_at,
  ${formatTimestampColumn('unsent_at')} as unsent_at,
  ${formatTimestampColumn('created_at')} as created_at,
  attachments, attachments -> 0 ->> 'id' as media_id,
  (
    select json_build_object(
      'id', id, 'sequence', sequence, 'senderType', sender_type, 'senderUserId', sender_user_id, 'kind', kind,
      'body', body, 'unsentAt', ${formatTimestampColumn('unsent_at')}
    )
    from messages quoted where quoted.id = messages.reply_to_id
  ) as reply_to
`);

export async function getMessage(context: ServerContext, messageId: string): Promise<Message> {
  const message = (await loadMessagesById(context, [messageId])).get(messageId);
  if (message === undefined) {
    throw createMessageNotFoundError(messageId);
  }
  return message;
}

/** Does not check visibility. The result is keyed by message ID. */
export async function loadMessagesById(context: ServerContext, messageIds: string[]): Promise<Map<string, Message>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const messages = await loadMessages(
    context,
    context.database.selectFrom('messages').where(isAnyOf('id', messageIds)),
  );
  return new Map(messages.map((message) => [message.id, message]));
}

/** Loads the rows of `messageQuery` with their attachments and quoted messages, highest sequence first. */
export async function loadMessages(
  { database, configuration }: ServerContext,
  messageQuery: SelectQueryBuilder<Tables, 'messages', object>,
): Promise<Message[]> {
  const { rows } = await sql<MessageResponseRow>`
    select ${responseColumns}
    from ${messageQuery.selectAll()} as messages, lateral ${attachmentsExpression} as media (attachments)
    order by sequence desc
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    attachments: row.attachments?.map((attachment) => toMedia(configuration, attachment)) ?? [],
    replyTo: row.replyTo && truncateQuote(row.replyTo),
  }));
}

function truncateQuote(quote: QuotedMessage): QuotedMessage {
  return { ...quote, body: quote.body && truncateText(quote.body, MAX_QUOTED_BODY_LENGTH) };
}
