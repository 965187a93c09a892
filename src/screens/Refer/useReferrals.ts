import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useFriendPagesInfiniteQuery } from '../../store/api/friendPages';
import {
  type ReferralSummary,
  type ReferredFriend,
  useGetReferralSummaryQuery,
} from '../../store/api/generatedApi';
import type { PagedQueryState } from '../../store/api/queryState';

interface Referrals {
  summary: ReferralSummary | undefined;
  /** The friends' pages. Its loading state, error and refetch also cover the summary. */
  query: PagedQueryState<ReferredFriend>;
}

export function useReferrals(): Referrals {
  const summaryQuery = useGetReferralSummaryQuery();
  const friendsQuery = useFriendPagesInfiniteQuery();
  const refetch = () => Promise.all([summaryQuery.refetch(), friendsQuery.refetch()]);

  // A friend's bonus or perk arrives as a change of the user's balance.
  useSocketEvent('balanceChanged', refetch);

  return {
    summary: summaryQuery.currentData,
    query: {
      ...friendsQuery,
      currentData: summaryQuery.currentData && friendsQuery.currentData,
      error: summaryQuery.error ?? friendsQuery.error,
      isFetching: summaryQuery.isFetching || friendsQuery.isFetching,
      refetch,
    },
  };
}
