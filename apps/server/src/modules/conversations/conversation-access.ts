import { canViewAllConversations, type Viewer } from '@inbox/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database, Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import { NotFoundError } from '../../http/api-errors';

export interface WorkspaceViewer extends Viewer {
  workspaceId: string;
}

/** The SQL form of `canViewConversation`, limited to the viewer's workspace, for a query on `conversations`. */
export function createVisibilityPredicate(viewer: WorkspaceViewer): RawBuilder<SqlBool> {
  const isInWorkspace = sql<SqlBool>`conversations.workspace_id = ${viewer.workspaceId}`;
  if (canViewAllConversations(viewer)) {
    return isInWorkspace;
  }
  return sql`(${isInWorkspace} and (conversations.assignee_id is null or conversations.assignee_id = ${viewer.userId}))`;
}

export async function getAuthorizedConversation(
  database: Database,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<ConversationRow> {
  return database
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where(createVisibilityPredicate(viewer))
    .executeTakeFirstOrThrow(() => createConversationNotFoundError(conversationId));
}

export async function lockAuthorizedConversation(
  transaction: Transaction,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<ConversationRow> {
  return transaction
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where(createVisibilityPredicate(viewer))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createConversationNotFoundError(conversationId));
}

/** This lock guards the conversation, its messages and its flow run, so that sequence order equals commit order. */
export async function lockConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  return transaction
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function createConversationNotFoundError(conversationId: string): NotFoundError {
  return new NotFoundError('not_found', `Conversation not found: conversationId=${conversationId}`);
}
