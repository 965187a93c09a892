import type { Clock, KeyValueStore } from '../../src/services/types';

const OFFSET_KEY = 'devClockOffsetMs';

export interface AdjustableClock extends Clock {
  advanceTime(seconds: number): void;
}

export function createAdjustableClock(keyValueStore: KeyValueStore): AdjustableClock {
  let offsetMs = Number(keyValueStore.getString(OFFSET_KEY) ?? 0);
  return {
    getEpochMs: () => Date.now() + offsetMs,
    getMonotonicMs: () => performance.now() + offsetMs,
    advanceTime(seconds) {
      offsetMs += seconds * 1000;
      keyValueStore.setString(OFFSET_KEY, String(offsetMs));
    },
  };
}
