import { View } from 'react-native';

import { Skeleton } from '../../components/Feedback/Skeleton';

export function RewardCatalogueSkeleton() {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={200} className="w-1/2 p-1.5" />
      ))}
    </View>
  );
}
