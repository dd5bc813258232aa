import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Conversation,
  type ConversationListQuery,
  type Page,
} from '@inbox/domain';
import { toRequestError } from '../../api/api-error';
import { selectOpenConversationIds } from '../messages/messages-slice';
import type { AppThunk } from '../store-types';
import { refreshWorkspaces, requestInWorkspace } from '../workspaces/workspace-thunks';
import {
  selectGeneration,
  selectInboxConversationIds,
  selectInboxList,
  selectInboxListId,
  selectIsCacheFull,
  selectOutdatedIds,
  selectUnconfirmedIds,
} from './conversation-selectors';
import {
  conversationsEvicted,
  conversationsReceived,
  listExtended,
  listRefreshed,
  listRefreshFailed,
  listRefreshStarted,
} from './conversations-slice';
import { selectInboxFilters } from './inbox-filters-slice';

const MAX_REFRESHED_ROW_COUNT = 300;

function fetchConversationPage(query: Partial<ConversationListQuery>): AppThunk<Promise<Page<Conversation>>> {
  return async (dispatch, getState) => {
    const generation = selectGeneration(getState());
    const page = await dispatch(requestInWorkspace<Page<Conversation>>({ path: '/conversations', query }));
    dispatch(conversationsReceived({ conversations: page.items, generation }));
    return page;
  };
}

/** For a query, which holds only IDs. The conversations go to their slice, where events keep them current. */
export function fetchConversationIds(query: Partial<ConversationListQuery>): AppThunk<Promise<Page<string>>> {
  return async (dispatch) => {
    const page = await dispatch(fetchConversationPage(query));
    return { ...page, items: page.items.map(({ id }) => id) };
  };
}

/** Evicts outdated conversations, such as those deleted during a disconnect. A full cache also loses unconfirmed ones. */
function evictConversations(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const candidateIds = selectIsCacheFull(state) ? [...selectUnconfirmedIds(state)] : selectOutdatedIds(state);
    const evictedIds = candidateIds.filter((id) => !selectOpenConversationIds(state).includes(id));
    if (evictedIds.length > 0) {
      dispatch(conversationsEvicted(evictedIds));
    }
  };
}

/** Refetches as many rows as are loaded, so that the scroll position holds. A failure keeps the cached rows. */
export function refreshInbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(listRefreshStarted());
    const state = getState();
    const listId = selectInboxListId(state);
    const loadedRowCount = selectInboxConversationIds(state).length;
    const rowCount = Math.min(Math.max(loadedRowCount, DEFAULT_PAGE_SIZE), MAX_REFRESHED_ROW_COUNT);
    const pageCount = Math.ceil(rowCount / MAX_PAGE_SIZE);
    const query = { ...selectInboxFilters(state), limit: Math.ceil(rowCount / pageCount) };

    try {
      let page = await dispatch(fetchConversationPage(query));
      for (let pageIndex = 1; pageIndex < pageCount && page.nextCursor !== null; pageIndex += 1) {
        if (selectInboxListId(getState()) !== listId) {
          return;
        }
        page = await dispatch(fetchConversationPage({ ...query, cursor: page.nextCursor }));
      }
      dispatch(listRefreshed({ listId, page, generation: selectGeneration(state) }));
      dispatch(evictConversations());
    } catch (error) {
      dispatch(listRefreshFailed({ listId, error: toRequestError(error) }));
      throw error;
    }
  };
}

export function loadNextInboxPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const list = selectInboxList(getState());
    if (!list?.nextPage) {
      return;
    }
    const page = await dispatch(
      fetchConversationPage({ ...selectInboxFilters(getState()), cursor: list.nextPage.cursor }),
    );
    dispatch(listExtended({ listId: list.id, page, generation: list.generation }));
  };
}

export function markAllConversationsRead(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(requestInWorkspace({ path: '/conversations/mark-all-read', method: 'POST' }));
    await Promise.all([dispatch(refreshInbox()), dispatch(refreshWorkspaces())]);
  };
}
