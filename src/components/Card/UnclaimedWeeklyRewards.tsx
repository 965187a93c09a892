import { useHome } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { WeeklyRewardCard } from './WeeklyRewardCard';

export function UnclaimedWeeklyRewards() {
  const navigation = usePlayerNavigation();
  return useHome().weeklyRewards.map(reward => (
    <WeeklyRewardCard
      key={reward.weekStart}
      reward={reward}
      onPress={() => navigation.navigate('Leaderboard', { weekStart: reward.weekStart })}
    />
  ));
}
