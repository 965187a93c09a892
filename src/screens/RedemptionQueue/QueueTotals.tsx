import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import { useServerClock } from '../../hooks/useServerClock';
import type { RedemptionTotals } from '../../store/api/generatedApi';
import { formatMoney } from '../../utils/formatMoney';
import { formatInteger } from '../../utils/formatNumbers';
import { formatDuration, getElapsedSeconds } from '../../utils/formatTimes';

const NO_VALUE = '–';

interface QueueTotalsProps {
  /** Undefined until the totals have loaded. */
  totals: RedemptionTotals | undefined;
}

export function QueueTotals({ totals }: QueueTotalsProps) {
  const oldestAge = useServerClock(nowMs =>
    totals?.oldestCreatedAt
      ? formatDuration(getElapsedSeconds(totals.oldestCreatedAt, nowMs), 1)
      : NO_VALUE,
  );
  return (
    <View className="flex-row gap-3">
      <StatTile label="Waiting" value={totals ? formatInteger(totals.openCount) : NO_VALUE} />
      <StatTile label="Oldest" value={oldestAge} />
      <StatTile label="To pay" value={totals?.amountsDue.map(formatMoney).join('\n') || NO_VALUE} />
    </View>
  );
}
