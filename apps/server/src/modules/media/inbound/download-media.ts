import { MAX_UPLOAD_BYTES } from '@inbox/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { ServerContext } from '../../../context';
import type { Tables } from '../../../database/database';
import type { MediaRow } from '../../../database/tables/media';
import { PayloadTooLargeError } from '../../../http/api-errors';
import { UrlNotAllowedError } from '../../../network/public-addresses';
import { getConnectedChannel } from '../../channels/connected-channels';
import { lockMessage, updateMessage } from '../../messages/message-changes';
import { detectFileType } from '../processing/file-types';
import { processMediaFile } from '../processing/process-media-file';
import { downloadMediaPayloadSchema, enqueueMediaDownload } from './download-job';

const DOWNLOAD_TIMEOUT_MS = 3 * 60_000;
/** Longer than a download and its conversion, so that the lease expires only after a crash. */
const LEASE_DURATION_MS = 6 * 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const RETRY_DELAY_FACTOR = 4;
const MAX_RETRY_DELAY_MS = 60 * 60_000;
const MAX_ATTEMPT_COUNT = 10;
const RECOVERY_BATCH_SIZE = 500;

const UNAVAILABLE: Partial<MediaRow> = { state: 'unavailable' };

interface LeasedDownload extends Pick<MediaRow, 'id' | 'kind' | 'fileName' | 'downloadAttemptCount'> {
  messageId: string;
  channelId: string;
  providerReference: string;
}

export async function downloadMedia(context: ServerContext, payload: unknown): Promise<void> {
  const { mediaId } = downloadMediaPayloadSchema.parse(payload);
  const download = await leaseDownload(context, mediaId);
  if (download === undefined) {
    return;
  }

  try {
    await finishDownload(context, download, await copyFromProvider(context, download));
  } catch (error) {
    context.logger.warn({ error, mediaId, attemptCount: download.downloadAttemptCount }, 'Media download failed');
    const isPermanent = error instanceof UrlNotAllowedError || error instanceof PayloadTooLargeError;
    if (isPermanent || download.downloadAttemptCount >= MAX_ATTEMPT_COUNT) {
      await finishDownload(context, download, UNAVAILABLE);
    } else {
      await scheduleRetry(context, download);
    }
  }
}

/** A crashed worker keeps its job locked for hours, so each overdue download gets a new job. */
export async function recoverMediaDownloads({ database, clock }: ServerContext): Promise<void> {
  const overdueRows = await database
    .selectFrom('media')
    .select('id')
    .where((builder) => isDownloadDue(builder, clock.now()))
    .limit(RECOVERY_BATCH_SIZE)
    .execute();
  for (const { id } of overdueRows) {
    await enqueueMediaDownload(database, id);
  }
}

function isDownloadDue(builder: ExpressionBuilder<Tables, 'media'>, now: Date): Expression<SqlBool> {
  return builder.and([
    builder('media.state', '=', 'downloading'),
    builder('media.messageId', 'is not', null),
    builder('media.nextDownloadAt', 'is', null).or('media.nextDownloadAt', '<=', now),
  ]);
}

function leaseDownload({ database, clock }: ServerContext, mediaId: string): Promise<LeasedDownload | undefined> {
  const now = clock.now();
  return database
    .updateTable('media')
    .from('messages')
    .set((builder) => ({
      downloadAttemptCount: builder('downloadAttemptCount', '+', 1),
      nextDownloadAt: addMilliseconds(now, LEASE_DURATION_MS),
    }))
    .whereRef('messages.id', '=', 'media.messageId')
    .where('media.id', '=', mediaId)
    .where((builder) => isDownloadDue(builder, now))
    .returning(['media.id', 'media.kind', 'fileName', 'providerReference', 'downloadAttemptCount'])
    .returning(['messages.id as messageId', 'messages.channelId'])
    .$narrowType<{ providerReference: string }>()
    .executeTakeFirst();
}

async function copyFromProvider(context: ServerContext, download: LeasedDownload): Promise<Partial<MediaRow>> {
  const { mediaStorage, channelAdapters } = context;
  const { id: mediaId, kind, fileName, providerReference } = download;
  const channel = await getConnectedChannel(context, download.channelId);
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const stream = await channelAdapters[channel.type]?.downloadMedia?.(channel, providerReference, signal);
  if (stream === undefined || stream === null) {
    return UNAVAILABLE;
  }

  // Without a listener, a connection that fails before the first read would crash the process. The read then throws.
  stream.on('error', () => undefined);
  await mediaStorage.saveStream(mediaId, stream, MAX_UPLOAD_BYTES);
  const fileType = await detectFileType(mediaStorage.getFilePath(mediaId), fileName);
  const processedMedia = await processMediaFile(context, { mediaId, kind, fileName, fileType });
  return { ...processedMedia, state: 'ready', providerReference: null };
}

async function finishDownload(
  { database, mediaStorage }: ServerContext,
  { id: mediaId, messageId }: LeasedDownload,
  changes: Partial<MediaRow>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const lockedMessage = await lockMessage(transaction, messageId);
    const media = await transaction
      .updateTable('media')
      .set(changes)
      .where('id', '=', mediaId)
      .where('messageId', '=', messageId)
      .returning('durationSec')
      .executeTakeFirst();
    if (lockedMessage === undefined || media === undefined) {
      // The message was unsent or deleted during the download.
      await mediaStorage.deleteFiles(mediaId);
      return;
    }
    await updateMessage(transaction, lockedMessage, { durationSec: media.durationSec });
  });
}

async function scheduleRetry({ database, clock }: ServerContext, download: LeasedDownload): Promise<void> {
  const backoffMs = FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (download.downloadAttemptCount - 1);
  const retryDelayMs = Math.min(backoffMs, MAX_RETRY_DELAY_MS);
  const nextDownloadAt = addMilliseconds(clock.now(), retryDelayMs);
  await database.updateTable('media').set({ nextDownloadAt }).where('id', '=', download.id).execute();
  await enqueueMediaDownload(database, download.id, retryDelayMs);
}
