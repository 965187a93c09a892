import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PublicDrop } from '../../store/api/generatedApi';
import { formatAmount, formatInteger } from '../../utils/formatNumbers';
import { formatCountdown } from '../../utils/formatTimes';
import { Badge } from '../Feedback/Badge';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Countdown } from '../Text/Countdown';
import { Typography } from '../Text/Typography';
import { FeatureCard } from './FeatureCard';
import { PrizeHeading } from './PrizeHeading';

interface DropCardProps {
  drop: Omit<PublicDrop, 'id'>;
  action?: ReactNode;
}

/** A drop that can be grabbed now. */
export function DropCard({ drop, action }: DropCardProps) {
  return (
    <FeatureCard gradient="blue" className="gap-3 p-[18px] pt-3.5">
      <PrizeHeading
        badge={<Badge tone="live">● Live</Badge>}
        title={drop.title}
        prizeParts={[formatAmount(drop.amount, drop.currency)]}
        artwork="parachute"
      />
      <View className="gap-2 rounded-input bg-canvasDeep/40 px-3.5 py-3">
        <ProgressBar
          fraction={drop.remaining / drop.quantity}
          label="Rewards left"
          color="success"
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography variant="captionStrong" isTabular>
            {formatInteger(drop.remaining)} of {formatInteger(drop.quantity)} left
          </Typography>
          <Countdown
            deadline={drop.closesAt}
            variant="caption"
            formatText={seconds => `Ends in ${formatCountdown(seconds)}`}
          />
        </View>
      </View>
      {action}
    </FeatureCard>
  );
}
