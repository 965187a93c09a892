/** For tests that run the store without rendering the app. */
import { createStore } from '../src/store/createStore';
import { restoreSession } from '../src/store/session';
import type { TestPhone } from './testPhone';

/** Creates a store from what `phone` has stored, as a launch does. */
export async function restoreStore(phone: TestPhone) {
  const store = createStore(phone.services);
  await store.dispatch(restoreSession());
  return store;
}

/** Resolves to `result` after the timers within `durationMs` have run. */
export async function completeRequests<Result>(result: Result, durationMs = 100) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}
