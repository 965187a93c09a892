import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useActionLock } from '../../hooks/useActionLock';
import { useHome } from '../../hooks/useHome';
import { useStreakClaim } from '../../hooks/useStreakClaim';
import type { Streak } from '../../store/api/generatedApi';
import { formatWeekdayTime } from '../../utils/formatTimes';
import { StreakSteps } from './StreakSteps';

function describeClaimWindow(
  { nextClaimOpensAt, nextClaimClosesAt }: Streak,
  isDue: boolean,
): string {
  // The window's last minute, so that a deadline at midnight is named on the day that it ends.
  const deadline = formatWeekdayTime(Date.parse(nextClaimClosesAt) - 1);
  return isDue
    ? `Claim by ${deadline}`
    : `Come back ${formatWeekdayTime(Date.parse(nextClaimOpensAt))} – ${deadline}`;
}

export function StreakCard() {
  const { streak } = useHome();
  const { isDue, hasFailed, claimStreak } = useStreakClaim();
  const isLocked = useActionLock() !== null;

  return (
    <Card className="gap-2 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Artwork name="flame" size={38} />
        <View className="grow">
          <Typography variant="figure">
            {streak.day > 0 ? `Day ${streak.day}` : 'Streak'}
          </Typography>
          <Typography variant="caption" color="contentMuted">
            Next +{streak.nextBonusXp}
          </Typography>
        </View>
        {isDue && hasFailed && !isLocked ? (
          <Button
            label="Try again"
            variant="reward"
            size="medium"

            onPress={claimStreak}
          />
        ) : (
          <StreakSteps streak={streak} />
        )}
      </View>
      <Typography variant="caption" color="contentMuted">
        {describeClaimWindow(streak, isDue)}
      </Typography>
    </Card>
  );
}
