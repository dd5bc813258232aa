import { deliveryErrorCodeSchema, idSchema, messageStatusSchema } from '@inbox/domain';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import { enqueueJob } from '../../jobs/job-queue';
import { lockMessage, lockProviderMessage } from '../messages/message-changes';
import { parseCallbackData } from './callback-data';
import { advanceMessageStatus, canChangeStatus, failMessage } from './status-transitions';

export const DEFERRED_STATUS_JOB = 'apply_deferred_status';
const STATUS_DEFERRAL_DELAYS_MS = [500, 2000, 8000, 30_000];
const ECHO_MATCH_WINDOW_MINUTES = 60;

const statusReportSchema = z.object({
  channelId: idSchema,
  providerMessageId: z.string(),
  callbackData: z.string().nullable(),
  status: messageStatusSchema.exclude(['pending']),
  errorCode: deliveryErrorCodeSchema.nullable(),
  deferralCount: z.int().optional(),
});
export type StatusReport = z.infer<typeof statusReportSchema>;

interface Echo {
  providerMessageId: string;
  callbackData: string | null;
  body: string | null;
}

/** Ignores a status for a message that another system sent. */
export async function applyDeliveryStatus(transaction: Transaction, report: StatusReport, now: Date): Promise<void> {
  const { channelId, providerMessageId, status } = report;
  const callback = parseCallbackData(report.callbackData);
  const locked = await (callback === null
    ? lockProviderMessage(transaction, channelId, providerMessageId)
    : lockMessage(transaction, callback.messageId));
  if (locked === undefined) {
    await deferStatus(transaction, report);
    return;
  }

  const { message } = locked;
  if (message.channelId !== channelId || message.direction === 'in' || !canChangeStatus(message, status)) {
    return;
  }
  const isEarlierAttempt = callback !== null && callback.deliveryAttempt !== message.deliveryAttempt;
  if (isEarlierAttempt && (status === 'sent' || status === 'failed')) {
    return;
  }

  if (status === 'failed') {
    const errorCode = report.errorCode ?? 'provider_rejected';
    await failMessage(transaction, locked, { errorCode, now });
  } else {
    await advanceMessageStatus(transaction, locked, { status, providerMessageId });
  }
}

export async function applyDeferredStatus({ database, clock }: ServerContext, payload: unknown): Promise<void> {
  const report = statusReportSchema.parse(payload);
  await database.transaction().execute((transaction) => applyDeliveryStatus(transaction, report, clock.now()));
}

/** Returns true, and marks the message as sent, when this server sent the echoed message. `conversation` must be locked. */
export async function matchOwnEcho(
  transaction: Transaction,
  conversation: ConversationRow,
  { providerMessageId, callbackData, body }: Echo,
  now: Date,
): Promise<boolean> {
  const { channelId } = conversation;
  if (parseCallbackData(callbackData) !== null) {
    const report: StatusReport = { channelId, providerMessageId, callbackData, status: 'sent', errorCode: null };
    await applyDeliveryStatus(transaction, report, now);
    return true;
  }
  if ((await lockProviderMessage(transaction, channelId, providerMessageId)) !== undefined) {
    return true;
  }

  const message = await findUnconfirmedMessage(transaction, conversation.id, body, now);
  if (message === undefined) {
    return false;
  }
  await advanceMessageStatus(transaction, { conversation, message }, { status: 'sent', providerMessageId });
  return true;
}

/** Instagram echoes carry no callback data and can precede the send response, so content and time identify them. */
async function findUnconfirmedMessage(
  transaction: Transaction,
  conversationId: string,
  body: string | null,
  now: Date,
): Promise<MessageRow | undefined> {
  return transaction
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where(sql<boolean>`(lease_expires_at is not null or error_code = 'delivery_unconfirmed')`)
    .where('attemptedAt', '>', subMinutes(now, ECHO_MATCH_WINDOW_MINUTES))
    .where('body', 'is not distinct from', body)
    .orderBy('attemptedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A status without callback data can precede the send response that supplies its `providerMessageId`. */
async function deferStatus(transaction: Transaction, { deferralCount = 0, ...report }: StatusReport): Promise<void> {
  const delayMs = STATUS_DEFERRAL_DELAYS_MS[deferralCount];
  if (delayMs === undefined || report.callbackData !== null) {
    return;
  }

  // The send response may have been stored since the first lookup, so one snapshot checks both cases.
  const candidate = await transaction
    .selectFrom('messages')
    .select('id')
    .where('channelId', '=', report.channelId)
    .where((where) => where.or({ status: 'pending', providerMessageId: report.providerMessageId }))
    .limit(1)
    .executeTakeFirst();
  if (candidate !== undefined) {
    const payload = { ...report, deferralCount: deferralCount + 1 };
    await enqueueJob(transaction, DEFERRED_STATUS_JOB, payload, { delayMs });
  }
}
