import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '../../components/List/PagedList';
import type { PagedQueryState } from '../../store/api/queryState';
import type { RankedCompetitor } from './competitors';
import { PodiumStep } from './PodiumStep';
import { RankRow } from './RankRow';

interface RankingListProps {
  query: Omit<PagedQueryState<unknown>, 'currentData'>;
  /** From rank 1; undefined until the query has data. */
  competitors: RankedCompetitor[] | undefined;
  header: ReactNode;
  emptyState: ReactNode;
}

/** The first three competitors on a podium, and the others in rows below it. */
export function RankingList({ query, competitors, header, emptyState }: RankingListProps) {
  const [first, second, third, ...others] = competitors ?? [];
  return (
    <PagedList
      query={{ ...query, currentData: competitors && { pages: [{ items: others }] } }}
      header={
        <>
          {header}
          {first && (
            <View className="flex-row items-end gap-2">
              <PodiumStep rank={2} competitor={second} />
              <PodiumStep rank={1} competitor={first} />
              <PodiumStep rank={3} competitor={third} />
            </View>
          )}
        </>
      }
      renderItem={competitor => (
        <View className="-my-1">
          <RankRow competitor={competitor} />
        </View>
      )}
      emptyState={first ? null : emptyState}
      skeletonRowHeight={54}
    />
  );
}
