import { millisecondsInMinute } from 'date-fns/constants';

import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useGetDashboardQuery } from '../../store/api/generatedApi';
import { DailyCharts } from './DailyCharts';
import { OutstandingXpCard } from './OutstandingXpCard';
import { QueueTiles } from './QueueTiles';
import { SectionLinks } from './SectionLinks';

export function ConsoleScreen() {
  const query = useGetDashboardQuery(undefined, {
    pollingInterval: millisecondsInMinute,
    skipPollingIfUnfocused: true,
  });

  return (
    <ScrollScreen header={<ScreenHeader title="Console" />} query={query}>
      <QueueTiles dashboard={query.currentData} />
      <SectionLinks />
      <QueryContent query={query} skeleton={<SkeletonList heights={[156, 168, 168]} />}>
        {dashboard => (
          <>
            <OutstandingXpCard dashboard={dashboard} />
            <DailyCharts days={dashboard.days} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
