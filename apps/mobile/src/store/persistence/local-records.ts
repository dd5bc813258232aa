import type { OutboxEntry } from '../outbox/outbox-entry';
import type { RootState } from '../store-types';
import type { Records } from './record-store';

/**
 * Data that the app needs to start, or that exists only on this phone. A change to its shape needs a migration, which
 * `storage-format.test.ts` checks.
 */
interface LocalData extends Pick<RootState, 'auth' | 'preferences' | 'workspaces' | 'inboxFilters' | 'drafts'> {
  outbox: OutboxEntry[];
  clockOffsetMs: number;
}

export function getLocalRecords(state: RootState): Records {
  const { auth, connection, drafts, inboxFilters, outbox, preferences, workspaces } = state;
  const localData: LocalData = {
    auth,
    clockOffsetMs: connection.clockOffsetMs,
    preferences,
    workspaces,
    inboxFilters,
    drafts,
    // Written last, so that a failed save never leaves an entry on disk that the composer also kept.
    outbox: outbox.entries,
  };
  return new Map(Object.entries(localData));
}

/** A restart counts as an interrupted attempt. */
function restoreOutboxEntry(entry: OutboxEntry): OutboxEntry {
  return entry.status === 'failed' ? entry : { ...entry, status: 'queued', retryCount: 1 };
}

export function restoreLocalRecords(state: RootState, records: Records): RootState {
  const { outbox = [], clockOffsetMs = 0, preferences, ...slices }: Partial<LocalData> = Object.fromEntries(records);
  return {
    ...state,
    ...slices,
    preferences: { ...state.preferences, ...preferences },
    connection: { ...state.connection, clockOffsetMs },
    outbox: { ...state.outbox, entries: outbox.map(restoreOutboxEntry) },
  };
}
