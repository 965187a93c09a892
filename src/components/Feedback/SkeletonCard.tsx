import { View } from 'react-native';

import { Skeleton } from './Skeleton';

const MIN_TALL_HEIGHT = 120;

interface SkeletonCardProps {
  height: number;
}

/** The outline of a card: an image beside two lines and, in a tall one, a bar below them. */
export function SkeletonCard({ height }: SkeletonCardProps) {
  const isTall = height >= MIN_TALL_HEIGHT;
  return (
    <Skeleton height={height}>
      <View className={`flex-1 px-4 ${isTall ? 'justify-between py-4' : 'justify-center'}`}>
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-xl bg-brandBright/20" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-brandBright/20" />
            <View className="h-2.5 w-2/5 rounded-full bg-brandBright/10" />
          </View>
        </View>
        {isTall && <View className="h-8 rounded-full bg-brandBright/10" />}
      </View>
    </Skeleton>
  );
}
