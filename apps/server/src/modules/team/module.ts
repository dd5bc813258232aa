import type { ServerModule } from '../server-module';
import { registerTeamRoutes } from './routes';

export const teamModule: ServerModule = { registerRoutes: registerTeamRoutes };
