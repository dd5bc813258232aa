import type { MediaKind } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { MediaRow } from '../../../database/tables/media';
import { addMissingExtension } from './file-names';
import { isMimeOfKind, type FileType } from './file-types';
import { processAudio } from './process-audio';
import { processVideo } from './process-video';
import { createThumbnail } from './thumbnails';

export interface MediaFile {
  mediaId: string;
  /** The kind that the sender declared. */
  kind: MediaKind;
  fileName: string;
  fileType: FileType;
  /** Set for a file that will be sent. A video is then converted to a format that every channel accepts. */
  maxVideoBytes?: number;
}

export type ProcessedMedia = Pick<MediaRow, 'kind' | 'mime' | 'fileName' | 'sizeBytes' | 'durationSec'> &
  Partial<MediaRow>;

/** Converts a stored file where needed, and returns its columns. A file that cannot be decoded is kept unchanged. */
export async function processMediaFile(context: ServerContext, file: MediaFile): Promise<ProcessedMedia> {
  const { mediaId, fileType } = file;
  const kind = isMimeOfKind(fileType.mime, file.kind) ? file.kind : 'document';
  const fileName = addMissingExtension(file.fileName, fileType.extension);

  const details = await processByKind(context, { ...file, kind, fileName }).catch((error: unknown) => {
    context.logger.warn({ error, mediaId }, 'Media processing failed');
    return {};
  });
  const sizeBytes = await context.mediaStorage.getSizeBytes(mediaId);
  return { kind, fileName, sizeBytes, mime: fileType.mime, durationSec: null, ...details };
}

async function processByKind(
  { mediaStorage, mediaConverter }: ServerContext,
  file: MediaFile,
): Promise<Partial<MediaRow>> {
  if (file.kind === 'image' || file.kind === 'sticker') {
    return createThumbnail(mediaStorage, file.mediaId, mediaStorage.getFilePath(file.mediaId));
  }
  if (file.kind === 'document' || mediaConverter === null) {
    return {};
  }
  return file.kind === 'video'
    ? processVideo(mediaStorage, mediaConverter, file)
    : processAudio(mediaStorage, mediaConverter, file);
}
