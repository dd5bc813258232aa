import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../../context';

const UPLOAD_LIFETIME_HOURS = 24;
const BATCH_SIZE = 1000;

/** Deletes the media of erased messages, and uploads that were not attached in time. */
export async function deleteDetachedMedia({ database, mediaStorage, clock }: ServerContext): Promise<void> {
  const expiryTime = subHours(clock.now(), UPLOAD_LIFETIME_HOURS);
  const detachedIds = database
    .selectFrom('media')
    .select('id')
    .where('messageId', 'is', null)
    .where((builder) => builder('attachmentIndex', 'is not', null).or('createdAt', '<', expiryTime))
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();

  // The commit follows the file deletions, so a crash leaves rows for the next run instead of unreferenced files.
  await database.transaction().execute(async (transaction) => {
    const deletedRows = await transaction.deleteFrom('media').where('id', 'in', detachedIds).returning('id').execute();
    for (const { id } of deletedRows) {
      await mediaStorage.deleteFiles(id);
    }
  });
}
