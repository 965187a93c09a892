import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import { formatWaitingCount } from '../../components/Support/formatWaitingCount';
import { useWaitDuration } from '../../hooks/useWaitDuration';
import type { TicketQueueSummary } from '../../store/api/generatedApi';
import { NO_VALUE } from '../../utils/formatNumbers';

interface TicketQueueStatsProps {
  summary: TicketQueueSummary | undefined;
}

export function TicketQueueStats({ summary }: TicketQueueStatsProps) {
  const longestWait = useWaitDuration(summary?.oldestWaitingSince);
  return (
    <View className="flex-row gap-3">
      <StatTile label="Waiting" value={summary ? formatWaitingCount(summary) : NO_VALUE} />
      <StatTile label="Oldest" value={longestWait || NO_VALUE} />
    </View>
  );
}
