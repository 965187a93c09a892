import { View } from 'react-native';

import type { RewardType } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';
import { REWARD_TYPES } from '../Card/rewardTypes';
import { GradientFill } from './GradientFill';

interface RewardTileProps {
  type: RewardType;
}

export function RewardTile({ type }: RewardTileProps) {
  const { icon: Icon, gradient } = REWARD_TYPES[type];
  return (
    <View className="h-11 w-11 overflow-hidden rounded-input">
      <GradientFill name={gradient} />
      <View className="flex-1 items-center justify-center">
        <Icon size={21} color={palette.content} />
      </View>
    </View>
  );
}
