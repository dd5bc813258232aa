import { MAX_PAGE_SIZE, type Conversation } from '@inbox/domain';
import { shallowEqual } from 'react-redux';
import { toRequestError } from '../../../api/api-error';
import { selectWorkspaceConversations } from '../../../store/conversations/conversation-selectors';
import { compareConversations } from '../../../store/conversations/inbox-filters';
import { fetchConversationPage } from '../../../store/conversations/inbox-thunks';
import { useAppSelector } from '../../../store/hooks';
import { serverApi } from '../../../store/server-api';
import type { AppDispatch, RootState } from '../../../store/store-types';

const { useLoadContactConversationsQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    /** Holds no data. The conversations go to their slice, where events keep them current. */
    loadContactConversations: builder.query<null, string>({
      queryFn: (contactId, { dispatch }) =>
        (dispatch as AppDispatch)(fetchConversationPage({ contactId, limit: MAX_PAGE_SIZE })).then(
          () => ({ data: null }),
          (error: unknown) => ({ error: toRequestError(error) }),
        ),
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
