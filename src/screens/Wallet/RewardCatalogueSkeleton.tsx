import { View } from 'react-native';

import { SkeletonTile } from '../../components/Feedback/SkeletonTile';

export function RewardCatalogueSkeleton() {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonTile key={index} height={200} className="w-1/2 p-1.5" />
      ))}
    </View>
  );
}
