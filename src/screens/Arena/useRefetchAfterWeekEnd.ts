import { useEffect } from 'react';

import { useHasPassed } from '../../hooks/useServerClock';
import { useStoreDispatch } from '../../hooks/useStore';
import { api } from '../../store/api/cacheTags';
import type { LeaderboardWeek } from '../../store/api/generatedApi';

const POLL_INTERVAL_MS = 30_000;

/** Polls from the end of the week on screen until the server has moved on from it. */
export function useRefetchAfterWeekEnd(
  week: Pick<LeaderboardWeek, 'endsAt' | 'state'> | undefined,
): void {
  const dispatch = useStoreDispatch();
  const isAwaitingResults = useHasPassed(week?.endsAt) && week?.state !== 'rewarded';

  useEffect(() => {
    if (isAwaitingResults) {
      const refetchWeek = () => dispatch(api.util.invalidateTags(['arenas', 'leaderboards']));
      refetchWeek();
      const intervalId = setInterval(refetchWeek, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [dispatch, isAwaitingResults]);
}
