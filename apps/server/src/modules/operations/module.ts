import type { ServerModule } from '../server-module';
import { deleteExpiredRows } from './delete-expired-rows';
import { registerOperationsRoutes } from './routes';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs';

export const operationsModule: ServerModule = {
  registerRoutes: registerOperationsRoutes,
  periodicTasks: { delete_expired_rows: deleteExpiredRows, unlock_abandoned_jobs: unlockAbandonedJobs },
};
