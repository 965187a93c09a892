import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../api/failures';

interface SessionState {
  sessionStatus: 'restoring' | 'guest' | 'signedIn';
  userId: string | null;
  /** Why the last sign-in ended or could not start. Welcome shows it. */
  failure: ApiFailure | null;
}

const initialState: SessionState = { sessionStatus: 'restoring', userId: null, failure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({
      sessionStatus: 'signedIn',
      userId,
      failure: null,
    }),
    endSession: (_state, { payload: failure }: PayloadAction<ApiFailure | null>): SessionState => ({
      sessionStatus: 'guest',
      userId: null,
      failure,
    }),
    /** Shows the guest screens, and leaves the stored sign-in for the next launch. */
    skipSessionRestore(state) {
      state.sessionStatus = 'guest';
    },
  },
  selectors: {
    selectSessionStatus: state => state.sessionStatus,
    selectSessionFailure: state => state.failure,
    selectUserId: state => state.userId,
  },
});

export const { startSession, endSession, skipSessionRestore } = sessionSlice.actions;
export const { selectSessionStatus, selectSessionFailure, selectUserId } = sessionSlice.selectors;
