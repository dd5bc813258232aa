import type { Page, PageQuery, SavedReply, SavedReplyInput } from '@inbox/domain';
import type { Database } from '../../database/database';
import { isAfterUniqueNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';
import { NotFoundError } from '../../http/api-errors';
import { changeResource, type NamedResource } from '../realtime/change-resource';

const savedReplyResource: NamedResource = {
  resource: 'savedReplies',
  nameField: 'shortcut',
  nameConstraint: 'saved_replies_shortcut_key',
};
const savedReplyColumns = ['id', 'shortcut', 'body'] as const;

export async function listSavedReplies(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<SavedReply>> {
  const rows = await database
    .selectFrom('savedReplies')
    .select(savedReplyColumns)
    .where('workspaceId', '=', workspaceId)
    .where(isAfterUniqueNameCursor('shortcut', cursor))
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
  return changeResource(database, workspaceId, savedReplyResource, (transaction) =>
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
  return changeResource(database, workspaceId, savedReplyResource, (transaction) =>
    transaction
      .updateTable('savedReplies')
      .set(input)
      .where('id', '=', savedReplyId)
      .where('workspaceId', '=', workspaceId)
      .returning(savedReplyColumns)
      .executeTakeFirstOrThrow(() => createSavedReplyNotFoundError(savedReplyId)),
  );
}

export async function deleteSavedReply(database: Database, workspaceId: string, savedReplyId: string): Promise<void> {
  await changeResource(database, workspaceId, savedReplyResource, (transaction) =>
    transaction
      .deleteFrom('savedReplies')
      .where('id', '=', savedReplyId)
      .where('workspaceId', '=', workspaceId)
      .returning(savedReplyColumns)
      .executeTakeFirstOrThrow(() => createSavedReplyNotFoundError(savedReplyId)),
  );
}

function createSavedReplyNotFoundError(savedReplyId: string): NotFoundError {
  return new NotFoundError('not_found', `Saved reply not found: savedReplyId=${savedReplyId}`);
}
