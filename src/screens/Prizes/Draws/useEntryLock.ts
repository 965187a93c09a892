import { useActionLock } from '../../../hooks/useActionLock';
import { useAccount } from '../../../hooks/useHome';
import { useServerClock } from '../../../hooks/useServerClock';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { getEntryRefusal, isResultDue } from './entryRules';

interface EntryLock {
  isDrawing: boolean;
  /** Why the entries cannot be made, in the player's words, or null. */
  lockReason: string | null;
}

export function useEntryLock(draw: PlayerDraw, entryCount = 1): EntryLock {
  const { ticketBalance } = useAccount();
  const accountLockReason = useActionLock({ isPlayersOnly: true });
  const isDrawing = useServerClock(nowMs => isResultDue(draw, nowMs));
  const drawLockReason = isDrawing
    ? 'This draw has closed.'
    : getEntryRefusal(draw, entryCount, ticketBalance);
  return { isDrawing, lockReason: accountLockReason ?? drawLockReason };
}
