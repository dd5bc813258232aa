import { canViewAllConversations } from '@inbox/domain';
import { createAction } from '@reduxjs/toolkit';
import { selectIsCacheFull } from '../conversations/conversation-selectors';
import { conversationEventReceived } from '../conversations/conversations-slice';
import { inboxFiltersChanged } from '../conversations/inbox-filters-slice';
import { refreshInbox } from '../conversations/inbox-thunks';
import { resetServerApi } from '../server-api';
import type { AppThunk, RootState, StartListening } from '../store-types';
import { selectCurrentWorkspaceId, selectViewer } from '../workspaces/workspaces-slice';
import { connectRealtime } from './realtime-thunks';
import { runInBackground } from './run-in-background';
import { syncConversations, syncWithServer } from './sync-thunks';

export const storeStarted = createAction('sync/storeStarted');

export function selectCanSync({ connection }: RootState): boolean {
  return connection.isForeground && connection.isNetworkAvailable;
}

/** Refetches without waiting for the socket, which can be slow or blocked. Subscribing then refetches once more. */
function restartConnection(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    realtime.disconnect();
    if (!selectCanSync(getState())) {
      return;
    }
    const workspaceId = selectCurrentWorkspaceId(getState());
    if (workspaceId) {
      dispatch(connectRealtime(workspaceId));
    }
    await dispatch(syncWithServer());
  };
}

function hasVisibilityChanged(state: RootState, previousState: RootState): boolean {
  const viewer = selectViewer(state);
  const previousViewer = selectViewer(previousState);
  if (!viewer || !previousViewer) {
    return false;
  }
  return canViewAllConversations(viewer) !== canViewAllConversations(previousViewer);
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      storeStarted.match(action) || selectCurrentWorkspaceId(state) !== selectCurrentWorkspaceId(previousState),
    effect: async (_action, { dispatch }) => {
      dispatch(resetServerApi());
      await dispatch(restartConnection());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectCanSync(state) !== selectCanSync(previousState),
    effect: (_action, { dispatch }) => dispatch(restartConnection()),
  });

  // After a failed request, a heartbeat either shows that the server is reachable or replaces a stalled socket.
  startListening({
    predicate: (_action, state, previousState) =>
      previousState.connection.isServerReachable && !state.connection.isServerReachable,
    effect: (_action, { extra }) => extra.realtime.sendHeartbeat(),
  });

  startListening({
    predicate: (_action, state, previousState) => hasVisibilityChanged(state, previousState),
    effect: (_action, { dispatch }) => dispatch(syncConversations()),
  });

  // In a busy workspace, events alone would grow the cache without bound. A refresh shrinks it.
  startListening({
    predicate: (action, state, previousState) =>
      conversationEventReceived.match(action) && selectIsCacheFull(state) && !selectIsCacheFull(previousState),
    effect: (_action, { dispatch }) => dispatch(runInBackground(refreshInbox())),
  });

  startListening({
    actionCreator: inboxFiltersChanged,
    effect: (_action, { dispatch }) => dispatch(runInBackground(refreshInbox())),
  });
}
