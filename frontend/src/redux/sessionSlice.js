import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = { token: null, profile: null, farewell: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (state, { payload: { token, profile } }) => ({ token, profile, farewell: null }),
    profileChanged(state, { payload }) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    /** Also empties every other slice and the offline cache. Takes words for Sign in to show. */
    signedOut: (state, { payload = null }) => ({ ...SIGNED_OUT, farewell: payload }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectProfile: (state) => state.profile,
    selectFarewell: (state) => state.farewell,
  },
});

export const { signedIn, profileChanged, signedOut } = sessionSlice.actions;
export const { selectToken, selectProfile, selectFarewell } = sessionSlice.selectors;
