import type { RequestError } from './failures';

/** The part of a query hook's result that the shared layouts read. */
export interface QueryState<Data> {
  /** The data for the current arguments, never that of the previous ones. */
  currentData?: Data;
  error?: RequestError;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

export interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}
