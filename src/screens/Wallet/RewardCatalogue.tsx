import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { LinkButton } from '../../components/Button/LinkButton';
import { RewardCard } from '../../components/Card/RewardCard';
import { formatRewardTitle } from '../../components/Card/rewardTypes';
import { Notice } from '../../components/Feedback/Notice';
import { useActionLock } from '../../hooks/useActionLock';
import { useHome } from '../../hooks/useHome';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useToasts } from '../../hooks/useToasts';
import { type Catalogue, type Reward, usePinGoalMutation } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';

interface RewardCatalogueProps {
  catalogue: Catalogue;
  onSelect(reward: Reward): void;
}

export function RewardCatalogue({ catalogue, onSelect }: RewardCatalogueProps) {
  const { items, minimumXpCost, pendingRedemption } = catalogue;
  const navigation = usePlayerNavigation();
  const { user, goal } = useHome();
  const lockReason = useActionLock({ isPlayersOnly: true });
  const { announceSuccess, announceFailure } = useToasts();
  const widthClass = useIsLargeText() ? 'w-full' : 'w-1/2';
  const [pinGoal, pinRequest] = usePinGoalMutation();
  const pendingGoalId = pinRequest.isLoading ? pinRequest.originalArgs?.goalRequest.itemId : null;

  async function pinReward(reward: Reward): Promise<void> {
    const { error } = await pinGoal({ goalRequest: { itemId: reward.id } });
    if (error) {
      announceFailure(error);
    } else {
      announceSuccess(`Your goal: ${formatRewardTitle(reward)}`);
    }
  }

  return (
    <>
      {lockReason !== null && <Notice icon={Lock} message={lockReason} />}
      {pendingRedemption && (
        <Notice
          icon={Hourglass}
          message={`You can redeem again once we've reviewed your ${formatRewardTitle(pendingRedemption)}.`}
          action={
            <LinkButton
              label="View"
              onPress={() =>
                navigation.navigate('Redemption', { redemptionId: pendingRedemption.id })
              }
            />
          }
        />
      )}
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map(reward => (
          <View key={reward.id} className={`p-1.5 ${widthClass}`}>
            <RewardCard
              reward={reward}
              xpBalance={user.xpBalance}
              isLocked={lockReason !== null || pendingRedemption !== null}
              isGoal={reward.id === goal?.id}
              isPinning={reward.id === pendingGoalId}
              onRedeem={() => onSelect(reward)}
              onPin={() => pinReward(reward)}
            />
          </View>
        ))}
      </View>
      <Notice
        message={`Rewards start at ${formatXp(minimumXpCost)}. Pin one to follow your progress on Home.`}
      />
    </>
  );
}
