import { useEffect } from 'react';

import { api } from '../store/api/cacheTags';
import { useHome } from './useHome';
import { useHasPassed } from './useServerClock';
import { useStoreDispatch } from './useStore';

/** Refetches Home when the UTC day of its tasks has ended. */
export function useDailyRefetch(): void {
  const dispatch = useStoreDispatch();
  const hasDayEnded = useHasPassed(useHome().tasks.resetsAt);

  useEffect(() => {
    if (hasDayEnded) {
      // Unlike an invalidation, this adds no request to the one that a launch has in flight.
      dispatch(api.util.prefetch('getHome', undefined, { force: true }));
    }
  }, [dispatch, hasDayEnded]);
}
