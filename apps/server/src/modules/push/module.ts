import type { ServerModule } from '../server-module';
import { NOTIFY_MEMBERS_JOB } from './notify-members';
import { registerPushRoutes } from './routes';
import { sendNotifications } from './send-notifications';

export const pushModule: ServerModule = {
  registerRoutes: registerPushRoutes,
  jobHandlers: { [NOTIFY_MEMBERS_JOB]: sendNotifications },
};
