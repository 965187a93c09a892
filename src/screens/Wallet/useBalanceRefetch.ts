import { api } from '../../store/api/cacheTags';
import type { QueryState } from '../../store/api/queryState';

/** Returns `query` with a `refetch` that also refreshes the balance card above its section. */
export function useBalanceRefetch<Query extends QueryState<unknown>>(query: Query): Query {
  const refetchHome = api.usePrefetch('getHome', { force: true });
  const refetchChart = api.usePrefetch('getXpChart', { force: true });
  return {
    ...query,
    refetch() {
      refetchHome();
      refetchChart();
      return query.refetch();
    },
  };
}
