import { mkdir } from 'node:fs/promises';
import type { Configuration } from '../../configuration';
import type { Logger } from '../../logger';

export interface MediaServices {
  mediaDirectory: string;
}

export async function createMediaServices(configuration: Configuration, logger: Logger): Promise<MediaServices> {
  await mkdir(configuration.MEDIA_DIRECTORY, { recursive: true });
  logger.debug({ mediaDirectory: configuration.MEDIA_DIRECTORY }, 'Media directory is ready');
  return { mediaDirectory: configuration.MEDIA_DIRECTORY };
}
