import { randomUUID } from 'node:crypto';
import { messageKindSchema, type MessageKind, type MessageStatus } from '@inbox/domain';
import type { ServerContext } from '@inbox/server/context';
import type { Transaction } from '@inbox/server/database/database';
import type { ConversationRow } from '@inbox/server/database/tables/conversations';
import type { ConversationChanges } from '@inbox/server/modules/conversations/conversation-changes';
import { appendMessage, type NewMessage } from '@inbox/server/modules/messages/append-message';
import { lockMessage, updateMessage } from '@inbox/server/modules/messages/message-changes';
import { subMinutes } from 'date-fns/subMinutes';
import { seedAttachment } from './seed-attachment';
import type { MessageSeed } from './seeds';

interface MessageHistory {
  conversation: ConversationRow;
  seeds: MessageSeed[];
  generateProviderMessageId: () => string;
}

/** Stores the messages without sending, notifying or triggering anything. Returns the updated conversation. */
export async function seedMessages(
  context: ServerContext,
  transaction: Transaction,
  { conversation: emptyConversation, seeds, generateProviderMessageId }: MessageHistory,
): Promise<ConversationRow> {
  const now = context.clock.now();
  const messageIds: string[] = [];
  let conversation = emptyConversation;

  for (const [index, seed] of seeds.entries()) {
    const message = createMessage(seed, subMinutes(now, getMinutesAgo(seeds, index)));
    const { attachments = [], quotedIndex } = seed;
    const mediaRows = await Promise.all(
      attachments.map((attachment) => seedAttachment(context, conversation.workspaceId, attachment)),
    );
    const columns = {
      ...message,
      providerMessageId: isInternalKind(message.kind) || seed.errorCode ? null : generateProviderMessageId(),
      replyToId: quotedIndex === undefined ? null : messageIds[quotedIndex],
      durationSec: mediaRows[0]?.durationSec,
    };

    const result = await appendMessage(
      transaction,
      conversation,
      columns,
      getConversationChanges(conversation, message),
    );
    const { messageId } = result;
    for (const [attachmentIndex, { id }] of mediaRows.entries()) {
      await transaction.updateTable('media').set({ messageId, attachmentIndex }).where('id', '=', id).execute();
    }
    await applyLaterChanges(transaction, messageId, seed, message.createdAt);
    messageIds.push(messageId);
    conversation = result.conversation;
  }
  return conversation;
}

function getMinutesAgo(seeds: MessageSeed[], index: number): number {
  const timedIndex = seeds.findIndex((seed, seedIndex) => seedIndex >= index && seed.minutesAgo !== undefined);
  const timedMinutesAgo = seeds[timedIndex]?.minutesAgo;
  return timedMinutesAgo === undefined ? seeds.length - index : timedMinutesAgo + timedIndex - index;
}

function createMessage(seed: MessageSeed, createdAt: Date): NewMessage {
  const { from, event, body, content, origin, errorCode } = seed;
  const senderUserId = typeof from === 'string' ? null : from.userId;
  if (event) {
    return {
      senderType: 'system',
      senderUserId,
      kind: 'system',
      content: { type: 'system', event },
      status: 'sent',
      createdAt,
    };
  }

  const kind = seed.kind ?? seed.attachments?.[0]?.kind ?? messageKindSchema.catch('text').parse(content?.type);
  return {
    senderType: typeof from === 'string' ? from : 'user',
    senderUserId,
    clientId: senderUserId === null ? null : randomUUID(),
    kind,
    body,
    content,
    origin,
    errorCode,
    status: seed.status ?? getDefaultStatus(seed, kind),
    providerTimestamp: from === 'customer' ? createdAt : null,
    createdAt,
  };
}

function getDefaultStatus({ from, errorCode }: MessageSeed, kind: MessageKind): MessageStatus {
  if (errorCode) {
    return 'failed';
  }
  if (isInternalKind(kind)) {
    return 'sent';
  }
  return from === 'customer' ? 'delivered' : 'read';
}

function isInternalKind(kind: MessageKind): boolean {
  return kind === 'note' || kind === 'system';
}

function getConversationChanges({ inboundCount }: ConversationRow, message: NewMessage): ConversationChanges {
  if (message.senderType === 'customer') {
    return { inboundCount: inboundCount + 1, lastInboundAt: message.createdAt };
  }
  const isStaffReply = message.senderType === 'user' && message.kind !== 'note';
  return isStaffReply ? { hasFailedMessage: message.status === 'failed' } : {};
}

async function applyLaterChanges(
  transaction: Transaction,
  messageId: string,
  { reaction, isEdited, isUnsent }: MessageSeed,
  changedAt: Date,
): Promise<void> {
  if (!reaction && !isEdited && !isUnsent) {
    return;
  }
  const lockedMessage = await lockMessage(transaction, messageId);
  if (lockedMessage) {
    const changes = { reaction, editedAt: isEdited ? changedAt : null, unsentAt: isUnsent ? changedAt : null };
    await updateMessage(transaction, lockedMessage, changes);
  }
}
