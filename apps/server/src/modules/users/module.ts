import type { ServerModule } from '../server-module';
import { registerUserRoutes } from './routes';

export const usersModule: ServerModule = { registerRoutes: registerUserRoutes };
