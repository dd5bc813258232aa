import type { Message } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { isAnyOf } from '../../database/key-lookup';
import { createMessageNotFoundError } from './message-access';
import { loadEncodedMessages } from './message-json';

export async function getMessage(context: ServerContext, messageId: string): Promise<Message> {
  const message = (await loadMessagesById(context, [messageId])).get(messageId);
  if (message === undefined) {
    throw createMessageNotFoundError(messageId);
  }
  return message;
}

/** Does not check visibility. The result is keyed by message ID. */
export async function loadMessagesById(context: ServerContext, messageIds: string[]): Promise<Map<string, Message>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const messageQuery = context.database.selectFrom('messages').selectAll().where(isAnyOf('id', messageIds));
  const rows = await loadEncodedMessages(context, messageQuery);
  const messages = rows.map(({ json }) => JSON.parse(json.toString()) as Message);
  return new Map(messages.map((message) => [message.id, message]));
}
