import type { ServerModule } from '../server-module';
import { deleteDetachedMedia } from './delete-detached-media';
import { DOWNLOAD_MEDIA_JOB } from './inbound/download-job';
import { downloadMedia, recoverMediaDownloads } from './inbound/download-media';
import { registerMediaRoutes } from './routes';

export const mediaModule: ServerModule = {
  registerRoutes: registerMediaRoutes,
  jobHandlers: { [DOWNLOAD_MEDIA_JOB]: downloadMedia },
  periodicTasks: { recover_media_downloads: recoverMediaDownloads, delete_detached_media: deleteDetachedMedia },
};
