import { OfficialRulesLink } from '../../components/Button/OfficialRulesLink';
import { UnclaimedWeeklyRewards } from '../../components/Card/UnclaimedWeeklyRewards';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useStoreDispatch } from '../../hooks/useStore';
import { api } from '../../store/api/cacheTags';
import { useListArenasQuery } from '../../store/api/generatedApi';
import { ArenaList } from './ArenaList';
import { LeaderboardLink } from './LeaderboardLink';
import { useRefetchAfterWeekEnd } from './useRefetchAfterWeekEnd';

export function ArenaScreen() {
  const navigation = usePlayerNavigation();
  const dispatch = useStoreDispatch();
  const arenasQuery = useListArenasQuery();
  useRefetchAfterWeekEnd(arenasQuery.currentData?.items[0]);

  function refetchScreen() {
    dispatch(api.util.invalidateTags(['home', 'leaderboards']));
    return arenasQuery.refetch();
  }

  return (
    <ScrollScreen
      header={<TabHeader title="Arena" />}
      query={{ ...arenasQuery, refetch: refetchScreen }}
    >
      <UnclaimedWeeklyRewards />
      <QueryContent query={arenasQuery} skeleton={<SkeletonList heights={[140, 320]} />}>
        {({ items }) => <ArenaList arenas={items} />}
      </QueryContent>
      <LeaderboardLink />
      <OfficialRulesLink className="-my-2" onPress={() => navigation.navigate('OfficialRules')} />
    </ScrollScreen>
  );
}
