import { getBackoffDelayMs } from '../../api/backoff';
import type { StartListening } from '../store-types';
import { flushOutbox } from './flush-outbox';
import { getAttachment } from './outbox-entry';
import { entryDeferred } from './outbox-slice';

export function addOutboxListeners(startListening: StartListening): void {
  startListening({
    actionCreator: entryDeferred,
    effect: async ({ payload: entry }, listener) => {
      // One timer serves every conversation.
      listener.cancelActiveListeners();
      await listener.delay(getBackoffDelayMs(entry.retryCount));
      await listener.dispatch(flushOutbox());
    },
  });

  // Delivery, cancellation and sign-out all remove entries, whose uploads and files are released here.
  startListening({
    predicate: (_action, state, previousState) => state.outbox.entries.length < previousState.outbox.entries.length,
    effect: async (_action, listener) => {
      const remainingIds = new Set(listener.getState().outbox.entries.map(({ clientId }) => clientId));
      const removedEntries = listener
        .getOriginalState()
        .outbox.entries.filter(({ clientId }) => !remainingIds.has(clientId));
      for (const { clientId, message } of removedEntries) {
        listener.extra.uploadControllersByClientId.get(clientId)?.abort();
        const attachment = getAttachment(message);
        if (attachment) {
          // Otherwise a restart could restore a delivered entry without its file, and report it as failed.
          listener.extra.persistence.saveChanges();
          await listener.extra.device.media.files.deleteAttachment(attachment.fileKey);
        }
      }
    },
  });
}
