import { View } from 'react-native';

import { Skeleton } from '../../components/Feedback/Skeleton';
import { SkeletonTile } from '../../components/Feedback/SkeletonTile';

export function GamesSkeleton() {
  return (
    <>
      <SkeletonTile height={234} />
      <Skeleton height={22} className="my-2 w-28" />
      <View className="flex-row gap-3">
        <SkeletonTile height={216} className="flex-1" />
        <SkeletonTile height={216} className="flex-1" />
      </View>
    </>
  );
}
