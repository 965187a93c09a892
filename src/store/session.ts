/** Starting, restoring and ending the sign-in on this phone. */
import type { Services } from '../services/types';
import { api } from './api/cacheTags';
import type { Session } from './api/generatedApi';
import { clearResponses, restoreResponses } from './responseCache';
import type { StartListening, StoreThunk } from './rootReducer';
import { restoreClockOffset } from './serverClock';
import { endSession, skipSessionRestore, startSession } from './slices/sessionSlice';

const USER_ID_KEY = 'sessionUserId';

export async function persistSession(
  { keyValueStore, tokenManager }: Pick<Services, 'keyValueStore' | 'tokenManager'>,
  session: Session,
): Promise<void> {
  // If the keychain write fails, no user id may remain beside the tokens of an earlier sign-in.
  keyValueStore.removeKey(USER_ID_KEY);
  await tokenManager.saveTokens(session);
  keyValueStore.setString(USER_ID_KEY, session.user.id);
}

export function acceptSession(session: Session): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    // Without the keychain, the tokens stay in memory and the sign-in lasts until the app closes.
    await persistSession(services, session).catch(() => undefined);
    dispatch(startSession(session.user.id));
  };
}

export function restoreSession(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore, tokenManager }) => {
    let hasTokens: boolean;
    try {
      // A keychain read can fail transiently, so it is retried once.
      hasTokens = await tokenManager.loadTokens().catch(() => tokenManager.loadTokens());
    } catch {
      dispatch(skipSessionRestore());
      return;
    }
    // The iOS keychain survives a reinstall and MMKV does not, so tokens alone are no session.
    const userId = keyValueStore.getString(USER_ID_KEY);
    if (userId === undefined || !hasTokens) {
      dispatch(endSession(null));
      return;
    }
    dispatch(restoreResponses(userId));
    dispatch(restoreClockOffset());
    dispatch(startSession(userId));
  };
}

/** Signs out on this phone even when the sign-out request fails. */
export function signOutUser(): StoreThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.endCurrentSignIn.initiate());
    dispatch(endSession(null));
  };
}

export function listenForSessionEnd(startListening: StartListening): void {
  startListening({
    actionCreator: endSession,
    effect: async (_action, { dispatch, extra: { keyValueStore, tokenManager } }) => {
      keyValueStore.removeKey(USER_ID_KEY);
      dispatch(clearResponses());
      await tokenManager.clearTokens();
    },
  });
}
