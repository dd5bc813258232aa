import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import { messageUpdateEventSchema, type MessageUpdateEvent } from '../../../channels/inbound-event';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { MessageRow } from '../../../database/tables/conversations';
import { enqueueJob } from '../../../jobs/job-queue';
import { eraseAttachments } from '../../media/attachments';
import { lockProviderMessage, updateMessage, type MessageChanges } from '../../messages/message-changes';
import { resolveEventTime } from '../ingest-transaction';

export const DEFERRED_UPDATE_JOB = 'apply_deferred_message_update';
const DEFERRAL_DELAYS_MS = [2000, 30_000, 600_000, 7_200_000];

const messageUpdateSchema = z.object({
  channelId: idSchema,
  event: messageUpdateEventSchema,
  deferralCount: z.int().optional(),
});
type MessageUpdate = z.infer<typeof messageUpdateSchema>;

/** Applies an edit, an unsend or a reaction. A repeated or late event does not undo a newer one. */
export async function applyMessageUpdate(transaction: Transaction, update: MessageUpdate, now: Date): Promise<void> {
  const { channelId, event } = update;
  const eventTime = resolveEventTime(event.timestamp, now);
  const locked = await lockProviderMessage(transaction, channelId, event.providerMessageId);
  if (locked === undefined) {
    await deferUpdate(transaction, { ...update, event: { ...event, timestamp: eventTime } });
    return;
  }

  const changes = getMessageChanges(locked.message, event, eventTime);
  if (changes === undefined) {
    return;
  }
  if (event.type === 'unsend') {
    await eraseAttachments(transaction, locked.message.id);
  }
  await updateMessage(transaction, locked, changes);
}

export async function applyDeferredUpdate({ database, clock }: ServerContext, payload: unknown): Promise<void> {
  const update = messageUpdateSchema.parse(payload);
  await database.transaction().execute((transaction) => applyMessageUpdate(transaction, update, clock.now()));
}

/** Webhooks arrive in any order, so the message may still come. It never does if it predates the channel. */
async function deferUpdate(transaction: Transaction, { deferralCount = 0, ...update }: MessageUpdate): Promise<void> {
  const delayMs = DEFERRAL_DELAYS_MS[deferralCount];
  if (delayMs !== undefined) {
    await enqueueJob(transaction, DEFERRED_UPDATE_JOB, { ...update, deferralCount: deferralCount + 1 }, { delayMs });
  }
}

function getMessageChanges(
  message: MessageRow,
  event: MessageUpdateEvent,
  eventTime: Date,
): MessageChanges | undefined {
  if (message.unsentAt !== null) {
    return undefined;
  }
  switch (event.type) {
    case 'unsend':
      return { unsentAt: eventTime, body: null, content: null, origin: null, reaction: null, durationSec: null };
    case 'reaction': {
      const isSuperseded = message.reactedAt !== null && eventTime < message.reactedAt;
      return isSuperseded ? undefined : { reaction: event.emoji, reactedAt: eventTime };
    }
    case 'edit': {
      const isSuperseded = message.editedAt !== null && eventTime < message.editedAt;
      return isSuperseded || event.body === message.body ? undefined : { body: event.body, editedAt: eventTime };
    }
  }
}
