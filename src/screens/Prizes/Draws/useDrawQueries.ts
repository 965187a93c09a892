/** The draw queries, polled while a result is due so that it arrives without the socket too. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServerClock } from '../../../hooks/useServerClock';
import { useStoreDispatch } from '../../../hooks/useStore';
import { api, BALANCE_TAGS } from '../../../store/api/cacheTags';
import {
  type PlayerDraw,
  type PlayerDrawList,
  useGetDrawQuery,
  useListDrawsQuery,
} from '../../../store/api/generatedApi';
import type { QueryState } from '../../../store/api/queryState';
import { isResultDue } from './entryRules';

const POLL_INTERVAL_MS = 3_000;

export function useCurrentDraws(): QueryState<PlayerDrawList> {
  const { currentData } = api.endpoints.listDraws.useQueryState();
  const pollingInterval = useResultPollingInterval(currentData?.items ?? []);
  return useListDrawsQuery(undefined, { pollingInterval, skipPollingIfUnfocused: true });
}

export function useDraw(id: string): QueryState<PlayerDraw> {
  const { currentData } = api.endpoints.getDraw.useQueryState({ id });
  const pollingInterval = useResultPollingInterval(currentData ? [currentData] : []);
  return useGetDrawQuery({ id }, { pollingInterval, skipPollingIfUnfocused: true });
}

function useResultPollingInterval(draws: PlayerDraw[]): number {
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const isAnyResultDue = useServerClock(nowMs => draws.some(draw => isResultDue(draw, nowMs)));

  // The result may have credited a prize, so the balances are refetched when the wait ends.
  useEffect(() => {
    if (isAnyResultDue) {
      return () => {
        dispatch(api.util.invalidateTags([...BALANCE_TAGS]));
      };
    }
  }, [dispatch, isAnyResultDue]);

  return isAnyResultDue && isFocused ? POLL_INTERVAL_MS : 0;
}
