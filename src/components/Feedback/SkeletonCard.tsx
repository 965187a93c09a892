import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

const MIN_TALL_HEIGHT = 120;

interface SkeletonCardProps {
  height: number;
}

/** The placeholder of a card: an image beside its title and, in a tall card, a body below them. */
export function SkeletonCard({ height }: SkeletonCardProps) {
  const isTall = height >= MIN_TALL_HEIGHT;
  return (
    <Skeleton height={height}>
      <View className={`flex-1 justify-center gap-3.5 ${isTall ? 'p-4' : 'px-4'}`}>
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-xl bg-brandBright/20" />
          <View className="flex-1">
            <SkeletonLines />
          </View>
        </View>
        {isTall && <View className="flex-1 rounded-input bg-brandBright/10" />}
      </View>
    </Skeleton>
  );
}
