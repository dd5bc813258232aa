import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../auth/auth-slice';
import type { RootState } from '../store-types';

export type DraftMode = 'reply' | 'note' | 'handover';

interface Draft {
  userId: string;
  conversationId: string;
  mode: DraftMode;
  text: string;
}

interface DraftsState {
  /** The user who signed in last. Drafts of a user whose session expired stay in `items` until they return. */
  userId: string;
  items: Draft[];
}

const initialState: DraftsState = { userId: '', items: [] };

function findDraft({ items, userId }: DraftsState, conversationId: string, mode: DraftMode): Draft | undefined {
  return items.find(
    (draft) => draft.userId === userId && draft.conversationId === conversationId && draft.mode === mode,
  );
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Omit<Draft, 'userId'>>) {
      const previousDraft = findDraft(state, payload.conversationId, payload.mode);
      state.items = state.items.filter((draft) => draft !== previousDraft);
      if (payload.text !== '') {
        state.items.push({ ...payload, userId: state.userId });
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload: user }) => {
        state.userId = user.id;
      })
      .addCase(signedOut, (state, { payload }) => {
        state.items = state.items.filter(({ userId }) => userId !== payload.userId);
      });
  },
});

export const { draftChanged } = draftsSlice.actions;

export function selectDraft(state: RootState, conversationId: string, mode: DraftMode): string {
  return findDraft(state.drafts, conversationId, mode)?.text ?? '';
}
