import type { Contact, Conversation, Flow, Page } from '@inbox/domain';
import { fetchConversation, requestConversation } from '../../store/conversations/conversation-thunks';
import { serverApi } from '../../store/server-api';
import type { AppThunk } from '../../store/store-types';
import { requestInWorkspace } from '../../store/workspaces/workspace-thunks';

const PARTICIPANT_CANDIDATE_COUNT = 20;

type ConversationThunk = AppThunk<Promise<Conversation>>;

export const { useGetFlowsQuery, useGetParticipantCandidatesQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getFlows: builder.query<Flow[], void>({
      query: () => ({ path: '/flows', allPages: true }),
      providesTags: ['flows'],
    }),
    getParticipantCandidates: builder.query<Page<Contact>, string>({
      query: (search) => ({ path: '/contacts', query: { search, limit: PARTICIPANT_CANDIDATE_COUNT } }),
      providesTags: ['contacts'],
    }),
  }),
});

export function startFlowRun(conversationId: string, flowId: string): ConversationThunk {
  return requestConversation({ method: 'POST', path: `/conversations/${conversationId}/flow-run`, body: { flowId } });
}

export function stopFlowRun(conversationId: string): ConversationThunk {
  return requestConversation({ method: 'DELETE', path: `/conversations/${conversationId}/flow-run` });
}

export function addParticipant(conversationId: string, contactId: string): ConversationThunk {
  return requestConversation({ method: 'PUT', path: `/conversations/${conversationId}/participants/${contactId}` });
}

export function removeParticipant(conversationId: string, contactId: string): ConversationThunk {
  return requestConversation({ method: 'DELETE', path: `/conversations/${conversationId}/participants/${contactId}` });
}

export function unblockContact({ id, contactId }: Conversation): ConversationThunk {
  return async (dispatch) => {
    await dispatch(requestInWorkspace({ method: 'PATCH', path: `/contacts/${contactId}`, body: { blocked: false } }));
    return dispatch(fetchConversation(id));
  };
}
