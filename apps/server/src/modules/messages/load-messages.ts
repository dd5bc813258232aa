import { truncateText, type Media, type Message, type QuotedMessage } from '@inbox/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import type { MessageRow } from '../../database/tables/conversations';
import { loadAttachments } from '../media/attachments';
import { createMessageNotFoundError } from './message-access';

const MAX_QUOTED_BODY_LENGTH = 300;

/** The columns that a response needs. */
export const messageColumns = [
  'id',
  'clientId',
  'conversationId',
  'sequence',
  'direction',
  'senderType',
  'senderUserId',
  'kind',
  'body',
  'content',
  'origin',
  'replyToId',
  'templateId',
  'templateVars',
  'reaction',
  'status',
  'errorCode',
  'providerMessageId',
  'providerTimestamp',
  'editedAt',
  'unsentAt',
  'createdAt',
  'version',
] as const;

type MessageResponseRow = Pick<MessageRow, (typeof messageColumns)[number]>;

export async function getMessage(context: ServerContext, messageId: string): Promise<Message> {
  const message = (await loadMessagesById(context, [messageId])).get(messageId);
  if (message === undefined) {
    throw createMessageNotFoundError(messageId);
  }
  return message;
}

/** Does not check visibility. The result is keyed by message ID. */
export async function loadMessagesById(context: ServerContext, messageIds: string[]): Promise<Map<string, Message>> {
  const messages = await loadMessageDetails(context, await loadMessageRows(context.database, messageIds));
  return new Map(messages.map((message) => [message.id, message]));
}

/** Adds the attachments and the quoted message to each row. */
export async function loadMessageDetails(
  { database, configuration }: ServerContext,
  rows: MessageResponseRow[],
): Promise<Message[]> {
  const messageIds = rows.map(({ id }) => id);
  const quotedMessageIds = rows.flatMap(({ replyToId }) => replyToId ?? []);
  const [attachmentsByMessageId, quotedRows] = await Promise.all([
    loadAttachments(database, configuration, messageIds),
    loadMessageRows(database, quotedMessageIds),
  ]);

  return rows.map((row) => {
    const quotedRow = quotedRows.find(({ id }) => id === row.replyToId);
    return toMessage(row, attachmentsByMessageId.get(row.id) ?? [], quotedRow ? toQuotedMessage(quotedRow) : null);
  });
}

async function loadMessageRows(database: Database, messageIds: string[]): Promise<MessageResponseRow[]> {
  if (messageIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('messages')
    .select(messageColumns)
    .where(sql<boolean>`id = any(${messageIds})`)
    .execute();
}

/** Names every field, because adding fields to a spread copy is several times slower. */
function toMessage(row: MessageResponseRow, attachments: Media[], replyTo: QuotedMessage | null): Message {
  return {
    id: row.id,
    clientId: row.clientId,
    conversationId: row.conversationId,
    sequence: row.sequence,
    direction: row.direction,
    senderType: row.senderType,
    senderUserId: row.senderUserId,
    kind: row.kind,
    body: row.body,
    content: row.content,
    origin: row.origin,
    replyToId: row.replyToId,
    templateId: row.templateId,
    templateVars: row.templateVars,
    reaction: row.reaction,
    status: row.status,
    errorCode: row.errorCode,
    providerMessageId: row.providerMessageId,
    providerTimestamp: row.providerTimestamp?.toISOString() ?? null,
    editedAt: row.editedAt?.toISOString() ?? null,
    unsentAt: row.unsentAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    version: row.version,
    mediaId: attachments[0]?.id ?? null,
    attachments,
    replyTo,
  };
}

function toQuotedMessage(row: MessageResponseRow): QuotedMessage {
  const { id, sequence, senderType, senderUserId, kind } = row;
  const body = row.body === null ? null : truncateText(row.body, MAX_QUOTED_BODY_LENGTH);
  return { id, sequence, senderType, senderUserId, kind, body, unsentAt: row.unsentAt?.toISOString() ?? null };
}
