import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { DetailRow } from '../../components/List/DetailRow';
import { LEDGER_SOURCES } from '../../components/List/ledgerSources';
import type { SourceXp } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';

interface XpBySourceCardProps {
  xpBySource: SourceXp[];
}

export function XpBySourceCard({ xpBySource }: XpBySourceCardProps) {
  const totalXp = xpBySource.reduce((sum, { xp }) => sum + xp, 0);
  return (
    <Card className="gap-1.5 px-4 pb-4 pt-2">
      {xpBySource.map(({ source, xp }) => {
        const { label, color } = LEDGER_SOURCES[source];
        return (
          <View key={source}>
            <DetailRow label={label} value={formatXp(xp)} />
            <ProgressBar fraction={xp / totalXp} color={color} label={`Share from ${label}`} />
          </View>
        );
      })}
    </Card>
  );
}
