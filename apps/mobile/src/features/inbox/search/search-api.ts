import type { MessageSearchResult, Page } from '@inbox/domain';
import { fetchConversationIds } from '../../../store/conversations/inbox-thunks';
import { CURSOR_PAGINATION, runQueryThunk, serverApi } from '../../../store/server-api';

/** Small, so that matching messages are not pushed far below the conversations. */
export const FIRST_CONVERSATION_PAGE_SIZE = 5;

const searchApi = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    searchConversations: builder.infiniteQuery<Page<string>, string, string | undefined>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn({ queryArg: search, pageParam: cursor }, api) {
        const limit = cursor ? undefined : FIRST_CONVERSATION_PAGE_SIZE;
        return runQueryThunk(api, fetchConversationIds({ search, cursor, limit }));
      },
      providesTags: ['conversations'],
      keepUnusedDataFor: 0,
    }),
    searchMessages: builder.infiniteQuery<Page<MessageSearchResult>, string, string | undefined>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: search, pageParam: cursor }) => ({ path: '/messages', query: { search, cursor } }),
      providesTags: ['conversations'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSearchConversationsInfiniteQuery, useSearchMessagesInfiniteQuery } = searchApi;
