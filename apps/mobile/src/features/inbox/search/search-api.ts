import type { MessageSearchResult, Page } from '@inbox/domain';
import { toRequestError } from '../../../api/api-error';
import { fetchConversationPage } from '../../../store/conversations/inbox-thunks';
import { CURSOR_PAGINATION, serverApi } from '../../../store/server-api';
import type { AppDispatch } from '../../../store/store-types';

/** Small, so that matching messages are not pushed far below the conversations. */
export const FIRST_CONVERSATION_PAGE_SIZE = 5;

const searchApi = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    /** Holds only IDs. The conversations go to their slice, where events keep them current. */
    searchConversations: builder.infiniteQuery<Page<string>, string, string | undefined>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      async queryFn({ queryArg: search, pageParam: cursor }, { dispatch }) {
        try {
          const limit = cursor ? undefined : FIRST_CONVERSATION_PAGE_SIZE;
          const page = await (dispatch as AppDispatch)(fetchConversationPage({ search, cursor, limit }));
          return { data: { ...page, items: page.items.map(({ id }) => id) } };
        } catch (error) {
          return { error: toRequestError(error) };
        }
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
