import type { ServerModule } from '../server-module';
import { registerTemplateRoutes } from './routes';
import { runTemplateSyncJob, TEMPLATE_SYNC_JOB } from './sync-templates';

export const templatesModule: ServerModule = {
  registerRoutes: registerTemplateRoutes,
  jobHandlers: { [TEMPLATE_SYNC_JOB]: runTemplateSyncJob },
};
