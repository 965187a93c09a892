import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Badge } from '../../components/Feedback/Badge';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Decoration } from '../../components/Layout/Decoration';
import { Artwork } from '../../components/Media/Artwork';
import { Countdown } from '../../components/Text/Countdown';
import { Typography } from '../../components/Text/Typography';
import type { DailyTask } from '../../store/api/generatedApi';
import { formatRewards } from '../../utils/formatRewards';
import { formatCountdown } from '../../utils/formatTimes';
import { getTaskPhase } from '../../utils/taskPhase';

function formatTotalRewards(tasks: DailyTask[]): string {
  return formatRewards(
    tasks.reduce((total, task) => total + task.xpReward, 0),
    tasks.reduce((total, task) => total + task.ticketReward, 0),
  );
}

interface DaySummaryProps {
  /** At least one. */
  tasks: DailyTask[];
  resetsAt: string;
}

export function DaySummary({ tasks, resetsAt }: DaySummaryProps) {
  const completedCount = tasks.filter(task => getTaskPhase(task) !== 'inProgress').length;
  const unclaimedTasks = tasks.filter(task => !task.claimed);
  const isAllClaimed = unclaimedTasks.length === 0;

  return (
    <FeatureCard gradient={isAllClaimed ? 'prize' : 'violet'} className="gap-2 p-[18px] pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-2">
          <Badge>
            <Countdown
              variant="captionStrong"
              deadline={resetsAt}
              formatText={seconds => `Resets in ${formatCountdown(seconds)}`}
            />
          </Badge>
          <Typography role="heading" variant="title">
            {isAllClaimed ? 'All done!' : `${completedCount} of ${tasks.length} done`}
          </Typography>
        </View>
        <Decoration>
          <Artwork name={isAllClaimed ? 'trophy' : 'gift'} size={84} />
        </Decoration>
      </View>
      <ProgressBar fraction={completedCount / tasks.length} label="Today's progress" />
      <Typography variant="caption">
        {isAllClaimed
          ? `You collected ${formatTotalRewards(tasks)}`
          : `${formatTotalRewards(unclaimedTasks)} left to collect`}
      </Typography>
    </FeatureCard>
  );
}
