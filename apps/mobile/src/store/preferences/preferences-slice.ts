import type { LocalePreference, ThemePreference } from '@inbox/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../auth/auth-slice';
import type { RootState } from '../store-types';

export interface Preferences {
  locale: LocalePreference;
  theme: ThemePreference;
  /** Has no trailing slash. */
  serverUrl: string;
  hasSeenNotificationPrompt: boolean;
}

const initialState: Preferences = {
  locale: 'system',
  theme: 'system',
  serverUrl: '',
  hasSeenNotificationPrompt: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    // A choice from the sign-in screen, or from before the session expired, takes precedence over the account's.
    builder.addCase(signedIn, (state, { payload: user }) => {
      if (state.locale === 'system') {
        state.locale = user.locale;
      }
      if (state.theme === 'system') {
        state.theme = user.theme;
      }
    });
    builder.addCase(signedOut, (state) => {
      state.locale = 'system';
      state.theme = 'system';
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}
