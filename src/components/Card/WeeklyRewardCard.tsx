import CircleCheck from 'lucide-react-native/icons/circle-check';
import TimerOff from 'lucide-react-native/icons/timer-off';

import type { WeeklyRewardSummary } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatOrdinal } from '../../utils/formatOrdinal';
import { formatDateTime } from '../../utils/formatTimes';
import { formatWeekRange } from '../../utils/formatWeeks';
import { ListRow } from '../List/ListRow';
import { Artwork } from '../Media/Artwork';
import { IconTile } from '../Media/IconTile';
import { Typography } from '../Text/Typography';
import { Card } from './Card';

function describeAchievement({ playerRank, teamXp }: WeeklyRewardSummary): string {
  if (playerRank === null) {
    return 'Top team';
  }
  return `${formatOrdinal(playerRank)} place${teamXp > 0 ? ' and top team' : ''}`;
}

function getAppearance({ state, totalXp, expiresAt }: WeeklyRewardSummary) {
  switch (state) {
    case 'claimable':
      return {
        tone: 'reward',
        icon: <Artwork name="trophy" size={52} />,
        title: `You won ${formatXp(totalXp)}`,
        status: `Claim by ${formatDateTime(expiresAt)}`,
        statusColor: 'xp',
      } as const;
    case 'claimed':
      return {
        tone: 'success',
        icon: <IconTile icon={CircleCheck} color="success" />,
        title: `You claimed ${formatXp(totalXp)}`,
        status: 'Added to your balance',
        statusColor: 'success',
      } as const;
    case 'expired':
      return {
        tone: 'plain',
        icon: <IconTile icon={TimerOff} color="contentMuted" />,
        title: `Your ${formatXp(totalXp)} reward expired`,
        status: `Not claimed by ${formatDateTime(expiresAt)}`,
        statusColor: 'contentMuted',
      } as const;
  }
}

interface WeeklyRewardCardProps {
  reward: WeeklyRewardSummary;
  onPress?: () => void;
}

export function WeeklyRewardCard({ reward, onPress }: WeeklyRewardCardProps) {
  const { tone, icon, title, status, statusColor } = getAppearance(reward);
  const details = (
    <>
      <Typography variant="caption" color="contentMuted">
        {formatWeekRange(reward.weekStart)} · {describeAchievement(reward)}
      </Typography>
      <Typography variant="captionStrong" color={statusColor}>
        {status}
      </Typography>
    </>
  );
  return (
    <Card tone={tone} className="px-4 py-1">
      <ListRow title={title} subtitle={details} leading={icon} onPress={onPress} />
    </Card>
  );
}
