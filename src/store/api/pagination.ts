import type { EndpointBuilder, InfiniteData } from '@reduxjs/toolkit/query';

import type { sendApiRequest } from './baseQuery';
import type { CacheTag } from './cacheTags';

/** A refetch requests a list's pages one after another, so their number is limited. */
export const MAX_REFETCHED_PAGE_COUNT = 5;

type ApiEndpointBuilder = EndpointBuilder<typeof sendApiRequest, CacheTag, 'api'>;

interface CursorPage {
  nextCursor: string | null;
}

interface PageParameters {
  cursor?: string;
}

interface PagedQueryOptions<Argument> {
  /** Returns the first page's request. Later pages add `cursor` to its `params`. */
  query(argument: Argument): { url: string; params?: object };
  tag: CacheTag;
}

/** Defines the endpoint of a list that the API pages with `cursor` and `nextCursor`. */
export function definePagedQuery<Page extends CursorPage, Argument = void>(
  build: ApiEndpointBuilder,
  { query, tag }: PagedQueryOptions<Argument>,
) {
  return build.infiniteQuery<Page, Argument, PageParameters>({
    infiniteQueryOptions: {
      initialPageParam: {},
      getNextPageParam: ({ nextCursor }) =>
        nextCursor === null ? undefined : { cursor: nextCursor },
    },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = query(queryArg);
      return { url, params: { ...params, ...pageParam } };
    },
    providesTags: [tag],
  });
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
