import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { REWARD_TYPES, type RewardTerms } from '../../components/Card/rewardTypes';
import { Decoration } from '../../components/Layout/Decoration';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { formatMoney } from '../../utils/formatMoney';

/** The longest value that fits in the largest type on a phone 320 points wide. */
const MAX_HERO_VALUE_LENGTH = 3;

interface RewardBannerProps {
  reward: RewardTerms;
}

export function RewardBanner({ reward }: RewardBannerProps) {
  const value = formatMoney(reward);
  const isShortValue = value.length <= MAX_HERO_VALUE_LENGTH;
  return (
    <FeatureCard gradient={REWARD_TYPES[reward.type].gradient} className="flex-row p-[18px]">
      <View className="min-h-32 flex-1 justify-between">
        <Typography variant="smallStrong">{reward.name}</Typography>
        <Typography variant={isShortValue ? 'hero' : 'title'}>{value}</Typography>
      </View>
      <Decoration>
        <View className="justify-center">
          <Artwork name="gift" size={isShortValue ? 132 : 96} />
        </View>
      </Decoration>
    </FeatureCard>
  );
}
