import { UnclaimedWeeklyRewards } from '../../components/Card/UnclaimedWeeklyRewards';
import { RefreshFailure } from '../../components/Feedback/RefreshFailure';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useGetHomeQuery } from '../../store/api/generatedApi';
import { BalanceSummary } from './BalanceSummary';
import { DropSection } from './DropSection';
import { GoalProgress } from './GoalProgress';
import { HomeHeader } from './HomeHeader';
import { MiningCard } from './MiningCard';
import { StreakCard } from './StreakCard';

export function HomeScreen() {
  // HomeProvider has already requested it.
  const homeQuery = useGetHomeQuery(undefined, { refetchOnMountOrArgChange: false });
  return (
    <ScrollScreen header={<HomeHeader />} query={homeQuery}>
      <RefreshFailure query={homeQuery} />
      <BalanceSummary />
      <GoalProgress />
      <UnclaimedWeeklyRewards />
      <MiningCard />
      <StreakCard />
      <DropSection />
    </ScrollScreen>
  );
}
