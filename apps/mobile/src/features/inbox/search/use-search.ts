import type { MessageSearchResult } from '@inbox/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { shallowEqual } from 'react-redux';
import { toRequestError, type RequestError } from '../../../api/api-error';
import {
  selectIsConversationRemoved,
  selectWorkspaceConversations,
} from '../../../store/conversations/conversation-selectors';
import { compareConversations } from '../../../store/conversations/inbox-filters';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/store-types';
import { matchesContact } from '../../search/text-match';
import { useDebouncedSearch } from '../../search/use-debounced-search';
import {
  FIRST_CONVERSATION_PAGE_SIZE,
  useSearchConversationsInfiniteQuery,
  useSearchMessagesInfiniteQuery,
} from './search-api';

export interface Search {
  conversationIds: string[];
  messageResults: MessageSearchResult[];
  hasMoreConversations: boolean;
  isLoading: boolean;
  error: RequestError | null;
  loadMoreConversations: () => void;
  loadMoreMessages: () => void;
  retry: () => void;
}

function selectCachedMatchIds(state: RootState, search: string): string[] {
  return selectWorkspaceConversations(state)
    .filter(({ contact, lastMessage }) => lastMessage !== null && matchesContact(contact, search))
    .sort(compareConversations)
    .map(({ id }) => id);
}

/** Cached conversations match on every keystroke, and while offline. The server's results then replace them. */
export function useSearch(search: string): Search {
  const isTyping = useDebouncedSearch(search) !== search;
  const conversationsQuery = useSearchConversationsInfiniteQuery(isTyping ? skipToken : search);
  const messagesQuery = useSearchMessagesInfiniteQuery(isTyping ? skipToken : search);
  const failedQueries = [conversationsQuery, messagesQuery].filter(({ isError }) => isError);

  const conversationIds = useAppSelector((state) => {
    const foundIds = conversationsQuery.currentData?.pages.flatMap(({ items }) => items);
    if (foundIds) {
      return foundIds.filter((id) => !selectIsConversationRemoved(state, id));
    }
    const cachedIds = selectCachedMatchIds(state, search);
    return conversationsQuery.isError ? cachedIds : cachedIds.slice(0, FIRST_CONVERSATION_PAGE_SIZE);
  }, shallowEqual);

  const messageResults = useAppSelector((state) => {
    const results = messagesQuery.currentData?.pages.flatMap(({ items }) => items) ?? [];
    return results.filter(({ conversation }) => !selectIsConversationRemoved(state, conversation.id));
  }, shallowEqual);

  return {
    conversationIds,
    messageResults,
    hasMoreConversations: conversationsQuery.hasNextPage,
    isLoading: isTyping || conversationsQuery.isFetching || messagesQuery.isFetching,
    error: failedQueries[0] ? toRequestError(failedQueries[0].error) : null,
    loadMoreConversations: () => void conversationsQuery.fetchNextPage(),
    loadMoreMessages() {
      if (messagesQuery.hasNextPage && !messagesQuery.isError) {
        void messagesQuery.fetchNextPage();
      }
    },
    retry: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
