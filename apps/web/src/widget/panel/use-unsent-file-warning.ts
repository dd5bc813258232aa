import { useEffect } from 'react';
import type { OutboxEntry } from '../chat/chat-state';

/** Makes the browser ask before the page is left while a file is queued. Only queued text survives a reload. */
export function useUnsentFileWarning(outboxEntries: OutboxEntry[]): void {
  const hasQueuedFile = outboxEntries.some(({ content, failure }) => content.kind === 'file' && failure === null);

  useEffect(() => {
    if (hasQueuedFile) {
      window.addEventListener('beforeunload', requestConfirmation);
    }
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasQueuedFile]);
}

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}
