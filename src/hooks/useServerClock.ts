import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import type { Unsubscribe } from '../services/types';
import { selectClockOffset } from '../store/slices/serverClockSlice';
import { useStoreSelector } from './useStore';

/** Shorter than a second, so that a countdown never skips a value. */
const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns a function that reads the server's time in epoch milliseconds. */
export function useServerTimeGetter(): () => number {
  const { clock } = useServices();
  const offsetMs = useStoreSelector(selectClockOffset);
  return useCallback(() => clock.getEpochMs() + offsetMs, [clock, offsetMs]);
}

/** Derives a coarse value from the server's time, and re-renders only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  deriveValue: (serverEpochMs: number) => Value,
): Value {
  const getServerTime = useServerTimeGetter();
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(getServerTime()));
}

export function useHasPassed(timestamp: string | undefined): boolean {
  return useServerClock(nowMs => timestamp !== undefined && nowMs >= Date.parse(timestamp));
}
