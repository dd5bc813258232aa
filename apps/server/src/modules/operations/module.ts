import type { ServerModule } from '../server-module';
import { registerOperationsRoutes } from './routes';

export const operationsModule: ServerModule = { registerRoutes: registerOperationsRoutes };
