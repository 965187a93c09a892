import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Artwork } from '../../components/Media/Artwork';
import { AnimatedNumber } from '../../components/Text/AnimatedNumber';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import type { XpChartDay } from '../../store/api/generatedApi';
import { formatSignedInteger, formatXp } from '../../utils/formatNumbers';
import { DailyXpChart } from './DailyXpChart';

interface BalanceCardProps {
  /** Undefined until the chart has loaded. */
  days: XpChartDay[] | undefined;
}

export function BalanceCard({ days }: BalanceCardProps) {
  const { xpBalance } = useAccount();
  return (
    <FeatureCard className="min-h-[120px] flex-row flex-wrap gap-3 p-[18px]">
      <View className="max-w-full grow">
        <Typography aria-hidden>Your balance</Typography>
        <View
          accessible
          aria-label={`Your balance: ${formatXp(xpBalance)}`}
          className="flex-row items-center gap-1.5"
        >
          <Artwork name="xp" size={30} />
          <AnimatedNumber variant="display" value={xpBalance} />
        </View>
        {days && (
          <Typography variant="caption" color="success">
            {formatSignedInteger(sumXpGained(days))} in the last {days.length} days
          </Typography>
        )}
      </View>
      {days && <DailyXpChart days={days} />}
    </FeatureCard>
  );
}

function sumXpGained(days: XpChartDay[]): number {
  return days.reduce((sum, day) => sum + day.xpGained, 0);
}
