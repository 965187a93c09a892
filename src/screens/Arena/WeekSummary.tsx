import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../components/Button/LinkButton';
import { WeeklyRewardCard } from '../../components/Card/WeeklyRewardCard';
import { Typography } from '../../components/Text/Typography';
import { WeekCountdown } from '../../components/Text/WeekCountdown';
import type { LeaderboardWeek } from '../../store/api/generatedApi';
import { ScoringSheet } from './ScoringSheet';

interface WeekSummaryProps {
  week: LeaderboardWeek;
}

export function WeekSummary({ week }: WeekSummaryProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="-mb-3">
      {week.reward && <WeeklyRewardCard reward={week.reward} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {week.state === 'rewarded' ? (
          <Typography color="contentMuted">Final results</Typography>
        ) : (
          <WeekCountdown endsAt={week.endsAt} color="contentMuted" />
        )}
        <LinkButton label="What counts?" onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && <ScoringSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
