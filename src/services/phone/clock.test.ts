import { clock } from './clock';

const NOON_EPOCH_MS = Date.UTC(2030, 0, 1, 12);

test('epoch time follows the wall clock', () => {
  jest.setSystemTime(NOON_EPOCH_MS);

  expect(clock.getEpochMs()).toBe(NOON_EPOCH_MS);
});

test('monotonic time measures elapsed time across a change of the wall clock', () => {
  const startMs = clock.getMonotonicMs();

  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(1_500);

  expect(clock.getMonotonicMs() - startMs).toBe(1_500);
});
