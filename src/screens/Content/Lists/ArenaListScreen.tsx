import { useState } from 'react';

import { Artwork } from '../../../components/Media/Artwork';
import { useScheduledArenaPagesInfiniteQuery } from '../../../store/api/contentPages';
import {
  type ScheduledArena,
  type ScheduleView,
  useCancelArenaMutation,
  useStopArenaSeriesMutation,
} from '../../../store/api/generatedApi';
import { formatCount } from '../../../utils/formatNumbers';
import { formatWeekRange } from '../../../utils/formatWeeks';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import type { ContentSummary } from './ContentRow';
import { ScheduleList } from './ScheduleList';

function summarizeArena(arena: ScheduledArena): ContentSummary {
  return {
    leading: <Artwork name="trophy" size={44} />,
    title: arena.name,
    subtitle: `${formatCount(arena.teamCount, 'team')} of up to ${arena.teamSize}`,
  };
}

export function ArenaListScreen({ navigation }: ContentScreenProps<'ArenaList'>) {
  const [view, setView] = useState<ScheduleView>('current');
  const arenasQuery = useScheduledArenaPagesInfiniteQuery(view);
  const [cancelArena] = useCancelArenaMutation();
  const [stopSeries] = useStopArenaSeriesMutation();
  return (
    <ScheduleList
      kind={CONTENT_KINDS.arena}
      query={arenasQuery}
      view={view}
      onViewChange={setView}
      summarizeRecord={summarizeArena}
      formatTiming={arena => formatWeekRange(arena.weekStart)}
      cancellationMessage="An arena can be cancelled only until its first team is formed."
      onOpenForm={params => navigation.navigate('ArenaForm', params)}
      onCancel={cancelArena}
      onStopSeries={stopSeries}
    />
  );
}
