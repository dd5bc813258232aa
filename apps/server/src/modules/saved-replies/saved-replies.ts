import { storableTextSchema, type Page, type PageQuery, type SavedReply, type SavedReplyInput } from '@inbox/domain';
import { z } from 'zod';
import { isUniqueViolation, type Database, type Transaction } from '../../database/database';
import { createPage, decodeCursor } from '../../database/pagination';
import { ConflictError, NotFoundError } from '../../http/api-errors';
import { publishChanges } from '../realtime/publish-changes';

const savedReplyColumns = ['id', 'shortcut', 'body'] as const;
const sortKeySchema = z.tuple([storableTextSchema]);

export async function listSavedReplies(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<SavedReply>> {
  let query = database.selectFrom('savedReplies').select(savedReplyColumns).where('workspaceId', '=', workspaceId);
  if (cursor !== undefined) {
    const [shortcut] = decodeCursor(cursor, sortKeySchema);
    query = query.where('shortcut', '>', shortcut);
  }
  const rows = await query
    .orderBy('shortcut')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.shortcut]);
}

export async function createSavedReply(
  database: Database,
  workspaceId: string,
  input: SavedReplyInput,
): Promise<SavedReply> {
  return changeSavedReplies(database, workspaceId, (transaction) =>
    transaction
      .insertInto('savedReplies')
      .values({ ...input, workspaceId })
      .returning(savedReplyColumns)
      .executeTakeFirstOrThrow(),
  );
}

export async function updateSavedReply(
  database: Database,
  workspaceId: string,
  savedReplyId: string,
  input: SavedReplyInput,
): Promise<SavedReply> {
  return changeSavedReplies(database, workspaceId, (transaction) =>
    transaction
      .updateTable('savedReplies')
      .set(input)
      .where('id', '=', savedReplyId)
      .where('workspaceId', '=', workspaceId)
      .returning(savedReplyColumns)
      .executeTakeFirstOrThrow(() => createNotFoundError(savedReplyId)),
  );
}

export async function deleteSavedReply(database: Database, workspaceId: string, savedReplyId: string): Promise<void> {
  await changeSavedReplies(database, workspaceId, (transaction) =>
    transaction
      .deleteFrom('savedReplies')
      .where('id', '=', savedReplyId)
      .where('workspaceId', '=', workspaceId)
      .returning(savedReplyColumns)
      .executeTakeFirstOrThrow(() => createNotFoundError(savedReplyId)),
  );
}

/** Runs `applyChange` and notifies the workspace's clients in one transaction. */
async function changeSavedReplies(
  database: Database,
  workspaceId: string,
  applyChange: (transaction: Transaction) => Promise<SavedReply>,
): Promise<SavedReply> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const savedReply = await applyChange(transaction);
      await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'savedReplies' }]);
      return savedReply;
    });
  } catch (error) {
    if (isUniqueViolation(error, 'saved_replies_shortcut_key')) {
      throw new ConflictError('duplicate_name', `shortcut is already used in workspaceId=${workspaceId}`);
    }
    throw error;
  }
}

function createNotFoundError(savedReplyId: string): NotFoundError {
  return new NotFoundError('not_found', `Saved reply not found: savedReplyId=${savedReplyId}`);
}
