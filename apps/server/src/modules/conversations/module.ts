import type { ServerModule } from '../server-module';
import { BULK_UNASSIGN_JOB, continueBulkUnassign } from './actions/bulk-unassign';
import { endExpiredSnoozes } from './actions/snooze';
import { CONVERSATION_REFRESH_JOB, runConversationRefresh } from './contact-conversations';
import { registerConversationRoutes } from './routes';
import { BULK_READ_JOB, continueBulkRead } from './read-states/bulk-read';
import { refreshUnreadSnapshots } from './read-states/unread-snapshots';
import { sendWindowReminders } from './window-reminders';

export const conversationsModule: ServerModule = {
  registerRoutes: registerConversationRoutes,
  jobHandlers: {
    [BULK_READ_JOB]: continueBulkRead,
    [BULK_UNASSIGN_JOB]: continueBulkUnassign,
    [CONVERSATION_REFRESH_JOB]: runConversationRefresh,
  },
  periodicTasks: {
    end_expired_snoozes: endExpiredSnoozes,
    refresh_unread_snapshots: refreshUnreadSnapshots,
    send_window_reminders: sendWindowReminders,
  },
};
