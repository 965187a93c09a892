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

/** The part of a mutation hook's result that a button shows. */
export interface RequestState {
  isLoading: boolean;
  error?: RequestError;
}

/** Returns `query` with a state that also covers `otherQuery`: it has data only once both have. */
export function combineQueries<Query extends QueryState<unknown>>(
  query: Query,
  otherQuery: QueryState<unknown>,
): Query {
  return {
    ...query,
    currentData: otherQuery.currentData === undefined ? undefined : query.currentData,
    error: query.error ?? otherQuery.error,
    isFetching: query.isFetching || otherQuery.isFetching,
    refetch: () => Promise.all([query.refetch(), otherQuery.refetch()]),
  };
}
