import { resolve } from 'node:path';
import type { Configuration } from '../../configuration';
import type { Logger } from '../../logger';
import { MediaStorage } from './media-storage';
import { createFfmpegConverter, type MediaConverter } from './processing/ffmpeg-converter';

export interface MediaServices {
  mediaStorage: MediaStorage;
  /** Null when ffmpeg is not installed. */
  mediaConverter: MediaConverter | null;
}

export async function createMediaServices(configuration: Configuration, logger: Logger): Promise<MediaServices> {
  const mediaConverter = await createFfmpegConverter();
  if (mediaConverter === null) {
    logger.warn('ffmpeg or ffprobe is not on PATH. Voice messages and videos are stored and sent unconverted.');
  }
  return { mediaStorage: new MediaStorage(resolve(configuration.MEDIA_DIRECTORY)), mediaConverter };
}
