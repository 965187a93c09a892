import { View } from 'react-native';

import { SkeletonCard } from './SkeletonCard';

interface SkeletonListProps {
  /** The heights of the cards that the screen will show. */
  heights: number[];
}

export function SkeletonList({ heights }: SkeletonListProps) {
  return (
    <View className="gap-3">
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </View>
  );
}
