import { MAX_PAGE_SIZE, type Message, type Page } from '@inbox/domain';
import { fetchConversation } from '../conversations/conversation-thunks';
import type { AppThunk, RootState } from '../store-types';
import { runInBackground } from '../sync/run-in-background';
import { requestInWorkspace } from '../workspaces/workspace-thunks';
import {
  messagesExpired,
  messagesReceived,
  selectCachedThread,
  selectOpenConversationIds,
  selectThread,
  threadStartMoved,
} from './messages-slice';
import { FIRST_SEQUENCE, getHighestSequence, MESSAGE_PAGE_SIZE, trimThread } from './thread';

/** After more missed messages than this, a thread restarts at its newest page instead of loading them all. */
const MAX_MISSED_MESSAGE_COUNT = 300;

interface HistoryQuery {
  before?: number;
  limit: number;
}

/** Both ends are inclusive. */
interface SequenceRange {
  first: number;
  last: number;
}

function selectVisibleRange(state: RootState, conversationId: string): SequenceRange | null {
  const { messages } = selectThread(state, conversationId);
  const first = messages[0]?.sequence;
  return first === undefined ? null : { first, last: first + messages.length - 1 };
}

/** Stores one page, and returns its lowest sequence. */
function fetchPage(conversationId: string, query: HistoryQuery): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const path = `/conversations/${encodeURIComponent(conversationId)}/messages`;
    const { items } = await dispatch(requestInWorkspace<Page<Message>>({ path, query }));
    dispatch(messagesReceived(items));
    return items.at(-1)?.sequence ?? FIRST_SEQUENCE;
  };
}

/** A sync refetches only visible messages, so a page that was in flight during one is fetched again. */
function fetchAdditionalPage(conversationId: string, before: number): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const { syncCount } = getState().connection;
    const firstSequence = await dispatch(fetchPage(conversationId, { before, limit: MESSAGE_PAGE_SIZE }));
    const isCurrent = getState().connection.syncCount === syncCount;
    return isCurrent ? firstSequence : dispatch(fetchAdditionalPage(conversationId, before));
  };
}

function fetchRange(conversationId: string, { first, last }: SequenceRange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let before = last + 1;
    while (before > first) {
      before = await dispatch(fetchPage(conversationId, { before, limit: Math.min(before - first, MAX_PAGE_SIZE) }));
    }
  };
}

/** Fetches new messages, and refetches the visible ones, whose status or text can have changed. */
export function refreshMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasShowingLatest = !selectThread(getState(), conversationId).hasNewer;
    const previousRange = selectVisibleRange(getState(), conversationId);
    const latestPageStart = await dispatch(fetchPage(conversationId, { limit: MESSAGE_PAGE_SIZE }));

    const range = selectVisibleRange(getState(), conversationId);
    // The user can jump to an older page during the request. Loading the messages after that page would move its rows.
    const hasJumpedBack = range !== null && previousRange !== null && range.last < previousRange.last;
    if (range && !hasJumpedBack && latestPageStart - range.last <= MAX_MISSED_MESSAGE_COUNT) {
      await dispatch(fetchRange(conversationId, { first: range.first, last: latestPageStart - 1 }));
    } else if (range && (hasJumpedBack || !wasShowingLatest)) {
      dispatch(messagesExpired({ conversationId, after: range.last, before: latestPageStart }));
      await dispatch(fetchRange(conversationId, range));
    } else {
      dispatch(threadStartMoved({ conversationId, firstSequence: latestPageStart }));
    }
  };
}

export function refreshThread(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([dispatch(fetchConversation(conversationId)), dispatch(refreshMessages(conversationId))]);
  };
}

export function loadOlderMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const before = selectVisibleRange(getState(), conversationId)?.first ?? FIRST_SEQUENCE;
    if (before === FIRST_SEQUENCE) {
      return;
    }
    const firstSequence = await dispatch(fetchAdditionalPage(conversationId, before));
    const isStillAdjacent = selectVisibleRange(getState(), conversationId)?.first === before;
    if (isStillAdjacent) {
      dispatch(threadStartMoved({ conversationId, firstSequence }));
    }
  };
}

export function loadNewerMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const range = selectVisibleRange(getState(), conversationId);
    if (range && selectThread(getState(), conversationId).hasNewer) {
      await dispatch(fetchAdditionalPage(conversationId, range.last + MESSAGE_PAGE_SIZE + 1));
    }
  };
}

export function loadMessagesAround(conversationId: string, sequence: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const range = selectVisibleRange(getState(), conversationId);
    if (range && range.first <= sequence && sequence <= range.last) {
      return;
    }
    const firstSequence = await dispatch(fetchAdditionalPage(conversationId, sequence + MESSAGE_PAGE_SIZE / 2));
    dispatch(threadStartMoved({ conversationId, firstSequence }));
  };
}

/** The newest page stays cached while an older one is visible, so this also works offline. */
export function loadLatestMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thread = selectCachedThread(getState(), conversationId);
    if (thread && selectThread(getState(), conversationId).hasNewer) {
      dispatch(threadStartMoved({ conversationId, firstSequence: trimThread(thread).firstSequence ?? FIRST_SEQUENCE }));
      await dispatch(runInBackground(refreshMessages(conversationId)));
    }
  };
}

/** Stores a message from an event or a send. In an open thread, messages that were missed before it are loaded first. */
export function receiveMessage(message: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { conversationId, sequence } = message;
    const thread = selectCachedThread(getState(), conversationId);
    if (thread?.firstSequence && selectOpenConversationIds(getState()).includes(conversationId)) {
      const missedRange = { first: getHighestSequence(thread) + 1, last: sequence - 1 };
      const missedCount = sequence - missedRange.first;
      if (missedCount > 0 && missedCount <= MAX_MISSED_MESSAGE_COUNT) {
        await dispatch(runInBackground(fetchRange(conversationId, missedRange)));
      }
    }
    dispatch(messagesReceived([message]));
  };
}
