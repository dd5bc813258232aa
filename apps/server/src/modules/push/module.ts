import type { ServerModule } from '../server-module';
import { NOTIFY_MEMBERS_JOB } from './notify-members';
import { registerPushRoutes } from './routes';
import { sendNotification } from './send-notification';

export const pushModule: ServerModule = {
  registerRoutes: registerPushRoutes,
  jobHandlers: { [NOTIFY_MEMBERS_JOB]: sendNotification },
};
