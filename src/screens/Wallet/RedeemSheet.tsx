import { useState } from 'react';

import { formatRewardTitle } from '../../components/Card/rewardTypes';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAccount } from '../../hooks/useHome';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useServices } from '../../services/ServicesContext';
import { hasFailureCode } from '../../store/api/failures';
import { type Reward, useCreateRedemptionMutation } from '../../store/api/generatedApi';
import { ConfirmationStep } from './ConfirmationStep';
import { DestinationStep } from './DestinationStep';
import { PriceChangeStep } from './PriceChangeStep';
import { RequestSentStep } from './RequestSentStep';

interface RedeemSheetProps {
  /** As the player selected it: its price changes only through `onAcceptPrice`. */
  reward: Reward;
  /** The same item in the latest catalogue, if it is still listed. */
  latestReward: Reward | undefined;
  onAcceptPrice(latestReward: Reward): void;
  onClose(): void;
}

export function RedeemSheet({
  reward,
  latestReward = reward,
  onAcceptPrice,
  onClose,
}: RedeemSheetProps) {
  const navigation = usePlayerNavigation();
  const { haptics } = useServices();
  const { email, xpBalance } = useAccount();
  const sendIdempotently = useIdempotentRequest('createRedemption');
  const [createRedemption, request] = useCreateRedemptionMutation();
  const [destination, setDestination] = useState(reward.type === 'giftCard' ? email : '');
  const [isEditing, setIsEditing] = useState(true);

  function acceptDestination(normalizedDestination: string): void {
    request.reset();
    setDestination(normalizedDestination);
    setIsEditing(false);
  }

  function acceptPrice(): void {
    request.reset();
    onAcceptPrice(latestReward);
  }

  async function sendRequest(): Promise<void> {
    const redemptionRequest = { itemId: reward.id, destination, expectedXpCost: reward.xpCost };
    const { error } = await sendIdempotently(header =>
      createRedemption({ ...header, redemptionRequest }),
    );
    haptics.triggerFeedback(error ? 'error' : 'success');
  }

  function openRedemption(redemptionId: string): void {
    onClose();
    navigation.navigate('Redemption', { redemptionId });
  }

  function renderStep() {
    if (request.data) {
      return (
        <RequestSentStep redemption={request.data} onOpen={openRedemption} onClose={onClose} />
      );
    }
    if (isEditing) {
      return (
        <DestinationStep
          reward={reward}
          initialDestination={destination}
          onAccept={acceptDestination}
        />
      );
    }
    if (hasFailureCode(request.error, 'price_changed')) {
      return (
        <PriceChangeStep
          previousXpCost={reward.xpCost}
          latestXpCost={latestReward.xpCost}
          xpBalance={xpBalance}
          onAccept={acceptPrice}
          onClose={onClose}
        />
      );
    }
    return (
      <ConfirmationStep
        reward={reward}
        destination={destination}
        xpBalance={xpBalance}
        request={request}
        onConfirm={sendRequest}
        onEdit={() => setIsEditing(true)}
      />
    );
  }

  return (
    <Sheet
      title={request.data ? undefined : `Redeem ${formatRewardTitle(reward)}`}
      isDismissible={!request.isLoading}
      onClose={onClose}
    >
      {renderStep()}
    </Sheet>
  );
}
