import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HttpRequest } from '../../api/http';
import { isSessionEnd } from '../auth/auth-slice';
import type { RootState } from '../store-types';
import { selectCurrentWorkspaceId, workspaceRemoved } from '../workspaces/workspaces-slice';

const MAX_CACHED_RESPONSE_COUNT = 100;

export interface CachedResponse {
  key: string;
  data: unknown;
  receivedAtMs: number;
}

const initialState: CachedResponse[] = [];

/**
 * The last response to each recent query, for reading offline. RTK Query's own cache cannot serve this purpose,
 * because invalidating a tag deletes the entries that no screen subscribes to.
 */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseCached: (state, { payload }: PayloadAction<CachedResponse>) =>
      [payload, ...state.filter(({ key }) => key !== payload.key)]
        .sort((first, second) => second.receivedAtMs - first.receivedAtMs)
        .slice(0, MAX_CACHED_RESPONSE_COUNT),
    responsesEvicted: (state, { payload }: PayloadAction<{ keyPrefix: string }>) =>
      state.filter(({ key }) => !key.startsWith(payload.keyPrefix)),
  },
  extraReducers: (builder) => {
    builder
      .addCase(workspaceRemoved, (state, { payload: workspaceId }) =>
        state.filter(({ key }) => !key.startsWith(workspaceId)),
      )
      .addMatcher(isSessionEnd, () => initialState);
  },
});

export const { responseCached, responsesEvicted } = responseCacheSlice.actions;

/** Shared by the keys of `path` and of every path below it. */
export function selectResponseKeyPrefix(state: RootState, path: string): string {
  return `${selectCurrentWorkspaceId(state) ?? ''}${path}`;
}

/** Omits `language`, which only orders a list, so that the list stays readable after a language switch while offline. */
export function selectResponseKey(state: RootState, { path, query }: HttpRequest): string {
  return selectResponseKeyPrefix(state, path) + JSON.stringify({ ...query, language: undefined });
}

export function selectCachedResponse(state: RootState, request: HttpRequest): unknown {
  const responseKey = selectResponseKey(state, request);
  return state.responseCache.find(({ key }) => key === responseKey)?.data;
}
