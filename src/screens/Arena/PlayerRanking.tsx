import { EmptyState } from '../../components/Feedback/EmptyState';
import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { LeaderboardWeek, PlayerLeaderboard } from '../../store/api/generatedApi';
import type { QueryState } from '../../store/api/queryState';
import { describePrize } from './captions';
import { convertPlayer } from './competitors';
import { RankingList } from './RankingList';
import { WeekSummary } from './WeekSummary';

/** The top 100 arrive in one response. */
const SINGLE_PAGE_STATE = {
  hasNextPage: false,
  isFetchingNextPage: false,
  fetchNextPage: () => undefined,
};

interface PlayerRankingProps {
  week: LeaderboardWeek;
  query: QueryState<PlayerLeaderboard>;
}

export function PlayerRanking({ week, query }: PlayerRankingProps) {
  const navigation = usePlayerNavigation();
  const account = useAccount();
  const leaderboard = query.currentData;
  const competitors = leaderboard?.items.map(player => {
    const rewardXp = leaderboard.rankRewards[player.rank - 1];
    const caption = rewardXp === undefined ? undefined : describePrize(rewardXp, week.state);
    return { ...convertPlayer(player, account.id), caption };
  });

  return (
    <RankingList
      query={{ ...query, ...SINGLE_PAGE_STATE }}
      competitors={competitors}
      header={<WeekSummary week={week} />}
      emptyState={
        <EmptyState
          artwork="trophy"
          title={week.state === 'open' ? 'First place is open' : 'No one scored that week'}
          message="Any XP you earn now puts you on this week's board."
          action={{
            label: 'Play a game',
            onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
          }}
        />
      }
    />
  );
}
