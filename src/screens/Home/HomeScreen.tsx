import { UnclaimedWeeklyRewards } from '../../components/Card/UnclaimedWeeklyRewards';
import { RefreshFailure } from '../../components/Feedback/RefreshFailure';
import { SuspensionNotice } from '../../components/Feedback/SuspensionNotice';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useGetHomeQuery } from '../../store/api/generatedApi';
import { BalanceSummary } from './BalanceSummary';
import { DropSection } from './DropSection';
import { GoalProgress } from './GoalProgress';
import { HomeHeader } from './HomeHeader';
import { MiningCard } from './MiningCard';
import { ReferCard } from './ReferCard';
import { StreakCard } from './StreakCard';
import { TaskSection } from './TaskSection';

export function HomeScreen() {
  // HomeProvider has already requested it.
  const homeQuery = useGetHomeQuery(undefined, { refetchOnMountOrArgChange: false });
  return (
    <ScrollScreen header={<HomeHeader />} query={homeQuery}>
      <RefreshFailure query={homeQuery} />
      <SuspensionNotice />
      <BalanceSummary />
      <GoalProgress />
      <UnclaimedWeeklyRewards />
      <MiningCard />
      <StreakCard />
      <DropSection />
      <TaskSection />
      <ReferCard />
    </ScrollScreen>
  );
}
