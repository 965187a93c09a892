import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useFriendPagesInfiniteQuery } from '../../store/api/friendPages';
import {
  type ReferralSummary,
  type ReferredFriend,
  useGetReferralSummaryQuery,
} from '../../store/api/generatedApi';
import { combineQueries, type PagedQueryState } from '../../store/api/queryState';

interface Referrals {
  summary: ReferralSummary | undefined;
  /** The friends' pages. Its loading state, error and refetch also cover the summary. */
  query: PagedQueryState<ReferredFriend>;
}

export function useReferrals(): Referrals {
  const summaryQuery = useGetReferralSummaryQuery();
  const friendsQuery = useFriendPagesInfiniteQuery();
  const query = combineQueries(friendsQuery, summaryQuery);

  // A friend's bonus or perk arrives as a change of the user's balance.
  useSocketEvent('balanceChanged', query.refetch);

  return { summary: summaryQuery.currentData, query };
}
