import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@steadykin/domain/account';

export interface SessionState {
  token: string | null;
  /** The owner of the account state in the store. It remains after the token expires. */
  user: User | null;
}

export interface AccountState extends SessionState {
  slices: Record<string, unknown>;
  queries: Record<string, unknown>;
}

/** Replaces the session and all state that belongs to an account. */
export const accountStateLoaded = createAction<AccountState>('session/accountStateLoaded');

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenExpired(state) {
      state.token = null;
    },
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountStateLoaded, (_state, { payload }) => ({
      token: payload.token,
      user: payload.user,
    })),
  selectors: {
    selectUser: state => state.user,
    selectIsSignedIn: state => state.token !== null,
  },
});

export const { tokenExpired, userUpdated } = sessionSlice.actions;
export const { selectUser, selectIsSignedIn } = sessionSlice.selectors;
