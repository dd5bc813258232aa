import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RequestErrorCode } from '../../api/api-error';
import { selectCurrentUserId, signedOut } from '../auth/auth-slice';
import { messagesReceived } from '../messages/messages-slice';
import type { RootState } from '../store-types';
import type { OutboxEntry } from './outbox-entry';

interface Upload {
  clientId: string;
  /** From 0 to 1. */
  progress: number;
}

interface OutboxState {
  /** In the order in which they were written. */
  entries: OutboxEntry[];
  /** Separate from `entries`, so that progress is not written to storage. */
  uploads: Upload[];
}

const initialState: OutboxState = { entries: [], uploads: [] };

function updateEntry(state: OutboxState, clientId: string, changes: Partial<OutboxEntry>): void {
  const entry = state.entries.find((candidate) => candidate.clientId === clientId);
  if (entry) {
    Object.assign(entry, changes);
  }
}

function removeEntries(state: OutboxState, shouldRemove: (entry: OutboxEntry) => boolean): void {
  if (state.entries.some(shouldRemove)) {
    state.entries = state.entries.filter((entry) => !shouldRemove(entry));
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryQueued(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state.entries.push(entry);
    },
    entrySendStarted(state, { payload: clientId }: PayloadAction<string>) {
      updateEntry(state, clientId, { status: 'sending' });
    },
    entryDeferred(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      updateEntry(state, entry.clientId, { status: 'queued', retryCount: entry.retryCount + 1 });
    },
    entryFailed(state, { payload }: PayloadAction<{ clientId: string; errorCode: RequestErrorCode }>) {
      updateEntry(state, payload.clientId, { status: 'failed', errorCode: payload.errorCode });
    },
    entryRequeued(state, { payload: clientId }: PayloadAction<string>) {
      updateEntry(state, clientId, { status: 'queued', errorCode: null, retryCount: 0, mediaId: null });
    },
    entryCancelled(state, { payload: clientId }: PayloadAction<string>) {
      removeEntries(state, (entry) => entry.clientId === clientId && entry.status !== 'sending');
    },
    uploadProgressed(state, { payload }: PayloadAction<Upload>) {
      state.uploads = [...state.uploads.filter(({ clientId }) => clientId !== payload.clientId), payload];
    },
    uploadSucceeded(state, { payload }: PayloadAction<{ clientId: string; mediaId: string }>) {
      updateEntry(state, payload.clientId, { mediaId: payload.mediaId });
    },
    uploadEnded(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ clientId }) => clientId !== payload);
    },
  },
  extraReducers: (builder) => {
    builder
      // The stored message can arrive by event or refetch before the response, or instead of a lost one.
      .addCase(messagesReceived, (state, { payload: messages }) => {
        removeEntries(state, (entry) => messages.some(({ clientId }) => clientId === entry.clientId));
      })
      .addCase(signedOut, (state, { payload }) => {
        removeEntries(state, ({ userId }) => userId === payload.userId);
      });
  },
});

export const {
  entryQueued,
  entrySendStarted,
  entryDeferred,
  entryFailed,
  entryRequeued,
  entryCancelled,
  uploadProgressed,
  uploadSucceeded,
  uploadEnded,
} = outboxSlice.actions;

/** The current user's entries in every workspace. */
export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.outbox.entries, selectCurrentUserId],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

export const selectConversationOutbox = createSelector(
  [selectOutboxEntries, (_state: RootState, conversationId: string) => conversationId],
  (entries, conversationId) => entries.filter((entry) => entry.conversationId === conversationId),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Undefined unless the entry's attachment is being uploaded. */
export function selectUploadProgress(state: RootState, clientId: string): number | undefined {
  return state.outbox.uploads.find((upload) => upload.clientId === clientId)?.progress;
}
