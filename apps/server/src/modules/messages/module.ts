import type { ServerModule } from '../server-module';
import { registerMessageRoutes } from './routes';

export const messagesModule: ServerModule = { registerRoutes: registerMessageRoutes };
