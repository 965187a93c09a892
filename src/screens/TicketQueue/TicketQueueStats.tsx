import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import { useServerClock } from '../../hooks/useServerClock';
import type { TicketQueueSummary } from '../../store/api/generatedApi';
import { formatInteger } from '../../utils/formatNumbers';
import { formatDuration, getElapsedSeconds } from '../../utils/formatTimes';

const NO_VALUE = '–';

function formatWaitingCount({ waitingCount, isCountCapped }: TicketQueueSummary): string {
  return `${formatInteger(waitingCount)}${isCountCapped ? '+' : ''}`;
}

interface TicketQueueStatsProps {
  summary: TicketQueueSummary | undefined;
}

export function TicketQueueStats({ summary }: TicketQueueStatsProps) {
  const waitingSince = summary?.oldestWaitingSince;
  const longestWait = useServerClock(nowMs =>
    waitingSince ? formatDuration(getElapsedSeconds(waitingSince, nowMs), 1) : NO_VALUE,
  );
  return (
    <View className="flex-row gap-3">
      <StatTile label="Waiting" value={summary ? formatWaitingCount(summary) : NO_VALUE} />
      <StatTile label="Oldest" value={longestWait} />
    </View>
  );
}
