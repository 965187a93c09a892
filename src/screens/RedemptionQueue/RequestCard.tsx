import { Card } from '../../components/Card/Card';
import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import { DetailRow } from '../../components/List/DetailRow';
import { RedemptionRow } from '../../components/List/RedemptionRow';
import type { RedemptionReview } from '../../store/api/generatedApi';

interface RequestCardProps {
  review: RedemptionReview;
}

export function RequestCard({ review }: RequestCardProps) {
  const { type, destination, operatorName } = review;
  return (
    <Card className="px-4 py-2">
      <RedemptionRow redemption={review} />
      <DetailRow label={REWARD_TYPES[type].destinationLabel} value={destination ?? 'Erased'} />
      {operatorName !== null && <DetailRow label="Handled by" value={operatorName} />}
    </Card>
  );
}
