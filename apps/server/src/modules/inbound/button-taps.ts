import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { enqueueJob } from '../../jobs/job-queue';
import { findConnectedChannel } from '../channels/connected-channels';

export const BUTTON_TAP_JOB = 'acknowledge_button_tap';
/** The acknowledgement only stops the customer's progress indicator, which times out within seconds. */
const MAX_ACKNOWLEDGEMENT_ATTEMPTS = 2;

const buttonTapSchema = z.object({ channelId: idSchema, tapId: z.string() });

export async function enqueueTapAcknowledgement(
  transaction: Transaction,
  tap: z.infer<typeof buttonTapSchema>,
): Promise<void> {
  await enqueueJob(transaction, BUTTON_TAP_JOB, tap, { maxAttempts: MAX_ACKNOWLEDGEMENT_ATTEMPTS });
}

export async function acknowledgeButtonTap(context: ServerContext, payload: unknown): Promise<void> {
  const { channelId, tapId } = buttonTapSchema.parse(payload);
  const channel = await findConnectedChannel(context, channelId);
  if (channel !== undefined) {
    await context.channelAdapters[channel.type]?.acknowledgeButtonTap?.(channel, tapId);
  }
}
