import { randomUUID } from 'node:crypto';
import type { SystemEvent } from '@inbox/domain';
import { sql, type Insertable } from 'kysely';
import { createBulkInsert, createBulkUpdate, type RowChanges } from '../../database/bulk-writes';
import type { Tables, Transaction } from '../../database/database';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import {
  createConversationChange,
  type ChangeSource,
  type ConversationChanges,
} from '../conversations/conversation-changes';
import { createPublishExpression, type Change } from '../realtime/publish-changes';
import { createPreview, normalizeBody } from './message-preview';

type RequiredColumn = 'senderType' | 'kind' | 'status' | 'createdAt';
type OptionalColumn =
  | 'id'
  | 'inboundCount'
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

/** New messages of one conversation, and the changes to store with them. */
export interface ConversationAppend {
  /** The current row, locked by the transaction. */
  conversation: ConversationRow;
  messages: NewMessage[];
  changes: ConversationChanges;
}

/** What one `ConversationAppend` writes and publishes. */
interface AppendPlan {
  conversationRow: RowChanges<'conversations'>;
  messageRows: Insertable<Tables['messages']>[];
  publishedChanges: Change[];
}

/** Stores and publishes messages of distinct conversations in one round trip. Returns the updated conversations. */
export async function appendMessages(
  transaction: Transaction,
  appends: ConversationAppend[],
  { shouldPublish = true }: { shouldPublish?: boolean } = {},
): Promise<ConversationRow[]> {
  const plans = appends.map(planAppend);
  const conversationRows = plans.map((plan) => plan.conversationRow);
  const messageRows = plans.flatMap((plan) => plan.messageRows);
  const publishedChanges = shouldPublish ? plans.flatMap((plan) => plan.publishedChanges) : [];

  const { rows } = await sql<ConversationRow>`
    with updated as (${createBulkUpdate('conversations', conversationRows)} returning *),
      inserted as (${createBulkInsert('messages', messageRows)})
    select *, ${createPublishExpression(publishedChanges)} as published_count from updated
  `.execute(transaction);
  return rows;
}

export async function appendMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  { id = randomUUID(), ...columns }: NewMessage,
  changes: ConversationChanges = {},
): Promise<{ messageId: string; conversation: ConversationRow }> {
  const [updatedConversation] = await appendMessages(transaction, [
    { conversation, messages: [{ id, ...columns }], changes },
  ]);
  if (updatedConversation === undefined) {
    throw new Error(`Conversation was not locked: conversationId=${conversation.id}`);
  }
  return { messageId: id, conversation: updatedConversation };
}

export async function appendSystemMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  systemMessage: SystemMessage,
  changes: ConversationChanges = {},
): Promise<ConversationRow> {
  const result = await appendMessage(transaction, conversation, createSystemMessage(systemMessage), changes);
  return result.conversation;
}

export function createSystemMessage({ event, actorUserId, now }: SystemMessage): NewMessage {
  return {
    senderType: 'system',
    senderUserId: actorUserId,
    kind: 'system',
    content: { type: 'system', event },
    status: 'sent',
    createdAt: now,
  };
}

function planAppend({ conversation, messages, changes }: ConversationAppend): AppendPlan {
  const { id: conversationId, workspaceId, channelId, lastSequence, version } = conversation;
  const plan: AppendPlan = {
    conversationRow: {
      ...changes,
      id: conversationId,
      lastSequence: lastSequence + messages.length,
      version: version + 1,
    },
    messageRows: [],
    publishedChanges: [createConversationChange(conversation)],
  };

  for (const [index, { id = randomUUID(), body = null, durationSec = null, ...columns }] of messages.entries()) {
    const row = {
      inboundCount: changes.inboundCount ?? conversation.inboundCount,
      ...columns,
      id,
      conversationId,
      workspaceId,
      channelId,
      sequence: lastSequence + index + 1,
      direction: columns.senderType === 'customer' ? 'in' : 'out',
      body,
      normalizedBody: normalizeBody(body),
      unsentAt: null,
    } as const;
    plan.messageRows.push(row);
    plan.publishedChanges.push({ type: 'message.new', workspaceId, conversationId, messageId: id });
    if (row.kind !== 'note' && row.kind !== 'system') {
      Object.assign(plan.conversationRow, createPreview(row, durationSec), {
        lastMessageAt: changes.lastMessageAt ?? row.createdAt,
      });
    }
  }
  return plan;
}
