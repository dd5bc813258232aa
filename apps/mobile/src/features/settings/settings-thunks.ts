import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  UpdateMembershipRequest,
  UpdateUserRequest,
  User,
  Workspace,
} from '@inbox/domain';
import { userUpdated } from '../../store/auth/auth-slice';
import { signOut } from '../../store/auth/auth-thunks';
import { preferencesChanged } from '../../store/preferences/preferences-slice';
import type { AppThunk } from '../../store/store-types';
import { runInBackground } from '../../store/sync/run-in-background';
import { requestInWorkspace } from '../../store/workspaces/workspace-thunks';
import { workspaceUpdated } from '../../store/workspaces/workspaces-slice';

export function updateCurrentUser(changes: UpdateUserRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(userUpdated(await api.request<User>({ path: '/me', method: 'PATCH', body: changes })));
  };
}

/** Applies at once, also offline. The server's copy applies to emails, and to a new phone at sign-in. */
export function changeAppearance(changes: Pick<UpdateUserRequest, 'locale' | 'theme'>): AppThunk {
  return (dispatch) => {
    dispatch(preferencesChanged(changes));
    void dispatch(runInBackground(updateCurrentUser(changes)));
  };
}

export function updateMembership(changes: UpdateMembershipRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const workspace = await dispatch(
      requestInWorkspace<Workspace>({ path: '/membership', method: 'PATCH', body: changes }),
    );
    dispatch(workspaceUpdated(workspace));
  };
}

export function changePassword(request: ChangePasswordRequest): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) => api.request({ path: '/me/password', method: 'PUT', body: request });
}

export function deleteAccount(request: DeleteAccountRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.request({ path: '/me', method: 'DELETE', body: request });
    await dispatch(signOut());
  };
}
