import type { RedemptionDetail } from '../../store/api/generatedApi';
import { Typography } from '../Text/Typography';
import { Card } from './Card';
import { CopyableValueCard } from './CopyableValueCard';
import { REWARD_TYPES } from './rewardTypes';

interface RedemptionOutcomeProps {
  redemption: RedemptionDetail;
}

/** The reference of a paid redemption, or the reason for a rejected one. */
export function RedemptionOutcome({ redemption }: RedemptionOutcomeProps) {
  const { type, fulfilmentReference, reason } = redemption;
  if (fulfilmentReference !== null) {
    return (
      <CopyableValueCard label={REWARD_TYPES[type].referenceLabel} value={fulfilmentReference} />
    );
  }
  if (reason !== null) {
    return (
      <Card tone="danger" className="gap-1 p-4">
        <Typography variant="captionStrong" color="danger">
          Why it was rejected
        </Typography>
        <Typography>{reason}</Typography>
      </Card>
    );
  }
  return null;
}
