import { readFile } from 'node:fs/promises';
import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import type { ServerContext } from '@inbox/server/context';
import type { ConversationRow } from '@inbox/server/database/tables/conversations';
import type { SimulatedCustomer, SimulatedFile } from '@inbox/simulator';

const MAX_RESTORED_MESSAGE_COUNT = 50;
const MAX_RESTORED_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;

/** Returns a new ID in the form that the server stores. */
export function generateProviderMessageId(customer: SimulatedCustomer): string {
  return getMessageIdPrefix(customer) + customer.account.provider.generateMessageId();
}

/** Copies the reply window and the newest messages of a stored conversation to the simulator. */
export async function restoreThread(
  context: ServerContext,
  customer: SimulatedCustomer,
  conversation: Pick<ConversationRow, 'id' | 'lastInboundAt'>,
): Promise<void> {
  customer.lastMessageAt = conversation.lastInboundAt;
  const rows = await context.database
    .selectFrom('messages')
    .select(['id', 'providerMessageId', 'direction', 'kind', 'body', 'content', 'createdAt'])
    .where('conversationId', '=', conversation.id)
    .where('providerMessageId', 'is not', null)
    .where('status', '!=', 'failed')
    .where('unsentAt', 'is', null)
    .orderBy('sequence', 'desc')
    .limit(MAX_RESTORED_MESSAGE_COUNT)
    .$narrowType<{ providerMessageId: string }>()
    .execute();
  const filesByMessageId = await readAttachments(context, conversation.id);

  for (const { id, providerMessageId, direction, kind, body, content, createdAt } of rows) {
    customer.messages.unshift({
      id: providerMessageId.slice(getMessageIdPrefix(customer).length),
      sender: direction === 'in' ? 'customer' : 'business',
      sentAt: createdAt,
      kind,
      text: body ?? undefined,
      file: filesByMessageId.get(id),
      buttons: content?.type === 'choices' ? content.labels.map((text) => ({ text, payload: text })) : undefined,
    });
  }
}

/** A Telegram message ID is unique only within its chat, so the server stores it after the chat ID. */
function getMessageIdPrefix({ id, account }: SimulatedCustomer): string {
  return account.type === 'telegram' ? `${id}:` : '';
}

async function readAttachments(
  { database, mediaStorage }: ServerContext,
  conversationId: string,
): Promise<Map<string, SimulatedFile>> {
  const mediaRows = await database
    .selectFrom('media')
    .innerJoin('messages', 'messages.id', 'media.messageId')
    .select(['media.id', 'messages.id as messageId', 'mime', 'fileName'])
    .where('conversationId', '=', conversationId)
    .where('state', '=', 'ready')
    .where('sizeBytes', '<=', MAX_RESTORED_FILE_BYTES)
    .execute();

  const filesByMessageId = new Map<string, SimulatedFile>();
  for (const { id, messageId, mime, fileName } of mediaRows) {
    filesByMessageId.set(messageId, { bytes: await readFile(mediaStorage.getFilePath(id)), mime, fileName });
  }
  return filesByMessageId;
}
