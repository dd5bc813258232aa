import type { ServerModule } from '../server-module';
import { registerSavedReplyRoutes } from './routes';

export const savedRepliesModule: ServerModule = { registerRoutes: registerSavedReplyRoutes };
