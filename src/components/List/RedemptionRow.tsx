import { View } from 'react-native';

import type { RedemptionSummary } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDate } from '../../utils/formatTimes';
import { formatRewardTitle } from '../Card/rewardTypes';
import { RedemptionStateBadge } from '../Feedback/RedemptionStateBadge';
import { RewardTile } from '../Media/RewardTile';
import { Typography } from '../Text/Typography';
import { ListRow } from './ListRow';

interface RedemptionRowProps {
  redemption: RedemptionSummary;
  onPress?: () => void;
}

export function RedemptionRow({ redemption, onPress }: RedemptionRowProps) {
  return (
    <ListRow
      title={formatRewardTitle(redemption)}
      subtitle={formatDate(redemption.createdAt)}
      leading={<RewardTile type={redemption.type} />}
      trailing={
        <View className="items-end gap-1">
          <RedemptionStateBadge state={redemption.state} />
          <Typography variant="caption" color="contentMuted">
            {formatXp(redemption.xpCost)}
          </Typography>
        </View>
      }
      onPress={onPress}
    />
  );
}
