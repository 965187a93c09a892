import { Button } from '../../components/Button/Button';
import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import type { RedemptionReview } from '../../store/api/generatedApi';
import { RedemptionActions } from './RedemptionActions';
import type { OpenSheet } from './useActionSheet';

interface ReviewFooterProps {
  review: RedemptionReview;
  onOpenSheet: OpenSheet;
}

export function ReviewFooter({ review, onOpenSheet }: ReviewFooterProps) {
  if (review.closedAt === null) {
    return <RedemptionActions redemption={review} size="large" onOpenSheet={onOpenSheet} />;
  }
  return (
    review.fulfilmentReference !== null && (
      <Button
        label={`Correct ${REWARD_TYPES[review.type].referenceLabel.toLowerCase()}`}
        variant="outline"
        onPress={() => onOpenSheet('reference', review)}
      />
    )
  );
}
