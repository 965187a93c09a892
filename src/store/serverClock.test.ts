import { completeRequests, restoreStore } from '../../test/storeSteps';
import { createSignedInPhone } from '../../test/testPhone';
import { api } from './api/cacheTags';
import { selectClockOffset } from './slices/serverClockSlice';

const PHONE_CLOCK_ERROR_MS = 3_600_000;

test('a launch restores the offset of the last Home response', async () => {
  const phone = await createSignedInPhone();
  phone.services.clock = { ...phone.clock, getEpochMs: () => Date.now() + PHONE_CLOCK_ERROR_MS };
  const firstStore = await restoreStore(phone);
  await completeRequests(firstStore.dispatch(api.endpoints.getHome.initiate()));

  const store = await restoreStore(phone);

  expect(selectClockOffset(store.getState())).toBe(-PHONE_CLOCK_ERROR_MS);
});
