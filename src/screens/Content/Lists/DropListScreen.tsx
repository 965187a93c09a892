import { useState } from 'react';

import { Artwork } from '../../../components/Media/Artwork';
import { useScheduledDropPagesInfiniteQuery } from '../../../store/api/contentPages';
import {
  type ScheduledDrop,
  type ScheduleView,
  useCancelDropMutation,
  useStopDropSeriesMutation,
} from '../../../store/api/generatedApi';
import { formatAmount, formatInteger } from '../../../utils/formatNumbers';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { formatWindow } from '../schedule';
import type { ContentSummary } from './ContentRow';
import { ScheduleList } from './ScheduleList';

function summarizeDrop(drop: ScheduledDrop): ContentSummary {
  const grabCount = formatInteger(drop.quantity - drop.remaining);
  return {
    leading: <Artwork name="parachute" size={44} />,
    title: drop.title,
    subtitle: `${formatAmount(drop.amount, drop.currency)} · ${grabCount} of ${formatInteger(drop.quantity)} grabbed`,
  };
}

export function DropListScreen({ navigation }: ContentScreenProps<'DropList'>) {
  const [view, setView] = useState<ScheduleView>('current');
  const dropsQuery = useScheduledDropPagesInfiniteQuery(view);
  const [cancelDrop] = useCancelDropMutation();
  const [stopSeries] = useStopDropSeriesMutation();
  return (
    <ScheduleList
      kind={CONTENT_KINDS.drop}
      query={dropsQuery}
      view={view}
      onViewChange={setView}
      summarizeRecord={summarizeDrop}
      formatTiming={formatWindow}
      cancellationMessage="No one else can grab it. Players who already have keep their reward."
      onOpenForm={params => navigation.navigate('DropForm', params)}
      onCancel={cancelDrop}
      onStopSeries={stopSeries}
    />
  );
}
