import { fileTypeFromBuffer } from 'file-type';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const OPUS_HEADER = 'OpusHead';
const OPUS_CHANNEL_COUNT_OFFSET = 9;
const MP4_VIDEO_HEADER_BOX = 'vmhd';

/** Returns the MIME type of the bytes without parameters, or null for a format that has no signature. */
export async function detectMime(bytes: Buffer): Promise<string | null> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType) {
    return null;
  }
  if (['mp4', 'm4a'].includes(fileType.ext)) {
    return bytes.includes(MP4_VIDEO_HEADER_BOX) ? 'video/mp4' : 'audio/mp4';
  }
  return removeMimeParameters(fileType.mime);
}

export function removeMimeParameters(mime: string): string {
  return mime.replace(/;.*/, '');
}

export function isMonoOpus(bytes: Buffer): boolean {
  const headerOffset = bytes.indexOf(OPUS_HEADER);
  return headerOffset !== -1 && bytes[headerOffset + OPUS_CHANNEL_COUNT_OFFSET] === 1;
}
