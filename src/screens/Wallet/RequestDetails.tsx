import { Card } from '../../components/Card/Card';
import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import { DetailRow } from '../../components/List/DetailRow';
import { Amount } from '../../components/Text/Amount';
import type { RedemptionSummary } from '../../store/api/generatedApi';

interface RequestDetailsProps {
  redemption: RedemptionSummary;
}

export function RequestDetails({ redemption }: RequestDetailsProps) {
  const { state, type, destination, xpCost } = redemption;
  return (
    <Card className="px-4 py-2.5">
      <DetailRow
        label={state === 'paid' ? 'Sent to' : REWARD_TYPES[type].destinationLabel}
        value={destination}
      />
      <DetailRow label="Cost" value={<Amount value={xpCost} />} />
    </Card>
  );
}
