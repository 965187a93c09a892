import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Decoration } from '../../components/Layout/Decoration';
import { Artwork } from '../../components/Media/Artwork';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';
import type { Dashboard } from '../../store/api/generatedApi';
import { formatMoney } from '../../utils/formatMoney';
import { formatInteger } from '../../utils/formatNumbers';
import { TotalsAge } from './TotalsAge';

interface OutstandingXpCardProps {
  dashboard: Dashboard;
}

export function OutstandingXpCard({ dashboard }: OutstandingXpCardProps) {
  const { outstandingXp, outstandingCosts, refreshedAt } = dashboard;
  return (
    <FeatureCard className="gap-2 p-[18px]">
      <Glow className="-right-10 -top-12 h-44 w-44" color="xp" opacity={0.3} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Typography>Outstanding XP</Typography>
          <Typography variant="title" isTabular>
            {formatInteger(outstandingXp)}
          </Typography>
        </View>
        <Decoration>
          <Artwork name="xp" size={48} />
        </Decoration>
      </View>
      {outstandingCosts.length > 0 ? (
        <Typography>
          Up to{' '}
          <Typography variant="figure" color="xp">
            {outstandingCosts.map(formatMoney).join(' or ')}
          </Typography>{' '}
          at catalogue prices
        </Typography>
      ) : (
        <Typography>Add a reward to see what this would cost.</Typography>
      )}
      <TotalsAge refreshedAt={refreshedAt} />
    </FeatureCard>
  );
}
