/**
 * Delivers each played session to the server. A session is on disk, under its user's id, from its
 * first checkpoint until the server has answered. The store holds only the current user's sessions.
 */
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { KeyValueStore } from '../services/types';
import { formatXp } from '../utils/formatNumbers';
import { api } from './api/cacheTags';
import { type ApiFailure, getFailure, hasFailureCode, type RequestError } from './api/failures';
import type { GameReceipt } from './api/generatedApi';
import type { StoreThunk } from './rootReducer';
import {
  isRejectedSession,
  openGameResult,
  type QueuedGameSession,
  removeQueuedSession,
  selectOpenGameResult,
  selectQueuedSession,
  selectWaitingSessions,
  setQueuedSessions,
  upsertQueuedSession,
} from './slices/gameSessionQueueSlice';
import { selectClockOffset } from './slices/serverClockSlice';
import { selectUserId } from './slices/sessionSlice';
import { enqueueToast } from './slices/toastSlice';

export const RETRY_PERIOD_MS = 24 * millisecondsInHour;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;

const EXPIRY_FAILURE: ApiFailure = {
  code: 'game_session_expired',
  message: `the session was not delivered within RETRY_PERIOD_MS=${RETRY_PERIOD_MS}`,
  isRetryable: false,
};

type ReceiptResult = { data: GameReceipt; error?: undefined } | { error: RequestError };

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

/** A saved session that is never enqueued, because the app was killed, is sent on the next launch. */
export function saveSession(keyValueStore: KeyValueStore, session: QueuedGameSession): void {
  keyValueStore.setString(getStorageKey(session), JSON.stringify(session));
}

export function restoreQueue(userId: string): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    const sessions = keyValueStore
      .getAllKeys()
      .filter(key => key.startsWith(getUserPrefix(userId)))
      .map((key): QueuedGameSession => JSON.parse(keyValueStore.getString(key) ?? 'null'))
      .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
    dispatch(setQueuedSessions(sessions));
  };
}

export function enqueueSession(session: QueuedGameSession): StoreThunk<void> {
  return (dispatch, getState, { keyValueStore }) => {
    saveSession(keyValueStore, session);
    // The end of a sign-in also closes the game; that session waits on disk for its user.
    if (selectUserId(getState()) === session.userId) {
      dispatch(upsertQueuedSession(session));
    }
  };
}

export function discardSession(session: QueuedGameSession): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    keyValueStore.removeKey(getStorageKey(session));
    dispatch(removeQueuedSession(session.gameSessionId));
  };
}

/**
 * Resolves to the failure of a session that is still waiting, if there is one. Calls can overlap:
 * the server answers a repeated submission with the stored receipt.
 */
export function sendWaitingSessions(): StoreThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch, getState) => {
    for (const { gameSessionId } of selectWaitingSessions(getState())) {
      await dispatch(sendSession(gameSessionId));
    }
    return selectWaitingSessions(getState())[0]?.failure;
  };
}

function sendSession(gameSessionId: string): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    // During any request, a sign-out or an overlapping call can remove the session from the store.
    const getSession = () => selectQueuedSession(getState(), gameSessionId);
    const session = getSession();
    if (session === undefined) {
      return;
    }
    const nowMs = clock.getEpochMs() + selectClockOffset(getState());
    const isExpired = nowMs >= Date.parse(session.expiresAt);
    const result = await dispatch(isExpired ? fetchReceipt(session) : submitSession(session));
    if (getSession() === undefined) {
      return;
    }
    if (result.error) {
      dispatch(recordFailure(session, getFailure(result.error)));
    } else {
      dispatch(announceReceipt(result.data));
      dispatch(discardSession(session));
    }
  };
}

function submitSession({
  gameSessionId,
  playedSeconds,
  score,
}: QueuedGameSession): StoreThunk<Promise<ReceiptResult>> {
  return dispatch =>
    dispatch(
      api.endpoints.submitGameSession.initiate(
        { gameSessionSubmission: { gameSessionId, playedSeconds, score } },
        { track: false },
      ),
    );
}

/** An expired session has a receipt if an earlier attempt was paid and its response was lost. */
function fetchReceipt({ gameSessionId }: QueuedGameSession): StoreThunk<Promise<ReceiptResult>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      api.endpoints.getGameReceipt.initiate({ id: gameSessionId }, { subscribe: false }),
    );
    if (data !== undefined) {
      return { data };
    }
    return {
      error: error === undefined || hasFailureCode(error, 'not_found') ? EXPIRY_FAILURE : error,
    };
  };
}

function recordFailure(session: QueuedGameSession, failure: ApiFailure): StoreThunk<void> {
  return dispatch => {
    const failedSession = { ...session, failure };
    dispatch(enqueueSession(failedSession));
    if (isRejectedSession(failedSession)) {
      const message = `Your ${session.gameTitle} session couldn't be counted.`;
      dispatch(enqueueToast({ tone: 'error', message }));
    }
  };
}

function announceReceipt(receipt: GameReceipt): StoreThunk<void> {
  return (dispatch, getState) => {
    const { gameSessionId, gameTitle, xpGranted } = receipt;
    if (selectOpenGameResult(getState())?.gameSessionId === gameSessionId) {
      dispatch(openGameResult({ gameSessionId, receipt }));
    } else if (xpGranted > 0) {
      dispatch(enqueueToast({ tone: 'reward', message: `${gameTitle}: +${formatXp(xpGranted)}` }));
    } else {
      dispatch(enqueueToast({ tone: 'success', message: `${gameTitle}: sent, no XP this time` }));
    }
  };
}

function getUserPrefix(userId: string): string {
  return `gameSession:${userId}:`;
}

function getStorageKey({ userId, gameSessionId }: QueuedGameSession): string {
  return getUserPrefix(userId) + gameSessionId;
}
