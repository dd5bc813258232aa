import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { Database } from '../../../database/database';
import { enqueueJob } from '../../../jobs/job-queue';

export const DOWNLOAD_MEDIA_JOB = 'download_media';
export const downloadMediaPayloadSchema = z.object({ mediaId: idSchema });

export async function enqueueMediaDownload(database: Database, mediaId: string, delayMs = 0): Promise<void> {
  await enqueueJob(database, DOWNLOAD_MEDIA_JOB, { mediaId }, { delayMs, jobKey: `${DOWNLOAD_MEDIA_JOB}:${mediaId}` });
}
