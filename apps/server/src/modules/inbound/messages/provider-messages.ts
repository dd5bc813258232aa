import type { ProviderMessage } from '../../../channels/inbound-event';
import type { Transaction } from '../../../database/database';
import { isAnyOf } from '../../../database/key-lookup';
import type { ConversationRow, MessageRow } from '../../../database/tables/conversations';
import type { NewMessage } from '../../messages/append-message';
import { resolveEventTime } from '../ingest-transaction';

export type MessageReference = Pick<MessageRow, 'id' | 'conversationId' | 'providerMessageId'>;
type StoredMessage = MessageReference & Pick<MessageRow, 'sequence'>;

export async function loadProviderMessages(
  transaction: Transaction,
  channelId: string,
  providerMessageIds: string[],
): Promise<StoredMessage[]> {
  return transaction
    .selectFrom('messages')
    .select(['id', 'conversationId', 'providerMessageId', 'sequence'])
    .where('channelId', '=', channelId)
    .where(isAnyOf('providerMessageId', providerMessageIds, 'text'))
    .execute();
}

export async function findProviderMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  providerMessageId: string | undefined,
): Promise<StoredMessage | undefined> {
  if (providerMessageId === undefined) {
    return undefined;
  }
  const messages = await loadProviderMessages(transaction, conversation.channelId, [providerMessageId]);
  return findInConversation(messages, conversation.id, providerMessageId);
}

/** Looks only in one conversation, so that a webhook cannot refer to another customer's message. */
export function findInConversation<Message extends MessageReference>(
  messages: Message[],
  conversationId: string,
  providerMessageId: string | undefined,
): Message | undefined {
  return messages.find(
    (message) => message.providerMessageId === providerMessageId && message.conversationId === conversationId,
  );
}

export function toNewMessage(
  { providerMessageId, kind, body, content, origin, timestamp }: ProviderMessage,
  senderType: 'customer' | 'external_app',
  now: Date,
): NewMessage {
  return {
    providerMessageId,
    kind,
    body,
    content,
    origin,
    senderType,
    status: senderType === 'customer' ? 'delivered' : 'sent',
    providerTimestamp: resolveEventTime(timestamp, now),
    createdAt: now,
  };
}
