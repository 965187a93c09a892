import { formatDuration, getElapsedSeconds } from '../utils/formatTimes';
import { useServerClock } from './useServerClock';

/** The time since `waitingSince` in its largest unit, such as `19 h`; empty without a timestamp. */
export function useWaitDuration(waitingSince: string | null | undefined): string {
  return useServerClock(nowMs =>
    waitingSince ? formatDuration(getElapsedSeconds(waitingSince, nowMs), 1) : '',
  );
}
