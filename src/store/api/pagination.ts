import type { InfiniteData } from '@reduxjs/toolkit/query';

/** A refetch requests a list's pages one after another, so their number is limited. */
export const MAX_REFETCHED_PAGE_COUNT = 5;

/** The `infiniteQueryOptions` of every list that the API pages with `cursor` and `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: {} as PageParameters,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): PageParameters | undefined =>
    nextCursor === null ? undefined : { cursor: nextCursor },
};

export interface PageParameters {
  cursor?: string;
}

function isPagedData(data: unknown): data is InfiniteData<unknown, PageParameters> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first `pageCount` pages of a list's data. Any other data is returned unchanged. */
export function limitPages(data: unknown, pageCount: number): unknown {
  if (!isPagedData(data) || data.pages.length <= pageCount) {
    return data;
  }
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}
