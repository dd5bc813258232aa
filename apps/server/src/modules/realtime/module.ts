import type { ServerModule } from '../server-module';
import { registerRealtimeRoutes } from './routes';

export const realtimeModule: ServerModule = { registerRoutes: registerRealtimeRoutes };
