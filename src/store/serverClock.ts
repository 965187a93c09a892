/** Measures the server clock's offset from each Home response, and stores it for the next launch. */
import { api } from './api/cacheTags';
import type { StartListening, StoreThunk } from './rootReducer';
import { setClockOffset } from './slices/serverClockSlice';

const CLOCK_OFFSET_KEY = 'serverClockOffsetMs';

export function listenForServerTime(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: ({ payload: home }, { dispatch, extra: { clock, keyValueStore } }) => {
      const offsetMs = Date.parse(home.serverTime) - clock.getEpochMs();
      dispatch(setClockOffset(offsetMs));
      keyValueStore.setString(CLOCK_OFFSET_KEY, String(offsetMs));
    },
  });
}

export function restoreClockOffset(): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    dispatch(setClockOffset(Number(keyValueStore.getString(CLOCK_OFFSET_KEY) ?? 0)));
  };
}
