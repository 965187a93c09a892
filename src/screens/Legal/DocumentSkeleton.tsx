import { View } from 'react-native';

import { Skeleton } from '../../components/Feedback/Skeleton';
import { SkeletonCard } from '../../components/Feedback/SkeletonCard';

export function DocumentSkeleton() {
  return (
    <>
      <SkeletonCard height={120} />
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-3 pt-3">
          <Skeleton height={18} className="w-2/5" />
          <Skeleton height={12} />
          <Skeleton height={12} />
          <Skeleton height={12} className="w-3/4" />
        </View>
      ))}
    </>
  );
}
