import type { Channel, Member, Page, WorkspaceResource } from '@inbox/domain';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toRequestError, type RequestError } from '../api/api-error';
import { useAppSelector } from './hooks';
import { executeQuery, type QueryRequest } from './response-cache/execute-query';
import { selectCachedResponse } from './response-cache/response-cache-slice';
import type { AppDispatch, AppThunk } from './store-types';
import { selectCurrentWorkspaceId } from './workspaces/workspaces-slice';

export const RESOURCE_TAGS: WorkspaceResource[] = [
  'workspace',
  'members',
  'channels',
  'templates',
  'savedReplies',
  'tags',
  'customFields',
  'flows',
  'contacts',
  'conversations',
];

/** The `infiniteQueryOptions` of any list route. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

const MEMBERS_REQUEST: QueryRequest = { path: '/members', allPages: true };
const CHANNELS_REQUEST: QueryRequest = { path: '/channels', allPages: true };

/** Runs `thunk` inside an endpoint, and converts its outcome to the result that RTK Query expects. */
export async function runQueryThunk<Data>(
  { dispatch }: BaseQueryApi,
  thunk: AppThunk<Promise<Data>>,
): Promise<{ data: Data } | { error: RequestError }> {
  try {
    return { data: await (dispatch as AppDispatch)(thunk) };
  } catch (error) {
    return { error: toRequestError(error) };
  }
}

const baseQuery: BaseQueryFn<QueryRequest, unknown, RequestError> = (request, api) =>
  runQueryThunk(api, executeQuery(request));

/** Data of the current workspace other than conversations and messages. Features add to it with `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery,
  tagTypes: RESOURCE_TAGS,
  endpoints: (builder) => ({
    getMembers: builder.query<Member[], void>({ query: () => MEMBERS_REQUEST, providesTags: ['members'] }),
    getChannels: builder.query<Channel[], void>({ query: () => CHANNELS_REQUEST, providesTags: ['channels'] }),
  }),
});

export const { useGetMembersQuery, useGetChannelsQuery } = serverApi;

const selectMembersQuery = serverApi.endpoints.getMembers.select();

export function useMember(userId: string | null): Member | undefined {
  return useAppSelector((state) => selectMembersQuery(state).data?.find((member) => member.userId === userId));
}

export function useChannel(channelId: string): Channel | undefined {
  return useGetChannelsQuery().data?.find((channel) => channel.id === channelId);
}

/**
 * Discards the previous workspace's queries. Inbox rows show members and channels, so those start from their cached
 * responses and stay subscribed until the next reset.
 */
export function resetServerApi(): AppThunk {
  return (dispatch, getState) => {
    dispatch(serverApi.util.resetApiState());
    if (!selectCurrentWorkspaceId(getState())) {
      return;
    }
    const members = selectCachedResponse(getState(), MEMBERS_REQUEST) as Member[] | undefined;
    const channels = selectCachedResponse(getState(), CHANNELS_REQUEST) as Channel[] | undefined;
    if (members && channels) {
      dispatch(
        serverApi.util.upsertQueryEntries([
          { endpointName: 'getMembers', arg: undefined, value: members },
          { endpointName: 'getChannels', arg: undefined, value: channels },
        ]),
      );
    }
    void dispatch(serverApi.endpoints.getMembers.initiate());
    void dispatch(serverApi.endpoints.getChannels.initiate());
  };
}
