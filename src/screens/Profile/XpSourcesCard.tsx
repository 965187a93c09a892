import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import type { LedgerSource, SourceTotal } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';
import { formatInteger } from '../../utils/formatNumbers';

const SOURCE_GROUPS: { label: string; color: string; sources: LedgerSource[] }[] = [
  { label: 'Games', color: palette.xp, sources: ['game'] },
  { label: 'Mining', color: palette.brandBright, sources: ['mining'] },
  { label: 'Tasks', color: palette.success, sources: ['task'] },
  { label: 'Streak', color: palette.silver, sources: ['streak'] },
  { label: 'Prizes', color: palette.ticket, sources: ['drop', 'draw', 'arena'] },
  { label: 'Invites', color: palette.bronze, sources: ['referral', 'referralPerk'] },
];

function sumXp(totals: SourceTotal[]): number {
  return totals.reduce((sum, { xpAmount }) => sum + xpAmount, 0);
}

interface XpSourcesCardProps {
  sourceTotals: SourceTotal[];
}

export function XpSourcesCard({ sourceTotals }: XpSourcesCardProps) {
  const segments = SOURCE_GROUPS.map(group => ({
    ...group,
    xpAmount: sumXp(sourceTotals.filter(({ source }) => group.sources.includes(source))),
  })).filter(({ xpAmount }) => xpAmount > 0);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="smallStrong">XP collected</Typography>
        <Amount value={sumXp(sourceTotals)} variant="subtitle" />
      </View>
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-content/10">
        {segments.map(({ label, color, xpAmount }) => (
          <View key={label} style={{ flex: xpAmount, backgroundColor: color }} />
        ))}
      </View>
      {segments.length === 0 ? (
        <Typography variant="caption" color="contentMuted">
          Play a game or start mining, and you'll see here where your XP comes from.
        </Typography>
      ) : (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
          {segments.map(({ label, color, xpAmount }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
              <Typography variant="caption" color="contentMuted">
                {label} <Typography variant="captionStrong">{formatInteger(xpAmount)}</Typography>
              </Typography>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
