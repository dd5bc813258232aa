import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { CustomerProfile } from '../../../channels/channel-adapter';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import { enqueueJob } from '../../../jobs/job-queue';
import { findConnectedChannel } from '../../channels/connected-channels';
import { applyContactChanges } from '../../contacts/contact-changes';
import { toContactName } from './customer-contacts';
import { lockCustomer, type CustomerRecord } from './customer-conversations';

export const PROFILE_LOOKUP_JOB = 'look_up_profile';
const MAX_LOOKUP_ATTEMPTS = 8;

const profileLookupSchema = z.object({ channelId: idSchema, externalUserId: z.string() });

export async function enqueueProfileLookup(
  transaction: Transaction,
  lookup: z.infer<typeof profileLookupSchema>,
): Promise<void> {
  await enqueueJob(transaction, PROFILE_LOOKUP_JOB, lookup, { maxAttempts: MAX_LOOKUP_ATTEMPTS });
}

export async function lookUpProfile(context: ServerContext, payload: unknown): Promise<void> {
  const { channelId, externalUserId } = profileLookupSchema.parse(payload);
  const channel = await findConnectedChannel(context, channelId);
  const profile = channel && (await context.channelAdapters[channel.type]?.fetchProfile?.(channel, externalUserId));
  if (profile === undefined) {
    return;
  }

  await context.database.transaction().execute(async (transaction) => {
    const customer = await lockCustomer(transaction, channelId, { externalUserId, externalPhone: null });
    if (customer !== undefined) {
      await updateProfile(transaction, customer, profile, context.clock.now());
    }
  });
}

/** Stores the parts of `profile` that have changed. A name that staff entered is kept. */
export async function updateProfile(
  transaction: Transaction,
  { contact, identity }: CustomerRecord,
  { name, username }: CustomerProfile,
  now: Date,
): Promise<void> {
  if (username !== undefined && username !== identity.username) {
    await transaction.updateTable('contactChannels').set({ username }).where('id', '=', identity.id).execute();
    await applyContactChanges(transaction, contact, {}, now);
  }

  const fallbackName = contact.name === '' ? username : undefined;
  const contactName = toContactName(name ?? fallbackName);
  if (!contact.isNameEdited && contactName !== '' && contactName !== contact.name) {
    await applyContactChanges(transaction, contact, { name: contactName }, now);
  }
}
