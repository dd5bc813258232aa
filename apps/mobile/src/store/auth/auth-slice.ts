import type { User } from '@inbox/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store-types';

export type AuthStatus = 'signed_out' | 'expired' | 'signed_in';

interface AuthState {
  status: AuthStatus;
  /** Kept while `status` is `expired`, so that the sign-in form can offer the same email. */
  user: User | null;
}

const initialState: AuthState = { status: 'signed_out', user: null };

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
    sessionExpired(state) {
      state.status = 'expired';
    },
    signedOut: {
      prepare: (userId: string) => ({ payload: { userId } }),
      reducer: () => initialState,
    },
  },
});

export const { signedIn, userUpdated, sessionExpired, signedOut } = authSlice.actions;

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
