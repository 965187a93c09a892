import { View } from 'react-native';

import { Skeleton } from '../../components/Feedback/Skeleton';
import { radii } from '../../theme/tokens';

export function GamesSkeleton() {
  return (
    <>
      <Skeleton height={234} radius={radii.feature} />
      <Skeleton height={22} className="my-2 w-28" />
      <View className="flex-row gap-3">
        <Skeleton height={216} className="flex-1" />
        <Skeleton height={216} className="flex-1" />
      </View>
    </>
  );
}
