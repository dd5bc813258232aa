import {
  getFirstName,
  sequenceSchema,
  type Media,
  type MessageKind,
  type MessageStatus,
  type PageQuery,
  type SenderType,
  type VisitorAttachment,
  type VisitorHistory,
  type VisitorMessage,
} from '@inbox/domain';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Database, Tables } from '../../database/database';
import { createPage, decodeCursor } from '../../database/pagination';
import type { MessageRow } from '../../database/tables/conversations';
import { createAttachmentsExpression } from '../media/media-json';
import { createSignedMediaUrl } from '../media/media-urls';
import { parseClientId } from './provider-message-ids';
import { findConversationIds, getStaffReadSequence } from './visitor-conversation';
import type { Visitor } from './visitor-sessions';

const VISIBLE_KINDS: MessageKind[] = ['text', 'image', 'video', 'document', 'voice'];
const VISIBLE_STATUSES: MessageStatus[] = ['sent', 'delivered', 'read'];

const sortKeySchema = z.tuple([sequenceSchema]);

type MessageQuery = SelectQueryBuilder<Tables, 'messages', MessageRow>;

/** Excludes private notes, system messages, and replies that are pending or have failed. */
export function selectVisibleMessages(database: Database): MessageQuery {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('kind', 'in', VISIBLE_KINDS)
    .where('status', 'in', VISIBLE_STATUSES);
}

export async function listVisitorMessages(
  context: ServerContext,
  visitor: Visitor,
  { limit, cursor }: PageQuery,
): Promise<VisitorHistory> {
  const { database } = context;
  const conversationId = (await findConversationIds(database, [visitor])).get(visitor.id);
  if (conversationId === undefined) {
    return { items: [], nextCursor: null, staffReadSequence: 0 };
  }

  let query = selectVisibleMessages(database).where('conversationId', '=', conversationId);
  if (cursor !== undefined) {
    const [beforeSequence] = decodeCursor(cursor, sortKeySchema);
    query = query.where('sequence', '<', beforeSequence);
  }
  const [messages, staffReadSequence] = await Promise.all([
    loadVisitorMessages(context, query.orderBy('sequence', 'desc').limit(limit + 1)),
    getStaffReadSequence(database, conversationId),
  ]);
  return { ...createPage(messages, limit, ({ sequence }) => [sequence]), staffReadSequence };
}

/** `query` narrows `selectVisibleMessages`. Every response and frame takes its messages from here, newest first. */
export async function loadVisitorMessages(context: ServerContext, query: MessageQuery): Promise<VisitorMessage[]> {
  const { database, configuration } = context;
  const rows = await database
    .selectFrom(query.as('messages'))
    .leftJoin(selectVisibleMessages(database).as('quoted'), 'quoted.id', 'messages.replyToId')
    .leftJoin('users', 'users.id', 'messages.senderUserId')
    .selectAll('messages')
    .select(['users.displayName', 'quoted.id as quotedId', 'quoted.body as quotedBody'])
    .select(createAttachmentsExpression(configuration).as('attachments'))
    .orderBy('messages.sequence', 'desc')
    .execute();

  return rows.map((row) => {
    const [attachment] = row.attachments;
    return {
      id: row.id,
      clientId: parseClientId(row.providerMessageId),
      sequence: row.sequence,
      sender: toVisitorSender(row.senderType),
      senderName: row.displayName === null ? null : getFirstName(row.displayName),
      body: row.body,
      choices: row.content?.type === 'choices' ? row.content.labels : [],
      attachment: attachment === undefined ? null : toVisitorAttachment(context, attachment),
      quote: row.quotedId === null ? null : { body: row.quotedBody },
      isEdited: row.editedAt !== null,
      createdAt: row.createdAt.toISOString(),
      version: row.version,
    };
  });
}

function toVisitorSender(senderType: SenderType): VisitorMessage['sender'] {
  if (senderType === 'customer') {
    return 'visitor';
  }
  return senderType === 'bot' ? 'bot' : 'staff';
}

function toVisitorAttachment(context: ServerContext, media: Media): VisitorAttachment {
  const { id, kind, fileName, sizeBytes, width, height } = media;
  const url = createSignedMediaUrl(context, id, 'original');
  const thumbnailUrl = media.thumbnailUrl === null ? null : createSignedMediaUrl(context, id, 'thumbnail');
  return { kind, fileName, sizeBytes, width, height, url, thumbnailUrl };
}
