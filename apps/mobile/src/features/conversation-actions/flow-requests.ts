import type { Conversation, Flow } from '@inbox/domain';
import { requestConversation } from '../../store/conversations/conversation-thunks';
import { serverApi } from '../../store/server-api';
import type { AppThunk } from '../../store/store-types';

export const { useGetFlowsQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getFlows: builder.query<Flow[], void>({
      query: () => ({ path: '/flows', allPages: true }),
      providesTags: ['flows'],
    }),
  }),
});

export function startFlowRun(conversationId: string, flowId: string): AppThunk<Promise<Conversation>> {
  return requestConversation({ method: 'POST', path: `/conversations/${conversationId}/flow-run`, body: { flowId } });
}

export function stopFlowRun(conversationId: string): AppThunk<Promise<Conversation>> {
  return requestConversation({ method: 'DELETE', path: `/conversations/${conversationId}/flow-run` });
}
