import { type ReactElement, type ReactNode, useContext } from 'react';
import { FlatList, View } from 'react-native';

import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { MAX_REFETCHED_PAGE_COUNT } from '../../store/api/pagination';
import type { PagedQueryState } from '../../store/api/queryState';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { LinkButton } from '../Button/LinkButton';
import { QueryContent } from '../Feedback/QueryContent';
import { RefreshFailure } from '../Feedback/RefreshFailure';
import { SkeletonList } from '../Feedback/SkeletonList';
import { Spinner } from '../Feedback/Spinner';
import { ScrollInsetContext } from '../Layout/ScrollInsetContext';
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
  const scrollInset = useContext(ScrollInsetContext);
  const { items, loadNextPage } = usePagedItems(query);
  const pageCount = query.currentData?.pages.length ?? 0;

  // A refetch drops the later pages, and with them the scroll position that the user returns to.
  useRefetchOnReturn(pageCount > MAX_REFETCHED_PAGE_COUNT ? undefined : query);

  return (
    <View className="flex-1" style={{ marginBottom: -scrollInset }}>
      <FlatList
        data={items}
        keyExtractor={item => String(item.id)}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        contentContainerClassName="grow gap-3 px-gutter"
        contentContainerStyle={{ paddingBottom: SCREEN_GUTTER + scrollInset }}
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
    </View>
  );
}
