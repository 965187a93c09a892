import { View } from 'react-native';

import { StatTile } from '../../components/Card/StatTile';
import type { ReferralSummary } from '../../store/api/generatedApi';
import { formatInteger, formatXp } from '../../utils/formatNumbers';

interface ReferralTotalsProps {
  summary: ReferralSummary;
}

export function ReferralTotals({ summary: { friendCount, xpEarned } }: ReferralTotalsProps) {
  return (
    <View className="flex-row gap-3">
      <StatTile label="Friends joined" value={formatInteger(friendCount)} />
      <StatTile label="You've earned" value={formatXp(xpEarned)} color="xp" />
    </View>
  );
}
