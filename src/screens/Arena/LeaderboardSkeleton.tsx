import { View } from 'react-native';

import { Skeleton } from '../../components/Feedback/Skeleton';
import { SkeletonList } from '../../components/Feedback/SkeletonList';

export function LeaderboardSkeleton() {
  return (
    <>
      <View className="mt-11 flex-row items-end gap-2">
        {[190, 250, 174].map(height => (
          <Skeleton key={height} height={height} className="flex-1" />
        ))}
      </View>
      <SkeletonList heights={[54, 54, 54]} />
    </>
  );
}
