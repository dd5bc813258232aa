import { selectConversation, selectInboxConversationIds } from '../conversations/conversation-selectors';
import type { AppThunk, RootState } from '../store-types';
import { refreshMessages } from './thread-thunks';
import { prefetchStarted, selectOpenConversationIds, selectThread } from './messages-slice';

const PREFETCHED_THREAD_COUNT = 10;

function selectNeedsPrefetch(state: RootState, conversationId: string): boolean {
  const lastSequence = selectConversation(state, conversationId)?.lastSequence ?? 0;
  const cachedSequence = selectThread(state, conversationId).messages.at(-1)?.sequence ?? 0;
  // An open thread is refreshed by its screen.
  return cachedSequence < lastSequence && !selectOpenConversationIds(state).includes(conversationId);
}

/** Loads the threads of the first inbox rows, so that they open without a request and are readable offline. */
export function prefetchThreads(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversationIds = selectInboxConversationIds(getState()).slice(0, PREFETCHED_THREAD_COUNT);
    dispatch(prefetchStarted(conversationIds));
    // One request at a time leaves the connection free for the user's actions.
    for (const conversationId of conversationIds) {
      if (!signal.aborted && selectNeedsPrefetch(getState(), conversationId)) {
        await dispatch(refreshMessages(conversationId));
      }
    }
  };
}
