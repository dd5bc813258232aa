import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../auth/auth-slice';
import type { RootState } from '../store-types';
import { selectCurrentWorkspaceId } from '../workspaces/workspaces-slice';
import { normalizeFilters, type InboxFilters } from './inbox-filters';

type FiltersByWorkspaceId = Record<string, InboxFilters>;

const NO_FILTERS: InboxFilters = {};
const initialState: FiltersByWorkspaceId = {};

export const inboxFiltersSlice = createSlice({
  name: 'inboxFilters',
  initialState,
  reducers: {
    inboxFiltersChanged(state, { payload }: PayloadAction<{ workspaceId: string; filters: InboxFilters }>) {
      state[payload.workspaceId] = normalizeFilters(payload.filters);
    },
    inboxFiltersReset: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { inboxFiltersChanged, inboxFiltersReset } = inboxFiltersSlice.actions;

export function selectInboxFilters(state: RootState): InboxFilters {
  return state.inboxFilters[selectCurrentWorkspaceId(state) ?? ''] ?? NO_FILTERS;
}
