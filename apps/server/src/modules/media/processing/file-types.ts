import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { MediaKind, SendableMediaKind } from '@inbox/domain';
import { fileTypeFromFile } from 'file-type';

export const UNKNOWN_MIME = 'application/octet-stream';
const TEXT_SAMPLE_BYTES = 4096;

/** Word, Excel and PowerPoint files before 2007 share one container format, so the extension tells them apart. */
const COMPOUND_FILE_MIME = 'application/x-cfb';
const compoundFileMimeByExtension: Partial<Record<string, string>> = {
  '.doc': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.ppt': 'application/vnd.ms-powerpoint',
};

const IMAGE_MIME_PATTERN = /^image\/(jpeg|png|webp|gif)$/;
/** The header of an MP4 or WebM file does not say whether it has a video track. */
const AUDIO_MIME_PATTERN = /^audio\/|^video\/(mp4|webm)$/;
const mimePatternByKind: Record<MediaKind, RegExp> = {
  image: IMAGE_MIME_PATTERN,
  sticker: IMAGE_MIME_PATTERN,
  video: /^video\//,
  voice: AUDIO_MIME_PATTERN,
  audio: AUDIO_MIME_PATTERN,
  document: /./,
};

export interface FileType {
  mime: string;
  extension: string | null;
}

/** Reads the type from the file's bytes, because the sender controls the declared type. */
export async function detectFileType(filePath: string, fileName: string): Promise<FileType> {
  const detectedType = await fileTypeFromFile(filePath);
  if (detectedType === undefined) {
    const sample = await buffer(createReadStream(filePath, { end: TEXT_SAMPLE_BYTES }));
    return sample.includes(0) ? { mime: UNKNOWN_MIME, extension: null } : { mime: 'text/plain', extension: 'txt' };
  }
  if (detectedType.mime === COMPOUND_FILE_MIME) {
    return { mime: compoundFileMimeByExtension[extname(fileName).toLowerCase()] ?? UNKNOWN_MIME, extension: null };
  }

  const mime = detectedType.mime.replace(/;.*/, '').replace('audio/x-m4a', 'audio/mp4');
  return { mime, extension: detectedType.ext };
}

export function isMimeOfKind(mime: string, kind: MediaKind): boolean {
  return mimePatternByKind[kind].test(mime);
}

export function getDefaultKind(mime: string): SendableMediaKind {
  if (mime === 'image/jpeg' || mime === 'image/png') {
    return 'image';
  }
  if (mime.startsWith('video/')) {
    return 'video';
  }
  return mime.startsWith('audio/') ? 'voice' : 'document';
}
