import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

interface SkeletonTileProps {
  height: number;
  /** Width and position. */
  className?: string;
}

/** The placeholder of a card with an image above its title. */
export function SkeletonTile(skeletonProps: SkeletonTileProps) {
  return (
    <Skeleton {...skeletonProps}>
      <View className="m-2 flex-1 rounded-input bg-brandBright/10" />
      <View className="px-3.5 pb-5 pt-2">
        <SkeletonLines />
      </View>
    </Skeleton>
  );
}
