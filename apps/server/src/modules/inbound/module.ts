import type { ServerModule } from '../server-module';
import { acknowledgeButtonTap, BUTTON_TAP_JOB } from './button-taps';
import { lookUpProfile, PROFILE_LOOKUP_JOB } from './customers/customer-profile';
import { applyDeferredUpdate, DEFERRED_UPDATE_JOB } from './messages/message-updates';
import { registerWebhookRoutes } from './routes';
import { deleteExpiredUnparsedItems } from './unparsed-items';

export const inboundModule: ServerModule = {
  registerRoutes: registerWebhookRoutes,
  jobHandlers: {
    [BUTTON_TAP_JOB]: acknowledgeButtonTap,
    [DEFERRED_UPDATE_JOB]: applyDeferredUpdate,
    [PROFILE_LOOKUP_JOB]: lookUpProfile,
  },
  periodicTasks: { delete_expired_unparsed_items: deleteExpiredUnparsedItems },
};
