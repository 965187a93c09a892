import { useState } from 'react';

import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { Card } from '../../components/Card/Card';
import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import { DetailRow } from '../../components/List/DetailRow';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import type { Reward } from '../../store/api/generatedApi';
import type { RequestState } from '../../store/api/queryState';
import { formatXp } from '../../utils/formatNumbers';

interface ConfirmationStepProps {
  reward: Reward;
  destination: string;
  xpBalance: number;
  request: RequestState;
  onConfirm(): void;
  onEdit(): void;
}

export function ConfirmationStep({
  reward,
  destination,
  xpBalance,
  request,
  onConfirm,
  onEdit,
}: ConfirmationStepProps) {
  // Computed once, because the socket can report the charge before the response arrives.
  const [balanceAfter] = useState(xpBalance - reward.xpCost);
  return (
    <>
      <Card tone="inset" className="gap-1 p-4">
        <Typography variant="caption" color="contentMuted">
          We'll send it to
        </Typography>
        <Typography variant="heading">{destination}</Typography>
        <Typography variant="caption" color="contentMuted">
          Once sent, it can't be taken back.
        </Typography>
      </Card>
      <Card tone="inset" className="px-4 py-2.5">
        <DetailRow label="Cost" value={<Amount value={reward.xpCost} />} />
        <DetailRow label="Balance after" value={formatXp(balanceAfter)} />
      </Card>
      <SubmitButton
        label={`Redeem for ${formatXp(reward.xpCost)}`}
        variant="reward"
        isBusy={request.isLoading}
        error={request.error}
        onPress={onConfirm}
      />
      <LinkButton
        label={`Change ${REWARD_TYPES[reward.type].destinationLabel.toLowerCase()}`}
        isDisabled={request.isLoading}
        className="-mt-1.5"
        onPress={onEdit}
      />
    </>
  );
}
