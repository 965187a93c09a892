import { View } from 'react-native';

import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  /** The heights of the cards that the screen will show. */
  heights: number[];
}

export function SkeletonList({ heights }: SkeletonListProps) {
  return (
    <View className="gap-3">
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}
