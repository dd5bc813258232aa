import { selectAuthStatus } from '../auth/auth-slice';
import { refreshCurrentUser } from '../auth/auth-thunks';
import { syncStarted } from '../connection/connection-slice';
import { refreshInbox } from '../conversations/inbox-thunks';
import { refreshThread } from '../messages/thread-thunks';
import { selectOpenConversationIds } from '../messages/messages-slice';
import { flushOutbox } from '../outbox/flush-outbox';
import { RESOURCE_TAGS, serverApi } from '../server-api';
import type { AppThunk } from '../store-types';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { selectCurrentWorkspaceId } from '../workspaces/workspaces-slice';
import { runInBackground } from './run-in-background';

export function syncConversations(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectCurrentWorkspaceId(getState())) {
      await dispatch(runInBackground(refreshInbox(), ...selectOpenConversationIds(getState()).map(refreshThread)));
    }
  };
}

/** Sends what was queued, and refetches everything that a missed event can have changed. */
export function syncWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessions }) => {
    void sessions.revokeEndedSessions();
    if (selectAuthStatus(getState()) !== 'signed_in') {
      return;
    }
    dispatch(syncStarted());
    dispatch(serverApi.util.invalidateTags(RESOURCE_TAGS));
    await Promise.all([
      dispatch(flushOutbox()),
      dispatch(syncConversations()),
      dispatch(runInBackground(refreshWorkspaces(), refreshCurrentUser())),
    ]);
  };
}
