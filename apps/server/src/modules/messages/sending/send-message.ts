import type { Message, SendMessageRequest } from '@inbox/domain';
import type { Clock } from '../../../clock';
import type { ServerContext } from '../../../context';
import { isUniqueViolation, type Database, type Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { ConflictError, InvalidRequestError } from '../../../http/api-errors';
import { lockAuthorizedConversation, type WorkspaceViewer } from '../../conversations/conversation-access';
import { enqueueDelivery } from '../../delivery/delivery-queue';
import { assertSendable, getDeliveryTarget } from '../../delivery/delivery-target';
import { attachUpload } from '../../media/attachments';
import { appendMessage } from '../append-message';
import { getMessage } from '../load-messages';
import { createMessageNotFoundError } from '../message-access';
import { appendNote } from './notes';
import { prepareReply, type ReplyRequest } from './prepare-reply';
import { staffReplyChanges, takeOverConversation } from './takeover';

/** A repeated `clientId` returns the stored message without validating it again, because it may already be sent. */
export async function sendMessage(
  context: ServerContext,
  sender: WorkspaceViewer,
  request: SendMessageRequest,
): Promise<{ message: Message; isCreated: boolean }> {
  const storedMessageId = await findStoredMessageId(context.database, sender, request);
  if (storedMessageId !== undefined) {
    return { message: await getMessage(context, storedMessageId), isCreated: false };
  }

  try {
    return await context.database.transaction().execute(async (transaction) => {
      const messageId = await storeMessage(transaction, sender, request, context.clock);
      return { message: await getMessage({ ...context, database: transaction }, messageId), isCreated: true };
    });
  } catch (error) {
    if (isUniqueViolation(error, 'messages_client_id_key')) {
      // A concurrent request has committed the same clientId, so the second call finds its message.
      return sendMessage(context, sender, request);
    }
    throw error;
  }
}

async function findStoredMessageId(
  database: Database,
  sender: WorkspaceViewer,
  { clientId, conversationId }: SendMessageRequest,
): Promise<string | undefined> {
  const message = await database
    .selectFrom('messages')
    .select(['id', 'conversationId', 'senderUserId'])
    .where('workspaceId', '=', sender.workspaceId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (message && (message.conversationId !== conversationId || message.senderUserId !== sender.userId)) {
    throw new ConflictError('client_id_conflict', `clientId=${clientId} belongs to another sender or conversation`);
  }
  return message?.id;
}

async function storeMessage(
  transaction: Transaction,
  sender: WorkspaceViewer,
  request: SendMessageRequest,
  clock: Clock,
): Promise<string> {
  const conversation = await lockAuthorizedConversation(transaction, sender, request.conversationId);
  await assertQuotable(transaction, request);

  // The time is read while the lock is held, so that `createdAt` increases with `sequence`.
  const columns = { senderUserId: sender.userId, createdAt: clock.now() };
  if (request.kind === 'note') {
    const { clientId, body, replyToId, mentionedUserIds } = request;
    return appendNote(transaction, conversation, { ...columns, clientId, body, replyToId, mentionedUserIds });
  }
  return appendReply(transaction, conversation, request, columns);
}

async function appendReply(
  transaction: Transaction,
  conversation: ConversationRow,
  request: ReplyRequest,
  { senderUserId, createdAt }: { senderUserId: string; createdAt: Date },
): Promise<string> {
  const { kind, clientId, replyToId } = request;
  const reply = { kind, clientId, replyToId, senderUserId, createdAt, senderType: 'user', status: 'pending' } as const;
  const target = await getDeliveryTarget(transaction, conversation);
  assertSendable(target, reply, createdAt);
  const { columns, upload } = await prepareReply(transaction, target.channel, request);
  const durationSec = upload === null ? null : await getUploadDuration(transaction, upload.mediaId);

  const takenConversation = await takeOverConversation(transaction, conversation, senderUserId, createdAt);
  const message = { ...reply, ...columns, durationSec };
  const { messageId } = await appendMessage(transaction, takenConversation, message, staffReplyChanges);
  if (upload !== null) {
    const { workspaceId, type: channelType } = target.channel;
    await attachUpload(transaction, { ...upload, messageId, workspaceId, channelType, uploaderUserId: senderUserId });
  }
  await enqueueDelivery(transaction, conversation.id);
  return messageId;
}

async function getUploadDuration(transaction: Transaction, mediaId: string): Promise<number | null> {
  const media = await transaction
    .selectFrom('media')
    .select('durationSec')
    .where('id', '=', mediaId)
    .executeTakeFirst();
  return media?.durationSec ?? null;
}

/** Only a note can quote a note, so that its text never reaches the customer. */
async function assertQuotable(
  transaction: Transaction,
  { conversationId, replyToId, kind }: SendMessageRequest,
): Promise<void> {
  if (!replyToId) {
    return;
  }
  const { kind: quotedKind } = await transaction
    .selectFrom('messages')
    .select('kind')
    .where('id', '=', replyToId)
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(() => createMessageNotFoundError(replyToId));
  if (quotedKind === 'system' || (quotedKind === 'note' && kind !== 'note')) {
    throw new InvalidRequestError('invalid_request', `kind=${kind} cannot quote a message of kind=${quotedKind}`);
  }
}
