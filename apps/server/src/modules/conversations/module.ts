import type { ServerModule } from '../server-module';
import { endExpiredSnoozes } from './actions/snooze';
import { registerConversationRoutes } from './routes';
import { sendWindowReminders } from './window-reminders';

export const conversationsModule: ServerModule = {
  registerRoutes: registerConversationRoutes,
  periodicTasks: { end_expired_snoozes: endExpiredSnoozes, send_window_reminders: sendWindowReminders },
};
