import { idSchema } from '@inbox/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { isAnyOf } from '../../database/key-lookup';
import type { ConversationRow } from '../../database/tables/conversations';
import { enqueueJob } from '../../jobs/job-queue';
import { stopBot } from '../flows/stop-bot';
import { appendSystemMessage } from '../messages/append-message';
import { publishChanges } from '../realtime/publish-changes';
import { createConversationChange, type ChangeSource } from './conversation-changes';

export const CONVERSATION_REFRESH_JOB = 'refresh_contact_conversations';

const conversationRefreshSchema = z.object({ contactId: idSchema });

/** Matches the conversations of the contacts, and those that have one of them as a participant. */
export function createContactPredicate(...contactIds: string[]): RawBuilder<SqlBool> {
  return sql`conversations.id in (
    select id from conversations where contact_id = any(${contactIds})
    union all
    select conversation_id from participants where contact_id = any(${contactIds})
  )`;
}

/** Locks each conversation that shows one of the contacts. Ingest also locks in contact order; another can deadlock. */
export function lockContactConversations(
  transaction: Transaction,
  contactIds: string[],
): Promise<Pick<ConversationRow, 'id' | 'contactId' | 'assigneeId'>[]> {
  return transaction
    .selectFrom('conversations')
    .select(['id', 'contactId', 'assigneeId'])
    .where(createContactPredicate(...contactIds))
    .orderBy('contactId')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Publishes a new version of each conversation that shows one of the contacts. */
export async function refreshContactConversations(transaction: Transaction, contactIds: string[]): Promise<void> {
  // An update that locks in a subquery can deadlock with another transaction that is waiting for the same row.
  const lockedConversations = await lockContactConversations(transaction, contactIds);
  const conversationIds = lockedConversations.map(({ id }) => id);
  const conversations = await transaction
    .updateTable('conversations')
    .set({ version: sql`version + 1` })
    .where(isAnyOf('id', conversationIds))
    .returning(['id', 'workspaceId', 'assigneeId'])
    .execute();
  await publishChanges(transaction, conversations.map(createConversationChange));
}

/** A transaction that has already locked one conversation would lock the others out of order, so a job does it. */
export async function enqueueConversationRefresh(transaction: Transaction, contactId: string): Promise<void> {
  await enqueueJob(transaction, CONVERSATION_REFRESH_JOB, { contactId });
}

export async function runConversationRefresh({ database }: ServerContext, payload: unknown): Promise<void> {
  const { contactId } = conversationRefreshSchema.parse(payload);
  await database.transaction().execute((transaction) => refreshContactConversations(transaction, [contactId]));
}

export async function applyContactBlock(
  transaction: Transaction,
  { contactId, blocked, ...source }: { contactId: string; blocked: boolean } & ChangeSource,
): Promise<void> {
  const conversations = await transaction
    .selectFrom('conversations')
    .selectAll()
    .where('contactId', '=', contactId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const conversation of conversations) {
    const updatedConversation = await appendSystemMessage(
      transaction,
      conversation,
      { ...source, event: { type: 'block_changed', blocked } },
      blocked ? { needsReplySince: null } : {},
    );
    if (blocked) {
      await stopBot(transaction, updatedConversation, { ...source, event: { type: 'bot_changed', botActive: false } });
    }
  }
}

/** Call this before deleting the contact, while its participant rows still exist. */
export async function removeContactConversations(transaction: Transaction, contactId: string): Promise<void> {
  await refreshContactConversations(transaction, [contactId]);
  const removedConversations = await transaction
    .deleteFrom('conversations')
    .where('contactId', '=', contactId)
    .returning(['id', 'workspaceId', 'version'])
    .execute();
  await publishChanges(
    transaction,
    removedConversations.map(({ id, workspaceId, version }) => ({
      type: 'conversation.removed',
      workspaceId,
      conversationId: id,
      version: version + 1,
    })),
  );
}
