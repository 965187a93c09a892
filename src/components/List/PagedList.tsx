import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { PagedQueryState } from '../../store/api/queryState';
import { LinkButton } from '../Button/LinkButton';
import { QueryContent } from '../Feedback/QueryContent';
import { RefreshFailure } from '../Feedback/RefreshFailure';
import { SkeletonList } from '../Feedback/SkeletonList';
import { Spinner } from '../Feedback/Spinner';
import { PullToRefresh } from './PullToRefresh';

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  /** `previousItem` lets a row start a group, such as a new day. */
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
  skeletonRowHeight?: number;
}

/** A virtualized list of an infinite query, with every loading state. Its parent is a ScreenFrame. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  header,
  skeletonRowHeight = 72,
}: PagedListProps<Item>) {
  useRefetchOnReturn(query);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      contentContainerClassName="grow gap-3 px-gutter pb-5"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      windowSize={7}
      refreshControl={<PullToRefresh refetch={query.refetch} />}
      onEndReached={query.error ? undefined : loadNextPage}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {items.length > 0 && <RefreshFailure query={query} />}
        </View>
      }
      ListEmptyComponent={
        <QueryContent
          query={query}
          skeleton={<SkeletonList heights={Array(4).fill(skeletonRowHeight)} />}
        >
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="h-11 justify-center">
            {query.isFetchingNextPage ? (
              <Spinner />
            ) : (
              <LinkButton label="Show more" onPress={loadNextPage} />
            )}
          </View>
        ) : null
      }
    />
  );
}
