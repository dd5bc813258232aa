import { MAX_REPORTED_COUNT, type Viewer, type Workspace } from '@inbox/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isSessionEnd, selectCurrentUserId, signedIn } from '../auth/auth-slice';
import type { RootState } from '../store-types';

interface WorkspacesState {
  userId: string;
  items: Workspace[];
  lastUsedIdByUserId: Record<string, string>;
}

const initialState: WorkspacesState = { userId: '', items: [], lastUsedIdByUserId: {} };

function findWorkspace(state: WorkspacesState, workspaceId: string | undefined): Workspace | undefined {
  return state.items.find(({ id }) => id === workspaceId);
}

export const workspacesSlice = createSlice({
  name: 'workspaces',
  initialState,
  reducers: {
    workspacesReceived(state, { payload: workspaces }: PayloadAction<Workspace[]>) {
      const [firstWorkspace] = workspaces;
      const isFirstLoad = state.items.length === 0;
      if (isFirstLoad && firstWorkspace && workspaces.length === 1) {
        state.lastUsedIdByUserId[state.userId] = firstWorkspace.id;
      }
      // An unchanged workspace keeps its identity, so that a refetch re-renders nothing.
      state.items = workspaces.map(
        (workspace) => state.items.find((cachedWorkspace) => shallowEqual(cachedWorkspace, workspace)) ?? workspace,
      );
    },
    workspaceSelected(state, { payload: workspaceId }: PayloadAction<string>) {
      state.lastUsedIdByUserId[state.userId] = workspaceId;
    },
    workspaceUpdated(state, { payload }: PayloadAction<Workspace>) {
      state.items = state.items.map((workspace) => (workspace.id === payload.id ? payload : workspace));
    },
    workspaceRemoved(state, { payload: workspaceId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== workspaceId);
    },
    unreadCountAdjusted(state, { payload }: PayloadAction<{ workspaceId: string; difference: number }>) {
      const workspace = findWorkspace(state, payload.workspaceId);
      // The exact count behind a capped value is unknown.
      if (workspace && workspace.unreadCount < MAX_REPORTED_COUNT) {
        workspace.unreadCount = Math.max(workspace.unreadCount + payload.difference, 0);
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload: user }) => {
        state.userId = user.id;
      })
      .addMatcher(isSessionEnd, (state) => {
        state.items = [];
      });
  },
});

export const { workspacesReceived, workspaceSelected, workspaceUpdated, workspaceRemoved, unreadCountAdjusted } =
  workspacesSlice.actions;

export function selectWorkspaces(state: RootState): Workspace[] {
  return state.workspaces.items;
}

/** Undefined while signed out, and while the user has to choose a workspace. */
export function selectCurrentWorkspace({ workspaces }: RootState): Workspace | undefined {
  return findWorkspace(workspaces, workspaces.lastUsedIdByUserId[workspaces.userId]);
}

export function selectCurrentWorkspaceId(state: RootState): string | undefined {
  return selectCurrentWorkspace(state)?.id;
}

export const selectViewer = createSelector(
  [
    selectCurrentUserId,
    (state: RootState) => selectCurrentWorkspace(state)?.role,
    (state: RootState) => selectCurrentWorkspace(state)?.agentVisibility,
  ],
  (userId, role, agentVisibility): Viewer | undefined =>
    userId && role && agentVisibility ? { userId, role, agentVisibility } : undefined,
);
