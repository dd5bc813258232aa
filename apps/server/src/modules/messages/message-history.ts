import { sequenceSchema, type Message, type MessageHistoryQuery, type Page } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { InvalidRequestError } from '../../http/api-errors';
import {
  createVisibilityPredicate,
  getAuthorizedConversation,
  type WorkspaceViewer,
} from '../conversations/conversation-access';
import { loadMessages } from './load-messages';

const FIRST_SEQUENCE = 1;

export async function listMessages(
  context: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
  { limit, cursor, before = cursor }: MessageHistoryQuery,
): Promise<Page<Message>> {
  const { database } = context;
  const visibleConversationId = database
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .where(createVisibilityPredicate(viewer));
  let query = database.selectFrom('messages').where('conversationId', '=', visibleConversationId);
  if (before !== undefined) {
    query = query.where('sequence', '<', parseSequenceCursor(before));
  }
  const items = await loadMessages(context, query.orderBy('sequence', 'desc').limit(limit));
  if (items.length === 0) {
    // This distinguishes an empty page from a conversation that is missing or not visible.
    await getAuthorizedConversation(database, viewer, conversationId);
  }

  // Sequences have no gaps, so the oldest message of the page shows whether another page exists.
  const oldestSequence = items.at(-1)?.sequence ?? FIRST_SEQUENCE;
  return { items, nextCursor: oldestSequence === FIRST_SEQUENCE ? null : String(oldestSequence) };
}

function parseSequenceCursor(cursor: string): number {
  const result = sequenceSchema.safeParse(Number(cursor));
  if (!/^\d+$/.test(cursor) || !result.success) {
    throw new InvalidRequestError('invalid_cursor', 'before must be a nextCursor value or a sequence number');
  }
  return result.data;
}
