import type { Presence } from '@inbox/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isSessionEnd, selectCurrentUserId } from '../auth/auth-slice';
import type { RootState } from '../store-types';

const initialState: Presence[] = [];

export function isSameParticipant(first: Presence, second: Presence): boolean {
  return first.conversationId === second.conversationId && first.userId === second.userId;
}

export const presenceSlice = createSlice({
  name: 'presence',
  initialState,
  reducers: {
    presenceUpdated(state, { payload }: PayloadAction<Presence>) {
      if (payload.activity === 'left') {
        return state.filter((presence) => !isSameParticipant(presence, payload));
      }
      const knownPresence = state.find((presence) => isSameParticipant(presence, payload));
      if (knownPresence) {
        knownPresence.activity = payload.activity;
      } else {
        state.push(payload);
      }
      return state;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isSessionEnd, () => initialState);
  },
});

export const { presenceUpdated } = presenceSlice.actions;

/** Colleagues and the website visitor who are in the conversation now. */
export const selectPresences = createSelector(
  [
    (state: RootState) => state.presence,
    selectCurrentUserId,
    (_state: RootState, conversationId: string) => conversationId,
  ],
  (presences, userId, conversationId) =>
    presences.filter((presence) => presence.conversationId === conversationId && presence.userId !== userId),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
