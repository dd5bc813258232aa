import { sequenceSchema, type MessageHistoryQuery, type Page } from '@inbox/domain';
import { sql, type SqlBool } from 'kysely';
import type { ServerContext } from '../../context';
import { InvalidRequestError } from '../../http/api-errors';
import {
  createVisibilityPredicate,
  getAuthorizedConversation,
  type WorkspaceViewer,
} from '../conversations/conversation-access';
import { loadEncodedMessages } from './message-json';

const FIRST_SEQUENCE = 1;

/** Each item is a `Message` as UTF-8 JSON. */
export async function listMessages(
  context: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
  { limit, cursor, before = cursor }: MessageHistoryQuery,
): Promise<Page<Buffer>> {
  const { database } = context;
  const maxSequence = before === undefined ? null : parseSequenceCursor(before) - 1;
  const newestSequence = sql`least(conversations.last_sequence, ${maxSequence})`;
  // Sequences have no gaps, so a range selects the page. Unlike a limit, it has one best plan, which can be prepared.
  const pageQuery = database
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.conversationId', 'conversations.id')
    .selectAll('messages')
    .where('conversations.id', '=', conversationId)
    .where(createVisibilityPredicate(viewer))
    .where(sql<SqlBool>`sequence > ${newestSequence} - ${limit} and sequence <= ${newestSequence}`);
  const rows = await loadEncodedMessages(context, pageQuery);
  if (rows.length === 0) {
    // This distinguishes an empty page from a conversation that is missing or not visible.
    await getAuthorizedConversation(database, viewer, conversationId);
  }

  const items = rows.map(({ json }) => json);
  const oldestSequence = rows.at(-1)?.sequence ?? FIRST_SEQUENCE;
  return { items, nextCursor: oldestSequence === FIRST_SEQUENCE ? null : String(oldestSequence) };
}

function parseSequenceCursor(cursor: string): number {
  const result = sequenceSchema.safeParse(Number(cursor));
  if (!/^\d+$/.test(cursor) || !result.success) {
    throw new InvalidRequestError('invalid_cursor', 'before must be a nextCursor value or a sequence number');
  }
  return result.data;
}
