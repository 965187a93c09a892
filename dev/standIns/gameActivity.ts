import type { GameViewProps } from '../../src/services/nativeViews';
import type { AdjustableClock } from './clock';

/** Shorter than the app's idle timeout. */
const STEP_SECONDS = 30;

/** Advances `clock` in steps, with an `activity` message from the game before and after each. */
export function advanceWithActivity(
  clock: AdjustableClock,
  gameView: GameViewProps | undefined,
  seconds: number,
): void {
  const postActivity = () => gameView?.onMessage(JSON.stringify({ type: 'activity' }));
  postActivity();
  for (let remainingSeconds = seconds; remainingSeconds > 0; remainingSeconds -= STEP_SECONDS) {
    clock.advanceTime(Math.min(STEP_SECONDS, remainingSeconds));
    postActivity();
  }
}
