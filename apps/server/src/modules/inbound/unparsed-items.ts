import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../../context';
import type { IngestScope } from './ingest-transaction';

/** Raw items contain customers' data and are not linked to a contact, so they must expire. */
const RETENTION_DAYS = 30;

export async function storeUnparsedItem({ transaction, channel, now }: IngestScope, rawJson: string): Promise<void> {
  await transaction
    .insertInto('unparsedWebhookItems')
    .values({ channelId: channel.id, rawJson, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteExpiredUnparsedItems({ database, clock }: ServerContext): Promise<void> {
  const oldestRetainedAt = subDays(clock.now(), RETENTION_DAYS);
  await database.deleteFrom('unparsedWebhookItems').where('createdAt', '<', oldestRetainedAt).execute();
}
