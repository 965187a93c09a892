import { useMemo } from 'react';

import type { PagedQueryState } from '../store/api/queryState';

interface PagedItems<Item> {
  /** The items of every loaded page. */
  items: Item[];
  loadNextPage(): void;
}

export function usePagedItems<Item>(query: PagedQueryState<Item>): PagedItems<Item> {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return { items, loadNextPage };
}
