import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import type { LifetimeFigures } from '../../store/api/generatedApi';
import { formatInteger } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';
import { XpSourcesCard } from './XpSourcesCard';

interface LifetimeSummaryProps {
  figures: LifetimeFigures;
}

export function LifetimeSummary({ figures }: LifetimeSummaryProps) {
  return (
    <>
      <XpSourcesCard sourceTotals={figures.sourceTotals} />
      <View className="flex-row gap-3">
        <StatTile label="Played" value={formatDuration(figures.playedSeconds, 1)} />
        <StatTile label="Friends" value={formatInteger(figures.friendCount)} />
        <StatTile label="Rewards" value={formatInteger(figures.paidRedemptionCount)} />
      </View>
    </>
  );
}
