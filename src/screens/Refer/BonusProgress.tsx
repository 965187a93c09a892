import { View } from 'react-native';

import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Typography } from '../../components/Text/Typography';
import { useHome } from '../../hooks/useHome';
import { formatXp } from '../../utils/formatNumbers';

interface BonusProgressProps {
  progressXp: number;
  label: string;
}

export function BonusProgress({ progressXp, label }: BonusProgressProps) {
  const { thresholdXp } = useHome().referralTerms;
  return (
    <View className="gap-1.5 pb-2 pt-0.5">
      <ProgressBar fraction={progressXp / thresholdXp} label={label} color="brandBright" />
      <View className="flex-row gap-3">
        <Typography variant="caption" color="contentMuted" className="flex-1">
          {formatXp(thresholdXp - progressXp)} to the bonus
        </Typography>
        <Typography variant="captionStrong" isTabular>
          {progressXp}/{thresholdXp}
        </Typography>
      </View>
    </View>
  );
}
