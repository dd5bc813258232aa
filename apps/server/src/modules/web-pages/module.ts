import type { ServerModule } from '../server-module';
import { registerWebPageRoutes } from './routes';

export const webPagesModule: ServerModule = { registerRoutes: registerWebPageRoutes };
