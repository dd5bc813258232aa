import type { ServerModule } from '../server-module';
import { renewAccessTokens } from './renew-access-tokens';
import { registerChannelRoutes } from './routes';

export const channelsModule: ServerModule = {
  registerRoutes: registerChannelRoutes,
  periodicTasks: { renew_access_tokens: renewAccessTokens },
};
