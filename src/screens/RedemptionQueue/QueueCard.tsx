import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { formatRewardTitle } from '../../components/Card/rewardTypes';
import { RedemptionStateBadge } from '../../components/Feedback/RedemptionStateBadge';
import { Typography } from '../../components/Text/Typography';
import { useWaitDuration } from '../../hooks/useWaitDuration';
import type { RedemptionQueueItem } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDateTime } from '../../utils/formatTimes';
import { RedemptionActions } from './RedemptionActions';
import { RequesterRow } from './RequesterRow';
import { RiskBadges } from './RiskBadges';
import type { OpenSheet } from './useActionSheet';

interface QueueCardProps {
  redemption: RedemptionQueueItem;
  onPress(): void;
  onOpenSheet: OpenSheet;
}

export function QueueCard({ redemption, onPress, onOpenSheet }: QueueCardProps) {
  const { player, createdAt, closedAt } = redemption;
  const age = useWaitDuration(createdAt);
  const rewardTitle = formatRewardTitle(redemption);

  if (closedAt !== null) {
    return (
      <Card className="px-3.5 py-1.5" onPress={onPress}>
        <RequesterRow
          player={player}
          subtitle={`${rewardTitle}\n${formatDateTime(closedAt)}`}
          trailing={<RedemptionStateBadge state={redemption.state} />}
        />
      </Card>
    );
  }
  return (
    <Card className="px-3.5 pb-3.5 pt-1.5">
      <RequesterRow
        player={player}
        subtitle={`${rewardTitle} · ${formatXp(redemption.xpCost)}`}
        trailing={
          <Typography variant="caption" color="contentMuted" aria-label={`Waiting for ${age}`}>
            {age}
          </Typography>
        }
        onPress={onPress}
      />
      <View className="gap-3">
        <RiskBadges redemption={redemption} />
        <RedemptionActions redemption={redemption} size="medium" onOpenSheet={onOpenSheet} />
      </View>
    </Card>
  );
}
