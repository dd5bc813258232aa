import type { ServerModule } from '../server-module';
import { endExpiredSnoozes } from './actions/snooze';
import { registerConversationRoutes } from './routes';
import { refreshUnreadSnapshots } from './read-states/unread-snapshots';
import { sendWindowReminders } from './window-reminders';

export const conversationsModule: ServerModule = {
  registerRoutes: registerConversationRoutes,
  periodicTasks: {
    end_expired_snoozes: endExpiredSnoozes,
    refresh_unread_snapshots: refreshUnreadSnapshots,
    send_window_reminders: sendWindowReminders,
  },
};
