import { Pressable } from 'react-native';

import { formatRewardTitle } from '../../components/Card/rewardTypes';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Typography } from '../../components/Text/Typography';
import { useHome } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { formatCount, formatXp } from '../../utils/formatNumbers';

export function GoalProgress() {
  const navigation = usePlayerNavigation();
  const { goal, user } = useHome();
  if (goal === null || user.role === 'operator') {
    return null;
  }

  const remainingXp = goal.xpCost - user.xpBalance;
  const goalTitle = <Typography variant="captionStrong">{formatRewardTitle(goal)}</Typography>;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Wallet', params: { section: 'rewards' } })
      }
      className="-my-1.5 min-h-11 gap-2 py-1.5 active:opacity-70"
    >
      <ProgressBar
        fraction={user.xpBalance / goal.xpCost}
        color={remainingXp > 0 ? 'xp' : 'success'}
        label="Progress to your goal"
      />
      {remainingXp > 0 ? (
        <Typography variant="caption" color="contentMuted">
          {formatXp(remainingXp)} to your {goalTitle}
          {goal.xpPerDay !== null &&
            ` · about ${formatCount(Math.ceil(remainingXp / goal.xpPerDay), 'day')} at your pace`}
        </Typography>
      ) : (
        <Typography variant="caption" color="contentMuted">
          You have enough for your {goalTitle} ·{' '}
          <Typography variant="captionStrong" color="xp">
            See rewards
          </Typography>
        </Typography>
      )}
    </Pressable>
  );
}
