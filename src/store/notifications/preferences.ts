/** The system's permission, and each user's toggles on this phone. */
import { api } from '../api/cacheTags';
import type { StartListening, StoreThunk } from '../rootReducer';
import { setForeground } from '../slices/connectivitySlice';
import { selectDisabledKinds, setDisabledKinds, setPermission } from '../slices/notificationSlice';
import { startSession } from '../slices/sessionSlice';
import type { MessageKind } from './messageKinds';

function getDisabledKindsKey(userId: string): string {
  return `disabledNotificationKinds:${userId}`;
}

export function saveKindToggle(
  userId: string,
  kind: MessageKind,
  isEnabled: boolean,
): StoreThunk<void> {
  return (dispatch, getState, { keyValueStore }) => {
    const otherKinds = selectDisabledKinds(getState()).filter(otherKind => otherKind !== kind);
    const disabledKinds = isEnabled ? otherKinds : [...otherKinds, kind];
    keyValueStore.setString(getDisabledKindsKey(userId), JSON.stringify(disabledKinds));
    dispatch(setDisabledKinds(disabledKinds));
  };
}

function refreshPermission(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { pushGateway }) => {
    dispatch(setPermission(await pushGateway.permissionState()));
  };
}

/** Shows the system's prompt, unless the user has answered it before. */
export function requestPermission(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { pushGateway }) => {
    if ((await pushGateway.permissionState()) === 'undetermined') {
      await pushGateway.requestPermission();
    }
    await dispatch(refreshPermission());
  };
}

export function listenForPreferenceUpdates(startListening: StartListening): void {
  startListening({
    actionCreator: startSession,
    effect: ({ payload: userId }, { dispatch, extra: { keyValueStore } }) => {
      const disabledKindsJson = keyValueStore.getString(getDisabledKindsKey(userId)) ?? '[]';
      dispatch(setDisabledKinds(JSON.parse(disabledKindsJson)));
    },
  });

  startListening({
    predicate: action =>
      startSession.match(action) || (setForeground.match(action) && action.payload),
    effect: (_action, { dispatch }) => dispatch(refreshPermission()),
  });

  startListening({
    matcher: api.endpoints.startMining.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(requestPermission()),
  });
}
