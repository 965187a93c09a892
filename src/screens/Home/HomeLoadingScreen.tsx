import { View } from 'react-native';

import { QueryContent } from '../../components/Feedback/QueryContent';
import { Skeleton } from '../../components/Feedback/Skeleton';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import type { QueryState } from '../../store/api/queryState';

interface HomeLoadingScreenProps {
  query: QueryState<unknown>;
}

/** Shown after sign-in, until the first Home response has arrived. */
export function HomeLoadingScreen({ query }: HomeLoadingScreenProps) {
  const skeleton = (
    <>
      <View className="flex-row items-center gap-3 pt-2">
        <Skeleton height={44} radius={22} className="w-11" />
        <Skeleton height={32} radius={10} className="w-32" />
      </View>
      <Skeleton height={48} radius={12} className="w-48" />
      <Skeleton height={28} />
      <SkeletonList heights={[136, 88, 68, 180]} />
    </>
  );
  return (
    <ScrollScreen query={query}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}
