import type { ServerModule } from '../server-module';
import { registerWebchatRoutes } from './routes';
import { deleteExpiredVisitors } from './visitor-sessions';

export const webchatModule: ServerModule = {
  registerRoutes: registerWebchatRoutes,
  periodicTasks: { delete_expired_visitors: deleteExpiredVisitors },
};
