import { idSchema, sequenceSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';
import { toConnectedChannel } from '../channels/connected-channels';
import { getDeliveryTarget } from './delivery-target';

export const READ_RECEIPT_JOB = 'send_read_receipt';
const MAX_ATTEMPTS = 3;

const readPositionSchema = z.object({ conversationId: idSchema, lastReadSequence: sequenceSchema });

export async function enqueueReadReceipt(
  transaction: Transaction,
  readPosition: z.infer<typeof readPositionSchema>,
): Promise<void> {
  await enqueueJob(transaction, READ_RECEIPT_JOB, readPosition, { maxAttempts: MAX_ATTEMPTS });
}

/** Providers apply a receipt to every earlier message too, so only the newest one is reported. */
export async function sendReadReceipt(
  { database, configuration, channelAdapters }: ServerContext,
  payload: unknown,
): Promise<void> {
  const { conversationId, lastReadSequence } = readPositionSchema.parse(payload);
  const lastReadMessage = await database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['providerMessageId', 'contactChannelId', 'lastInboundAt'])
    .where('conversationId', '=', conversationId)
    .where('sequence', '<=', lastReadSequence)
    .where('direction', '=', 'in')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastReadMessage?.providerMessageId) {
    return;
  }

  const { channel, recipient, isContactBlocked } = await getDeliveryTarget(database, lastReadMessage);
  if (channel.active && !isContactBlocked) {
    const receipt = { recipient, providerMessageId: lastReadMessage.providerMessageId };
    await channelAdapters[channel.type]?.sendReadReceipt?.(toConnectedChannel(configuration, channel), receipt);
  }
}
