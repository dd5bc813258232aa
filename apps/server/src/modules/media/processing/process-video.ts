import { clamp } from 'es-toolkit/math';
import type { MediaRow } from '../../../database/tables/media';
import type { MediaStorage } from '../media-storage';
import { VIDEO_AUDIO_BITS_PER_SEC, type MediaConverter, type MediaProbe } from './ffmpeg-converter';
import { replaceExtension } from './file-names';
import type { MediaFile } from './process-media-file';
import { createThumbnail } from './thumbnails';

const BITS_PER_BYTE = 8;
const MIN_VIDEO_BITS_PER_SEC = 50_000;
const MAX_VIDEO_BITS_PER_SEC = 3_000_000;
/** Allows for the container's overhead, and for an encoder that exceeds its target bit rate. */
const TARGET_SIZE_RATIO = 0.9;

export async function processVideo(
  mediaStorage: MediaStorage,
  mediaConverter: MediaConverter,
  { mediaId, fileName, maxVideoBytes }: MediaFile,
): Promise<Partial<MediaRow>> {
  const filePath = mediaStorage.getFilePath(mediaId);
  const probe = await mediaConverter.probeFile(filePath);
  const thumbnail = await createThumbnail(mediaStorage, mediaId, await mediaConverter.extractPoster(filePath));
  const details = { ...thumbnail, durationSec: probe.durationSec };
  if (maxVideoBytes === undefined) {
    return details;
  }

  // An MP4 with accepted codecs is remuxed too, which removes the recording's location.
  await mediaStorage.saveFile(mediaId, 'original', (outputPath) =>
    hasAcceptedCodecs(probe)
      ? mediaConverter.remuxToMp4(filePath, outputPath)
      : mediaConverter.convertToH264(filePath, outputPath, getMaxBitsPerSec(probe, maxVideoBytes)),
  );
  return { ...details, mime: 'video/mp4', fileName: replaceExtension(fileName, 'mp4') };
}

/** WhatsApp is the strictest channel: H.264 with AAC, and its Android app fails on B-frames. */
function hasAcceptedCodecs({ videoCodec, audioCodec, hasBFrames }: MediaProbe): boolean {
  return videoCodec === 'h264' && !hasBFrames && (audioCodec === null || audioCodec === 'aac');
}

function getMaxBitsPerSec({ durationSec }: MediaProbe, maxBytes: number): number {
  const totalBitsPerSec = (maxBytes * BITS_PER_BYTE * TARGET_SIZE_RATIO) / (durationSec ?? 1);
  const videoBitsPerSec = Math.floor(totalBitsPerSec - VIDEO_AUDIO_BITS_PER_SEC);
  return clamp(videoBitsPerSec, MIN_VIDEO_BITS_PER_SEC, MAX_VIDEO_BITS_PER_SEC);
}
