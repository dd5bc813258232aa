import { Readable } from 'node:stream';
import type { MediaKind } from '@inbox/domain';
import type { ServerContext } from '@inbox/server/context';
import type { MediaRow } from '@inbox/server/database/tables/media';
import { createThumbnail } from '@inbox/server/modules/media/processing/thumbnails';
import { storeUpload } from '@inbox/server/modules/media/store-upload';
import { createSampleFile, drawPerfumeBottle } from '@inbox/simulator';
import { addYears } from 'date-fns/addYears';
import type { AttachmentSeed } from './seeds';

const SAMPLE_AUDIO_DURATION_SEC = 12;
const SAMPLE_VIDEO_DURATION_SEC = 4;
const sampleWaveform = Array.from({ length: 30 }, (_, sampleIndex) =>
  Math.round(58 + 42 * Math.sin(1.7 * sampleIndex + 1)),
);

/** Stores the file without ffmpeg, so that seeding gives the same result on every machine. */
export async function seedAttachment(
  context: ServerContext,
  workspaceId: string,
  { kind, file, state = 'ready' }: AttachmentSeed,
): Promise<MediaRow> {
  // The audio sample is M4A, which is the format that the server stores voice messages in.
  const { bytes, fileName } = file ?? (await createSampleFile(kind === 'voice' ? 'audio' : kind));
  const { id: mediaId } = await storeUpload(
    { ...context, mediaConverter: null },
    { workspaceId, uploaderUserId: null, stream: Readable.from(bytes), fileName },
  );

  const sampleDetails = file ? {} : await createSampleDetails(context, mediaId, kind);
  // The recovery task would mark a download that is due as unavailable.
  const nextDownloadAt = addYears(new Date(), 1);
  return context.database
    .updateTable('media')
    .set({ ...sampleDetails, kind, state, nextDownloadAt })
    .where('id', '=', mediaId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns what ffmpeg would extract from the sample of `kind`. */
async function createSampleDetails(
  context: ServerContext,
  mediaId: string,
  kind: MediaKind,
): Promise<Partial<MediaRow>> {
  if (kind === 'voice' || kind === 'audio') {
    return { durationSec: SAMPLE_AUDIO_DURATION_SEC, waveform: sampleWaveform };
  }
  if (kind === 'video') {
    const poster = await createThumbnail(context.mediaStorage, mediaId, await drawPerfumeBottle('oud'));
    return { ...poster, durationSec: SAMPLE_VIDEO_DURATION_SEC };
  }
  return {};
}
