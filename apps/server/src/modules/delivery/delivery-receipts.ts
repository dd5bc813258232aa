import type { MessageStatus } from '@inbox/domain';
import { compact } from 'es-toolkit/array';
import { sql } from 'kysely';
import { createBulkUpdate } from '../../database/bulk-writes';
import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import { createConversationChange } from '../conversations/conversation-changes';
import { createMessageChange, lockMessages, type LockedMessage } from '../messages/message-changes';
import { publishChanges } from '../realtime/publish-changes';
import { parseCallbackData } from './callback-data';
import { applyDeliveryStatus, type StatusReport } from './delivery-status';
import { canChangeStatus, type SuccessStatus } from './status-transitions';

/** Once the provider has accepted a message, a later success status changes nothing but that status. */
const ACCEPTED_STATUSES: MessageStatus[] = ['sent', 'delivered', 'read'];

interface Receipt extends LockedMessage {
  status: SuccessStatus;
}

/** Stores the success statuses of accepted messages together, and applies every other report by itself. */
export async function applyDeliveryStatuses(
  transaction: Transaction,
  reports: StatusReport[],
  now: Date,
): Promise<void> {
  const messageIds = reports.map(({ callbackData }) => parseCallbackData(callbackData)?.messageId);
  const lockedMessages = await lockMessages(transaction, compact(messageIds));

  const receiptsByMessageId = new Map<string, Receipt>();
  const otherReports: StatusReport[] = [];
  for (const [index, report] of reports.entries()) {
    const { status } = report;
    const locked = lockedMessages.find(({ message }) => message.id === messageIds[index]);
    if (locked === undefined || status === 'failed' || !isAcceptedAs(locked, report)) {
      otherReports.push(report);
    } else if (
      canChangeStatus(locked.message, status) &&
      receiptsByMessageId.get(locked.message.id)?.status !== 'read'
    ) {
      receiptsByMessageId.set(locked.message.id, { status, ...locked });
    }
  }

  await storeReceipts(transaction, [...receiptsByMessageId.values()]);
  for (const report of otherReports) {
    await applyDeliveryStatus(transaction, report, now);
  }
}

/** Advances every message that the provider accepted up to `until`. `conversation` must be locked. */
export async function applyDeliveryWatermark(
  transaction: Transaction,
  conversation: ConversationRow,
  { status, until }: { status: 'delivered' | 'read'; until: { sentAt: Date } | { sequence: number } },
): Promise<void> {
  const isCovered =
    'sequence' in until
      ? sql<boolean>`sequence <= ${until.sequence}`
      : sql<boolean>`coalesce(attempted_at, provider_timestamp, created_at) <= ${until.sentAt}`;
  const messages = await transaction
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversation.id)
    .where('direction', '=', 'out')
    .where('kind', 'not in', ['note', 'system'])
    .where('status', 'in', status === 'read' ? ['sent', 'delivered'] : ['sent'])
    .where(isCovered)
    .orderBy('sequence')
    .execute();
  await storeReceipts(
    transaction,
    messages.map((message) => ({ conversation, message, status })),
  );
}

function isAcceptedAs({ message }: LockedMessage, { channelId, providerMessageId }: StatusReport): boolean {
  const hasProviderId = message.channelId === channelId && message.providerMessageId === providerMessageId;
  return hasProviderId && message.direction === 'out' && ACCEPTED_STATUSES.includes(message.status);
}

/** Also updates each conversation whose preview shows one of the messages. */
async function storeReceipts(transaction: Transaction, receipts: Receipt[]): Promise<void> {
  const previewReceipts = receipts.filter(({ conversation, message }) => conversation.lastMessage?.id === message.id);
  const messageRows = receipts.map(({ message: { id, version }, status }) => ({ id, status, version: version + 1 }));
  const conversationRows = previewReceipts.map(({ conversation: { id, version, lastMessage }, status }) => ({
    id,
    lastMessage: lastMessage && { ...lastMessage, status },
    version: version + 1,
  }));

  if (messageRows.length > 0) {
    await createBulkUpdate('messages', messageRows).execute(transaction);
  }
  if (conversationRows.length > 0) {
    await createBulkUpdate('conversations', conversationRows).execute(transaction);
  }
  await publishChanges(transaction, [
    ...receipts.map(({ message }) => createMessageChange(message)),
    ...previewReceipts.map(({ conversation }) => createConversationChange(conversation)),
  ]);
}
