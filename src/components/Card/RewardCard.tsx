import { View } from 'react-native';

import { palette } from '../../theme/tokens';
import { formatMoney } from '../../utils/formatMoney';
import { formatXp } from '../../utils/formatNumbers';
import { Button } from '../Button/Button';
import { GoalPin } from '../Button/GoalPin';
import { ProgressBar } from '../Feedback/ProgressBar';
import { GradientFill } from '../Media/GradientFill';
import { Amount } from '../Text/Amount';
import { Typography } from '../Text/Typography';
import { Card } from './Card';
import { formatRewardTitle, REWARD_TYPES, type RewardTerms } from './rewardTypes';

/** The longest value that fits in large type on a phone 320 points wide. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface RewardCardProps {
  reward: RewardTerms;
  xpBalance: number;
  isLocked?: boolean;
  isGoal?: boolean;
  isPinning?: boolean;
  onRedeem(): void;
  /** Without it, the card has no pin. */
  onPin?: () => void;
}

/** A catalogue item, half a screen wide. */
export function RewardCard({
  reward,
  xpBalance,
  isLocked = false,
  isGoal = false,
  isPinning = false,
  onRedeem,
  onPin,
}: RewardCardProps) {
  const { icon: Icon, gradient } = REWARD_TYPES[reward.type];
  const title = formatRewardTitle(reward);
  const value = formatMoney(reward);
  const isAffordable = xpBalance >= reward.xpCost;
  const shortfallLabel = `${formatXp(reward.xpCost - xpBalance)} to go`;

  return (
    <Card className="grow gap-2 p-2">
      <View className="min-h-[88px] justify-end overflow-hidden rounded-input px-3 pb-2 pt-10">
        <GradientFill name={gradient} />
        <View className="absolute -bottom-12 -right-8 h-[88px] w-[88px] rounded-full bg-content/15" />
        <View className="absolute right-3 top-3">
          <Icon size={20} color={palette.content} />
        </View>
        <Typography variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title'}>
          {value}
        </Typography>
        {onPin && (
          <GoalPin rewardTitle={title} isGoal={isGoal} isBusy={isPinning} onPress={onPin} />
        )}
      </View>
      <View className="grow justify-between gap-2 px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-1.5">
          <Typography variant="smallStrong" className="shrink">
            {reward.name}
          </Typography>
          <Amount value={reward.xpCost} />
        </View>
        <ProgressBar
          fraction={xpBalance / reward.xpCost}
          color={isAffordable ? 'success' : 'xp'}
          label={`Progress to ${title}`}
        />
      </View>
      <Button
        label={isAffordable ? 'Redeem' : shortfallLabel}
        accessibilityLabel={isAffordable ? `Redeem ${title}` : `Redeem ${title}: ${shortfallLabel}`}
        variant="reward"
        size="narrow"
        isDisabled={isLocked || !isAffordable}
        onPress={onRedeem}
      />
    </Card>
  );
}
