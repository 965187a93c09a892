import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import { isRetryableFailure } from '../store/api/failures';
import { useClaimStreakMutation } from '../store/api/generatedApi';
import { selectIsForeground } from '../store/slices/connectivitySlice';
import { formatXp } from '../utils/formatNumbers';
import { useActionLock } from './useActionLock';
import { useHome } from './useHome';
import { useHasPassed, useServerClock } from './useServerClock';
import { useStoreSelector } from './useStore';
import { useToasts } from './useToasts';

interface StreakClaimState {
  isDue: boolean;
  hasFailed: boolean;
  claimStreak(): Promise<void>;
}

export function useStreakClaim(): StreakClaimState {
  const isDue = useHasPassed(useHome().streak.nextClaimOpensAt);
  const [sendClaim, { error }] = useClaimStreakMutation({ fixedCacheKey: 'streak' });
  const { announceReward, announceFailure } = useToasts();

  async function claimStreak(): Promise<void> {
    const result = await sendClaim();
    if (result.error) {
      announceFailure(result.error);
    } else {
      announceReward(`Day ${result.data.streakDay}: +${formatXp(result.data.xpGranted)}`);
    }
  }

  return { isDue, hasFailed: isRetryableFailure(error), claimStreak };
}

/** Claims on launch, on return to the foreground, on reconnect, and when the UTC day changes. */
export function useAutomaticStreakClaim(): void {
  const { isDue, claimStreak } = useStreakClaim();
  const isUnlocked = useActionLock() === null;
  const isForeground = useStoreSelector(selectIsForeground);
  const utcDayNumber = useServerClock(nowMs => Math.floor(nowMs / millisecondsInDay));
  const claimDueStreak = useEffectEvent(claimStreak);

  useEffect(() => {
    if (isDue && isUnlocked && isForeground) {
      claimDueStreak();
    }
  }, [isDue, isUnlocked, isForeground, utcDayNumber]);
}
