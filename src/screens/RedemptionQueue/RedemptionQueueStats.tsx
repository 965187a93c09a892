import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import { useWaitDuration } from '../../hooks/useWaitDuration';
import type { RedemptionTotals } from '../../store/api/generatedApi';
import { formatMoney } from '../../utils/formatMoney';
import { formatInteger, NO_VALUE } from '../../utils/formatNumbers';

interface RedemptionQueueStatsProps {
  /** Undefined until the totals have loaded. */
  totals: RedemptionTotals | undefined;
}

export function RedemptionQueueStats({ totals }: RedemptionQueueStatsProps) {
  const longestWait = useWaitDuration(totals?.oldestCreatedAt);
  return (
    <View className="flex-row gap-3">
      <StatTile label="Waiting" value={totals ? formatInteger(totals.openCount) : NO_VALUE} />
      <StatTile label="Oldest" value={longestWait || NO_VALUE} />
      <StatTile label="To pay" value={totals?.amountsDue.map(formatMoney).join('\n') || NO_VALUE} />
    </View>
  );
}
