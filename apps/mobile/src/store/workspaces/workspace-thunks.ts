import type { Workspace } from '@inbox/domain';
import type { HttpRequest } from '../../api/http';
import type { AppThunk } from '../store-types';
import { selectCurrentWorkspaceId, selectWorkspaces, workspaceRemoved, workspacesReceived } from './workspaces-slice';

export function refreshWorkspaces(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, workspaceRequestNumbers }) => {
    workspaceRequestNumbers.lastStarted += 1;
    const requestNumber = workspaceRequestNumbers.lastStarted;
    const workspaces = await api.requestAllPages<Workspace>({ path: '/workspaces' });
    if (requestNumber < workspaceRequestNumbers.lastApplied) {
      return;
    }
    workspaceRequestNumbers.lastApplied = requestNumber;

    const removedWorkspaces = selectWorkspaces(getState()).filter(
      (cachedWorkspace) => !workspaces.some(({ id }) => id === cachedWorkspace.id),
    );
    dispatch(workspacesReceived(workspaces));
    for (const { id } of removedWorkspaces) {
      dispatch(workspaceRemoved(id));
    }
  };
}

export function requestInWorkspace<Result>(request: HttpRequest): AppThunk<Promise<Result>> {
  return (_dispatch, getState, { api }) =>
    api.request<Result>({ ...request, workspaceId: selectCurrentWorkspaceId(getState()) });
}
