import type { ServerModule } from '../server-module';
import { deliverNextMessage } from './deliver-message';
import { recoverStalledDeliveries } from './delivery-lease';
import { DELIVERY_JOB } from './delivery-queue';
import { applyDeferredStatus, DEFERRED_STATUS_JOB } from './delivery-status';
import { READ_RECEIPT_JOB, sendReadReceipt } from './read-receipts';

export const deliveryModule: ServerModule = {
  jobHandlers: {
    [DELIVERY_JOB]: deliverNextMessage,
    [DEFERRED_STATUS_JOB]: applyDeferredStatus,
    [READ_RECEIPT_JOB]: sendReadReceipt,
  },
  periodicTasks: { recover_stalled_deliveries: recoverStalledDeliveries },
};
