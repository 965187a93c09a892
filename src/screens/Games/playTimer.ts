import type { Clock } from '../../services/types';

const IDLE_TIMEOUT_MS = 60_000;

export interface PlayTimer {
  /** Also ends an idle pause. */
  resume(): void;
  pause(): void;
  /** Postpones the idle pause. It cannot end one, so a page cannot answer for the player. */
  recordInput(): void;
  isIdle(): boolean;
  getPlayedSeconds(): number;
}

/** Starts paused. It subtracts clock readings, so a late or missed tick changes nothing. */
export function createPlayTimer(clock: Clock): PlayTimer {
  let completedMs = 0;
  let resumedAtMs: number | null = null;
  let idleAtMs = 0;

  function getPlayedMs(): number {
    return resumedAtMs === null
      ? completedMs
      : completedMs + Math.min(clock.getMonotonicMs(), idleAtMs) - resumedAtMs;
  }

  function isIdle(): boolean {
    return resumedAtMs !== null && clock.getMonotonicMs() >= idleAtMs;
  }

  return {
    resume() {
      completedMs = getPlayedMs();
      resumedAtMs = clock.getMonotonicMs();
      idleAtMs = resumedAtMs + IDLE_TIMEOUT_MS;
    },
    pause() {
      completedMs = getPlayedMs();
      resumedAtMs = null;
    },
    recordInput() {
      if (!isIdle()) {
        idleAtMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
      }
    },
    isIdle,
    // Clock readings are fractional, so an exact 60,000 ms can come out as 59,999.999.
    getPlayedSeconds: () => Math.floor(Math.round(getPlayedMs()) / 1000),
  };
}
