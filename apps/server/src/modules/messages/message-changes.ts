import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database';
import { isAnyOf } from '../../database/key-lookup';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import { updateConversation, type ConversationChanges } from '../conversations/conversation-changes';
import { createPublishExpression, publishChanges, type Change } from '../realtime/publish-changes';
import { createPreview, normalizeBody } from './message-preview';

/** A message that was read while its conversation is locked. */
export interface LockedMessage {
  conversation: ConversationRow;
  message: MessageRow;
}

type ImmutableColumn = 'id' | 'conversationId' | 'workspaceId' | 'channelId' | 'sequence' | 'inboundCount';

export interface MessageChanges extends Partial<Omit<MessageRow, ImmutableColumn | 'normalizedBody' | 'version'>> {
  /** The duration of the attachment, for the conversation's preview. */
  durationSec?: number | null;
}

/** Omits a message that does not exist. */
export async function lockMessages(transaction: Transaction, messageIds: string[]): Promise<LockedMessage[]> {
  const messageQuery = transaction.selectFrom('messages').where(isAnyOf('messages.id', messageIds));
  const conversations = await transaction
    .selectFrom('conversations')
    .selectAll()
    .where(sql<SqlBool>`id = any(array${messageQuery.select('conversationId')})`)
    .orderBy('contactId')
    .forNoKeyUpdate()
    .execute();
  // A join would return the messages as they were before the wait for the locks.
  const messages = await messageQuery.selectAll().execute();
  return conversations.flatMap((conversation) =>
    messages
      .filter(({ conversationId }) => conversationId === conversation.id)
      .map((message) => ({ conversation, message })),
  );
}

export async function lockMessage(transaction: Transaction, messageId: string): Promise<LockedMessage | undefined> {
  const [lockedMessage] = await lockMessages(transaction, [messageId]);
  return lockedMessage;
}

export async function lockProviderMessage(
  transaction: Transaction,
  channelId: string,
  providerMessageId: string,
): Promise<LockedMessage | undefined> {
  const message = await transaction
    .selectFrom('messages')
    .select('id')
    .where('channelId', '=', channelId)
    .where('providerMessageId', '=', providerMessageId)
    .executeTakeFirst();
  return message === undefined ? undefined : lockMessage(transaction, message.id);
}

/** Also updates what shows a copy of the message: the conversation's preview and the messages that quote it. */
export async function updateMessage(
  transaction: Transaction,
  { conversation, message: previousMessage }: LockedMessage,
  { durationSec, ...columns }: MessageChanges,
  conversationChanges: ConversationChanges = {},
): Promise<LockedMessage> {
  const normalizedBody = columns.body === undefined ? undefined : normalizeBody(columns.body);
  const message = await transaction
    .updateTable('messages')
    .set({ ...columns, normalizedBody, version: sql`version + 1` })
    .where('id', '=', previousMessage.id)
    .returningAll()
    .returning(createPublishExpression([createMessageChange(previousMessage)]).as('publishedCount'))
    .executeTakeFirstOrThrow();

  if (columns.body !== undefined || columns.unsentAt !== undefined) {
    await refreshQuotingMessages(transaction, message.id);
  }

  const changes = { ...conversationChanges };
  if (conversation.lastMessage?.id === message.id) {
    const previewDurationSec = durationSec === undefined ? conversation.lastMessage.durationSec : durationSec;
    Object.assign(changes, createPreview(message, previewDurationSec));
  }
  if (Object.keys(changes).length === 0) {
    return { conversation, message };
  }
  return { conversation: await updateConversation(transaction, conversation, changes), message };
}

async function refreshQuotingMessages(transaction: Transaction, quotedMessageId: string): Promise<void> {
  const quotingMessages = await transaction
    .updateTable('messages')
    .set({ version: sql`version + 1` })
    .where('replyToId', '=', quotedMessageId)
    .returning(['id', 'workspaceId', 'conversationId'])
    .execute();
  await publishChanges(transaction, quotingMessages.map(createMessageChange));
}

export function createMessageChange({
  id,
  workspaceId,
  conversationId,
}: Pick<MessageRow, 'id' | 'workspaceId' | 'conversationId'>): Change {
  return { type: 'message.updated', workspaceId, conversationId, messageId: id };
}
