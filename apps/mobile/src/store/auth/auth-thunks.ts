import type { AuthSession, SignInRequest, User, Workspace } from '@inbox/domain';
import { inboxFiltersReset } from '../conversations/inbox-filters-slice';
import { preferencesChanged, selectPreferences } from '../preferences/preferences-slice';
import type { AppThunk } from '../store-types';
import { workspacesReceived } from '../workspaces/workspaces-slice';
import { selectCurrentUserId, signedIn, signedOut, userUpdated } from './auth-slice';

export function signIn(credentials: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, sessions, persistence }) => {
    const { serverUrl } = selectPreferences(getState());
    const { user, ...tokens } = await api.requestPublic<AuthSession>({
      path: '/auth/sign-in',
      method: 'POST',
      body: credentials,
    });
    await sessions.startSession({ ...tokens, serverUrl });

    // The first screen depends on the workspaces, so they are loaded before the status changes.
    const workspaces = await api.requestAllPages<Workspace>({ path: '/workspaces' });
    // After an expired session, the preferences and filters are still those of the previous user.
    const previousUserId = selectCurrentUserId(getState());
    if (previousUserId !== undefined && previousUserId !== user.id) {
      dispatch(preferencesChanged({ locale: user.locale, theme: user.theme }));
      dispatch(inboxFiltersReset());
    }
    dispatch(signedIn(user));
    dispatch(workspacesReceived(workspaces));
    persistence.saveChanges();
  };
}

/** Works offline: the session is then revoked when the server is next reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessions, persistence }) => {
    const userId = selectCurrentUserId(getState());
    if (!userId) {
      return;
    }
    // After a failed write, the stored tokens are never restored, and the next sign-in revokes them.
    await sessions.endSession().catch((error: unknown) => console.warn('Cannot write to secure storage', error));
    dispatch(signedOut(userId));
    persistence.saveChanges();
    void sessions.revokeEndedSessions();
  };
}

export function refreshAccessToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { sessions }) => sessions.refreshTokens();
}

export function refreshCurrentUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(userUpdated(await api.request<User>({ path: '/me' })));
  };
}
