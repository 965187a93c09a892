import { useState } from 'react';

import { Artwork } from '../../../components/Media/Artwork';
import { useScheduledDrawPagesInfiniteQuery } from '../../../store/api/contentPages';
import {
  type ScheduledDraw,
  type ScheduleView,
  useCancelDrawMutation,
  useStopDrawSeriesMutation,
} from '../../../store/api/generatedApi';
import { formatEntryCount, formatPrize } from '../../../utils/formatDraws';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { formatWindow } from '../schedule';
import type { ContentSummary } from './ContentRow';
import { ScheduleList } from './ScheduleList';

function summarizeDraw(draw: ScheduledDraw): ContentSummary {
  return {
    leading: <Artwork name="gift" size={44} />,
    title: draw.prizeTitle,
    subtitle: `${formatPrize(draw)} · ${formatEntryCount(draw.totalEntryCount)}`,
  };
}

export function DrawListScreen({ navigation }: ContentScreenProps<'DrawList'>) {
  const [view, setView] = useState<ScheduleView>('current');
  const drawsQuery = useScheduledDrawPagesInfiniteQuery(view);
  const [cancelDraw] = useCancelDrawMutation();
  const [stopSeries] = useStopDrawSeriesMutation();
  return (
    <ScheduleList
      kind={CONTENT_KINDS.draw}
      query={drawsQuery}
      view={view}
      onViewChange={setView}
      summarizeRecord={summarizeDraw}
      formatTiming={formatWindow}
      cancellationMessage="No one wins, and everyone who entered gets their tickets back."
      onOpenForm={params => navigation.navigate('DrawForm', params)}
      onCancel={cancelDraw}
      onStopSeries={stopSeries}
    />
  );
}
