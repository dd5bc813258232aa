import { sequenceSchema, type Message, type MessageHistoryQuery, type Page } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { InvalidRequestError } from '../../http/api-errors';
import { getAuthorizedConversation, type WorkspaceViewer } from '../conversations/conversation-access';
import { loadMessageDetails, messageColumns } from './load-messages';

const FIRST_SEQUENCE = 1;

export async function listMessages(
  context: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
  { limit, cursor, before = cursor }: MessageHistoryQuery,
): Promise<Page<Message>> {
  const { database } = context;
  await getAuthorizedConversation(database, viewer, conversationId);

  let query = database.selectFrom('messages').select(messageColumns).where('conversationId', '=', conversationId);
  if (before !== undefined) {
    query = query.where('sequence', '<', parseSequenceCursor(before));
  }
  const rows = await query.orderBy('sequence', 'desc').limit(limit).execute();

  // Sequences have no gaps, so the oldest row of the page shows whether another page exists.
  const oldestSequence = rows.at(-1)?.sequence ?? FIRST_SEQUENCE;
  return {
    items: await loadMessageDetails(context, rows),
    nextCursor: oldestSequence === FIRST_SEQUENCE ? null : String(oldestSequence),
  };
}

function parseSequenceCursor(cursor: string): number {
  const result = sequenceSchema.safeParse(Number(cursor));
  if (!/^\d+$/.test(cursor) || !result.success) {
    throw new InvalidRequestError('invalid_cursor', 'before must be a nextCursor value or a sequence number');
  }
  return result.data;
}
