import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = {
  restored: true,
  token: null,
  user: null,
  reauthPending: false,
  expired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, restored: false },
  reducers: {
    /** What the device had kept has been read. */
    sessionRestored: (_, { payload: { token, user } }) => ({ ...SIGNED_OUT, token, user }),
    signedIn: (_, { payload: { token, user } }) => ({ ...SIGNED_OUT, token, user }),
    signedOut: (_, { payload }) => ({ ...SIGNED_OUT, expired: Boolean(payload?.expired) }),
    userChanged: (session, { payload: user }) => ({ ...session, user }),
    reauthRequested: (session) => ({ ...session, reauthPending: true }),
    reauthCancelled: (session) => ({ ...session, reauthPending: false }),
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  userChanged,
  reauthRequested,
  reauthCancelled,
} = sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectToken = (state) => state.session.token;
export const selectUser = (state) => state.session.user;
