import { randomUUID } from 'node:crypto';
import type { MessageDirection, SystemEvent } from '@inbox/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import {
  createConversationChange,
  type ChangeSource,
  type ConversationChanges,
} from '../conversations/conversation-changes';
import { createPublishExpression } from '../realtime/publish-changes';
import { createPreview, normalizeBody } from './message-preview';

type RequiredColumn = 'senderType' | 'kind' | 'status' | 'createdAt';
type OptionalColumn =
  | 'clientId'
  | 'senderUserId'
  | 'body'
  | 'content'
  | 'origin'
  | 'replyToId'
  | 'templateId'
  | 'templateVars'
  | 'errorCode'
  | 'providerMessageId'
  | 'providerTimestamp';

export interface NewMessage extends Pick<MessageRow, RequiredColumn>, Partial<Pick<MessageRow, OptionalColumn>> {
  /** The duration of the attachment, for the conversation's preview. */
  durationSec?: number | null;
}

export interface SystemMessage extends ChangeSource {
  event: SystemEvent;
}

/**
 * Stores the message, applies `changes` and publishes both, in one round trip.
 * `conversation` must be locked by `transaction`.
 */
export async function appendMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  { durationSec = null, body = null, ...columns }: NewMessage,
  changes: ConversationChanges = {},
): Promise<{ messageId: string; conversation: ConversationRow }> {
  const { id: conversationId, workspaceId, channelId } = conversation;
  const direction: MessageDirection = columns.senderType === 'customer' ? 'in' : 'out';
  const message = { ...columns, id: randomUUID(), direction, body, unsentAt: null };

  const isInternal = message.kind === 'note' || message.kind === 'system';
  const previewChanges = isInternal ? {} : { ...createPreview(message, durationSec), lastMessageAt: message.createdAt };
  const publishExpression = createPublishExpression([
    createConversationChange(conversation),
    { type: 'message.new', workspaceId, conversationId, messageId: message.id },
  ]);

  const updatedConversation = await transaction
    .with('updated', (query) =>
      query
        .updateTable('conversations')
        .set({ ...previewChanges, ...changes, lastSequence: sql`last_sequence + 1`, version: sql`version + 1` })
        .where('id', '=', conversationId)
        .returningAll(),
    )
    .with('inserted', (query) =>
      query.insertInto('messages').values({
        ...message,
        conversationId,
        workspaceId,
        channelId,
        normalizedBody: normalizeBody(body),
        sequence: sql`(select last_sequence from updated)`,
        inboundCount: sql`(select inbound_count from updated)`,
      }),
    )
    .selectFrom('updated')
    .selectAll()
    .select(publishExpression.as('publishedCount'))
    .executeTakeFirstOrThrow();
  return { messageId: message.id, conversation: updatedConversation };
}

export async function appendSystemMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  { event, actorUserId, now }: SystemMessage,
  changes: ConversationChanges = {},
): Promise<ConversationRow> {
  const message: NewMessage = {
    senderType: 'system',
    senderUserId: actorUserId,
    kind: 'system',
    content: { type: 'system', event },
    status: 'sent',
    createdAt: now,
  };
  const result = await appendMessage(transaction, conversation, message, changes);
  return result.conversation;
}
