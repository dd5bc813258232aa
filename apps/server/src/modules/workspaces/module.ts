import type { ServerModule } from '../server-module';
import { ERASE_WORKSPACE_JOB, eraseWorkspace } from './close-workspace';
import { registerWorkspaceRoutes } from './routes';

export const workspacesModule: ServerModule = {
  registerRoutes: registerWorkspaceRoutes,
  jobHandlers: { [ERASE_WORKSPACE_JOB]: eraseWorkspace },
};
