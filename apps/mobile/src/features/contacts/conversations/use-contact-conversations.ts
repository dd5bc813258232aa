import { MAX_PAGE_SIZE, type Conversation, type Page } from '@inbox/domain';
import { shallowEqual } from 'react-redux';
import { selectWorkspaceConversations } from '../../../store/conversations/conversation-selectors';
import { compareConversations } from '../../../store/conversations/inbox-filters';
import { fetchConversationIds } from '../../../store/conversations/inbox-thunks';
import { useAppSelector } from '../../../store/hooks';
import { runQueryThunk, serverApi } from '../../../store/server-api';
import type { RootState } from '../../../store/store-types';

const { useLoadContactConversationsQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    loadContactConversations: builder.query<Page<string>, string>({
      queryFn: (contactId, api) => runQueryThunk(api, fetchConversationIds({ contactId, limit: MAX_PAGE_SIZE })),
      providesTags: ['conversations'],
      keepUnusedDataFor: 0,
    }),
  }),
});

function selectContactConversations(state: RootState, contactId: string): Conversation[] {
  return selectWorkspaceConversations(state)
    .filter(({ contact, participants }) => [contact, ...participants].some(({ id }) => id === contactId))
    .sort(compareConversations);
}

interface ContactConversationsState {
  /** Includes the conversations to which the contact was added. Cached ones are available before `query` succeeds. */
  conversations: Conversation[];
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

export function useContactConversations(contactId: string): ContactConversationsState {
  const query = useLoadContactConversationsQuery(contactId);
  const conversations = useAppSelector((state) => selectContactConversations(state, contactId), shallowEqual);
  return { conversations, query };
}
