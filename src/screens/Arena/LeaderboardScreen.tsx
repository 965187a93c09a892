import { useState } from 'react';
import { View } from 'react-native';

import { QueryContent } from '../../components/Feedback/QueryContent';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { Glow } from '../../components/Media/Glow';
import { useListLeaderboardWeeksQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { useRefetchAfterWeekEnd } from './useRefetchAfterWeekEnd';
import { WeekPicker } from './WeekPicker';
import { PLAYERS_PAGE_INDEX, TEAMS_PAGE_INDEX, WeekRankings } from './WeekRankings';

const PAGE_OPTIONS = [
  { value: PLAYERS_PAGE_INDEX, label: 'Players' },
  { value: TEAMS_PAGE_INDEX, label: 'Teams' },
];

export function LeaderboardScreen({ navigation, route }: PlayerScreenProps<'Leaderboard'>) {
  const [pageIndex, setPageIndex] = useState(PLAYERS_PAGE_INDEX);
  const weeksQuery = useListLeaderboardWeeksQuery();
  const weeks = weeksQuery.currentData?.items ?? [];
  const week = weeks.find(({ weekStart }) => weekStart === route.params?.weekStart) ?? weeks[0];
  useRefetchAfterWeekEnd(week);

  const weekPicker = week && (
    <WeekPicker
      weeks={weeks}
      selectedWeek={week}
      onChange={weekStart => navigation.setParams({ weekStart })}
    />
  );

  return (
    <ScreenFrame
      header={<ScreenHeader title="Leaderboard" trailing={weekPicker} />}
      background={<Glow className="-inset-x-8 top-6 h-[480px]" color="xp" opacity={0.2} />}
      query={weeksQuery}
    >
      <View className="px-gutter pb-2.5">
        <SegmentedControl options={PAGE_OPTIONS} value={pageIndex} onChange={setPageIndex} />
      </View>
      {week ? (
        <WeekRankings
          key={week.weekStart}
          week={week}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
        />
      ) : (
        <ScrollContent query={weeksQuery}>
          <QueryContent query={weeksQuery} skeleton={<LeaderboardSkeleton />}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
