import type { User } from '@inbox/domain';
import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { createAuthorizationHeaders } from '../../api/api-client';
import type { RootState } from '../store-types';

export type AuthStatus = 'signed_out' | 'expired' | 'signed_in';

interface AuthState {
  status: AuthStatus;
  /** Kept while `status` is `expired`, so that the sign-in form can offer the same email. */
  user: User | null;
  /** A copy for components that load media. It is never persisted: tokens are saved only in secure storage. */
  accessToken: string;
}

const initialState: AuthState = { status: 'signed_out', user: null, accessToken: '' };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state, { payload: user }: PayloadAction<User>) {
      state.status = 'signed_in';
      state.user = user;
    },
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) {
        Object.assign(state.user, user);
      }
    },
    accessTokenChanged(state, { payload: accessToken }: PayloadAction<string>) {
      state.accessToken = accessToken;
    },
    sessionExpired(state) {
      state.status = 'expired';
      state.accessToken = '';
    },
    signedOut: {
      prepare: (userId: string) => ({ payload: { userId } }),
      reducer: () => initialState,
    },
  },
});

export const { signedIn, userUpdated, accessTokenChanged, sessionExpired, signedOut } = authSlice.actions;

/** Server data is cleared whenever a session ends. Drafts and the outbox are cleared only by `signedOut`. */
export const isSessionEnd = isAnyOf(signedOut, sessionExpired);

export function selectAuthStatus(state: RootState): AuthStatus {
  return state.auth.status;
}

export function selectCurrentUser(state: RootState): User | null {
  return state.auth.user;
}

export function selectCurrentUserId(state: RootState): string | undefined {
  return state.auth.user?.id;
}

export function selectAccessToken(state: RootState): string {
  return state.auth.accessToken;
}

export const selectAuthorizationHeaders = createSelector([selectAccessToken], createAuthorizationHeaders);
