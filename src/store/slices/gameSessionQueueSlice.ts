import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type ApiFailure, type FailureCode, hasFailureCode } from '../api/failures';
import type { GameReceipt, GameSessionSubmission } from '../api/generatedApi';
import { endSession } from './sessionSlice';

/** The refusals that no retry can change. */
const REJECTION_CODES: FailureCode[] = [
  'game_session_expired',
  'account_suspended',
  'not_found',
  'validation_failed',
];

export interface QueuedGameSession extends GameSessionSubmission {
  userId: string;
  gameTitle: string;
  /** When the retries stop, on the server's clock. */
  expiresAt: string;
  /** Why the last attempt failed. Absent until the first attempt has ended. */
  failure?: ApiFailure;
}

interface GameSessionQueueState {
  /** The signed-in user's sessions, oldest first. A rejected one stays until it is dismissed. */
  sessions: QueuedGameSession[];
  /** The session whose result is on screen, with its receipt once the server has answered. */
  openResult: { gameSessionId: string; receipt?: GameReceipt } | null;
}

const initialState: GameSessionQueueState = { sessions: [], openResult: null };

export function isRejectedSession(
  session: QueuedGameSession,
): session is Required<QueuedGameSession> {
  return hasFailureCode(session.failure, ...REJECTION_CODES);
}

function findSession(
  { sessions }: GameSessionQueueState,
  gameSessionId: string,
): QueuedGameSession | undefined {
  return sessions.find(session => session.gameSessionId === gameSessionId);
}

export const gameSessionQueueSlice = createSlice({
  name: 'gameSessionQueue',
  initialState,
  reducers: {
    setQueuedSessions(state, action: PayloadAction<QueuedGameSession[]>) {
      state.sessions = action.payload;
    },
    upsertQueuedSession(state, { payload: session }: PayloadAction<QueuedGameSession>) {
      const existingSession = findSession(state, session.gameSessionId);
      if (existingSession) {
        Object.assign(existingSession, session);
      } else {
        state.sessions.push(session);
      }
    },
    removeQueuedSession(state, { payload: gameSessionId }: PayloadAction<string>) {
      state.sessions = state.sessions.filter(session => session.gameSessionId !== gameSessionId);
    },
    openGameResult(state, action: PayloadAction<NonNullable<GameSessionQueueState['openResult']>>) {
      state.openResult = action.payload;
    },
    closeGameResult(state) {
      state.openResult = null;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectQueuedSessions: state => state.sessions,
    selectQueuedSession: findSession,
    selectWaitingSessions: createSelector(
      (state: GameSessionQueueState) => state.sessions,
      sessions => sessions.filter(session => !isRejectedSession(session)),
    ),
    selectOpenGameResult: state => state.openResult,
  },
});

export const {
  setQueuedSessions,
  upsertQueuedSession,
  removeQueuedSession,
  openGameResult,
  closeGameResult,
} = gameSessionQueueSlice.actions;
export const {
  selectQueuedSessions,
  selectQueuedSession,
  selectWaitingSessions,
  selectOpenGameResult,
} = gameSessionQueueSlice.selectors;
