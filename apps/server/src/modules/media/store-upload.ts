import { channelCapabilities, type ChannelType, type SendableMediaKind } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { MediaRow } from '../../database/tables/media';
import { assertFileSize, assertSendableMedia } from './media-limits';
import { sanitizeFileName } from './processing/file-names';
import { detectFileType, getDefaultKind, UNKNOWN_MIME } from './processing/file-types';
import { processMediaFile, type ProcessedMedia } from './processing/process-media-file';

/** This channel type has the highest limits. `attachUpload` applies those of the message's channel. */
const DEFAULT_CHANNEL_TYPE = 'other';

export interface Upload {
  workspaceId: string;
  /** Null for a website visitor. */
  uploaderUserId: string | null;
  stream: AsyncIterable<Uint8Array>;
  fileName: string;
  /** Defaults to the kind that matches the file's bytes. */
  kind?: SendableMediaKind;
  channelType?: ChannelType;
}

/** Stores a file for a later `attachUpload`. */
export async function storeUpload(context: ServerContext, upload: Upload): Promise<MediaRow> {
  const { database, mediaStorage, clock } = context;
  const { workspaceId, uploaderUserId, kind = 'document' } = upload;

  // The row precedes its files, so that `deleteDetachedMedia` also finds the files of an upload that crashed.
  const media = await database
    .insertInto('media')
    .values({
      workspaceId,
      uploaderUserId,
      kind,
      state: 'unavailable',
      mime: UNKNOWN_MIME,
      fileName: sanitizeFileName(upload.fileName, kind),
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  try {
    const processedMedia = await saveUploadedFile(context, media, upload);
    return await database
      .updateTable('media')
      .set({ ...processedMedia, state: 'ready' })
      .where('id', '=', media.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    await mediaStorage.deleteFiles(media.id);
    await database.deleteFrom('media').where('id', '=', media.id).execute();
    throw error;
  }
}

async function saveUploadedFile(context: ServerContext, media: MediaRow, upload: Upload): Promise<ProcessedMedia> {
  const { mediaStorage } = context;
  const { channelType = DEFAULT_CHANNEL_TYPE } = upload;
  const limits = channelCapabilities[channelType].media;
  await mediaStorage.saveStream(media.id, upload.stream, limits[upload.kind ?? 'document'].maxBytes);

  const fileType = await detectFileType(mediaStorage.getFilePath(media.id), media.fileName);
  const kind = upload.kind ?? getDefaultKind(fileType.mime);
  assertFileSize(await mediaStorage.getSizeBytes(media.id), limits[kind].maxBytes);

  const processedMedia = await processMediaFile(context, {
    mediaId: media.id,
    fileName: media.fileName,
    kind,
    fileType,
    maxVideoBytes: limits.video.maxBytes,
  });
  assertSendableMedia(processedMedia, kind, channelType);
  return processedMedia;
}
