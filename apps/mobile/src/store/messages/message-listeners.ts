import { isAnyOf } from '@reduxjs/toolkit';
import { selectConversation, selectIsConversationRemoved } from '../conversations/conversation-selectors';
import { conversationRemoved, conversationsEvicted, listRefreshed } from '../conversations/conversations-slice';
import type { RootState, StartListening } from '../store-types';
import { runInBackground } from '../sync/run-in-background';
import { workspaceRemoved } from '../workspaces/workspaces-slice';
import { refreshThread } from './thread-thunks';
import { selectOpenConversationIds, threadsCleared } from './messages-slice';
import { prefetchThreads } from './prefetch-threads';

/** Open conversations that the user had lost access to, and can see again. */
function getRestoredConversationIds(state: RootState, previousState: RootState): string[] {
  return selectOpenConversationIds(state).filter(
    (id) => selectIsConversationRemoved(previousState, id) && !selectIsConversationRemoved(state, id),
  );
}

export function addMessageListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(conversationRemoved, conversationsEvicted, workspaceRemoved),
    effect: (_action, listener) => {
      const removedIds = listener
        .getState()
        .messages.threads.ids.filter(
          (id) => selectConversation(listener.getOriginalState(), id) && !selectConversation(listener.getState(), id),
        );
      listener.dispatch(threadsCleared(removedIds));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => getRestoredConversationIds(state, previousState).length > 0,
    effect: async (_action, listener) => {
      const restoredIds = getRestoredConversationIds(listener.getState(), listener.getOriginalState());
      await listener.dispatch(runInBackground(...restoredIds.map(refreshThread)));
    },
  });

  startListening({
    actionCreator: listRefreshed,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.dispatch(runInBackground(prefetchThreads(listener.signal)));
    },
  });
}
