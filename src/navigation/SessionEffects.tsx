import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useAutomaticStreakClaim } from '../hooks/useStreakClaim';

/** The work that runs for a signed-in user, whichever screen is open. */
export function SessionEffects() {
  useLiveUpdates();
  useAutomaticStreakClaim();
  return null;
}
